import { readFile, stat } from 'node:fs/promises';
import { Option, type Command } from 'commander';
import { attachClaim, closeClaim, listOpenClaims } from '../modules/wallet/administration.js';
import { importStatement, MAX_STATEMENT_BYTES } from '../modules/wallet/import-statement.js';
import { addRecordedCommand, parseId, recordAction, runRecordedAction } from './administrator-action.js';
import type { CommandContext } from './command-context.js';

interface ResolveClaimOptions {
  company?: string;
  topUp?: string;
  close?: true;
}

export function registerBankCommands(program: Command, { getDependencies, print }: CommandContext): void {
  addRecordedCommand(program, 'import-statement')
    .description('import a camt.052, .053 or .054 file by the rules of the bank webhook')
    .argument('<file>')
    .action(async (filePath: string, _options: unknown, command: Command) => {
      const { size } = await stat(filePath);
      if (size > MAX_STATEMENT_BYTES)
        throw new Error(`file must have at most ${MAX_STATEMENT_BYTES} bytes, received ${size}`);
      const dependencies = await getDependencies();
      const statement = await readFile(filePath);
      await recordAction(dependencies.db, dependencies.clock, command);
      print(await importStatement(dependencies, statement));
    });

  program
    .command('list-claims')
    .description('list the open claims, oldest first')
    .action(async () => {
      for (const claim of await listOpenClaims((await getDependencies()).db)) print(claim);
    });

  addRecordedCommand(program, 'resolve-claim')
    .description("credit a claim's bank entry to a company, or close the claim")
    .argument('<claimId>', 'claim ID', parseId)
    .option('--company <companyId>', 'credit the bank entry to this company', parseId)
    .option(
      '--top-up <topUpId>',
      "with --company: mark this top-up credited and resolve the user's claim on it",
      parseId,
    )
    .addOption(new Option('--close', 'close the claim without moving money').conflicts(['company', 'topUp']))
    .action(
      async (claimId: string, { company: companyId, topUp: topUpId, close }: ResolveClaimOptions, command: Command) => {
        if (!companyId && !close) throw new Error('resolve-claim requires --company or --close');
        const dependencies = await getDependencies();
        const { clock } = dependencies;
        await runRecordedAction(dependencies, command, async (tx) => {
          await (companyId ? attachClaim(tx, clock, { claimId, companyId, topUpId }) : closeClaim(tx, clock, claimId));
        });
        print({ claimId, status: 'resolved' });
      },
    );
}
