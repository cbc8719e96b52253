import type { Command } from 'commander';
import { z } from 'zod';
import { correctBalance } from '../modules/wallet/administration.js';
import { auditWallets } from '../modules/wallet/audit.js';
import { setFee } from '../modules/wallet/fees.js';
import { getWallet } from '../modules/wallet/wallet.js';
import type { Transaction } from '../infrastructure/database/database.js';
import type { Clock } from '../infrastructure/time.js';
import { addRecordedCommand, createArgumentParser, parseId, runRecordedAction } from './administrator-action.js';
import type { CommandContext } from './command-context.js';

const centsSchema = z
  .string()
  .regex(/^[+-]?\d{1,9}$/, 'must be a whole number of cents')
  .transform(Number);

interface WalletChange {
  name: string;
  description: string;
  amountSchema: z.ZodType<number, number>;
  apply(tx: Transaction, clock: Clock, companyId: string, cents: number): Promise<void>;
}

const WALLET_CHANGES: WalletChange[] = [
  {
    name: 'refund',
    description: 'deduct an amount that was paid back to the company',
    amountSchema: z.number().positive(),
    apply: (tx, clock, companyId, cents) =>
      correctBalance(tx, clock, companyId, { type: 'refund', amountCents: -cents }),
  },
  {
    name: 'adjust',
    description: 'add a signed amount to the balance',
    amountSchema: z.number().refine((cents) => cents !== 0, 'must not be zero'),
    apply: (tx, clock, companyId, cents) =>
      correctBalance(tx, clock, companyId, { type: 'adjustment', amountCents: cents }),
  },
  {
    name: 'set-fee',
    description: "set the company's fee per invoice",
    amountSchema: z.number().nonnegative(),
    apply: setFee,
  },
];

export function registerWalletCommands(program: Command, { getDependencies, print }: CommandContext): void {
  for (const { name, description, amountSchema, apply } of WALLET_CHANGES) {
    addRecordedCommand(program, name)
      .description(description)
      .argument('<companyId>', 'company ID', parseId)
      .argument('<cents>', 'amount in cents', createArgumentParser(centsSchema.pipe(amountSchema)))
      .action(async (companyId: string, cents: number, _options: unknown, command: Command) => {
        const dependencies = await getDependencies();
        await runRecordedAction(dependencies, command, (tx) => apply(tx, dependencies.clock, companyId, cents));
        print(await getWallet(dependencies.db, companyId));
      });
  }

  program
    .command('audit-wallets')
    .description('check every balance against its transactions, fees and bank entries; fails on any finding')
    .action(async () => {
      const findings = await auditWallets((await getDependencies()).db);
      for (const finding of findings) print(finding);
      if (findings.length > 0) throw new Error(`wallet audit failed with findingCount ${findings.length}`);
      print({ findingCount: 0 });
    });
}
