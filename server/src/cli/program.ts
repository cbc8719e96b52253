import type { Command } from 'commander';
import { registerBankCommands } from './bank-commands.js';
import type { CommandContext } from './command-context.js';
import { registerCompanyCommands } from './company-commands.js';
import { registerDocumentCommands } from './document-commands.js';
import { registerEncryptionCommands } from './encryption-commands.js';
import { registerInspectInvoiceCommand } from './inspect-invoice.js';
import { registerJobCommands } from './job-commands.js';
import { registerMigrateCommand } from './migrate.js';
import { registerWalletCommands } from './wallet-commands.js';

const COMMAND_REGISTRATIONS: ((program: Command, context: CommandContext) => void)[] = [
  registerInspectInvoiceCommand,
  registerMigrateCommand,
  registerBankCommands,
  registerWalletCommands,
  registerEncryptionCommands,
  registerJobCommands,
  registerCompanyCommands,
  registerDocumentCommands,
];

export function registerCommands(program: Command, context: CommandContext): Command {
  for (const register of COMMAND_REGISTRATIONS) register(program, context);
  return program;
}
