import type { Command } from 'commander';
import { listStalledDocuments, reprocessDocument } from '../modules/ingestion/administration.js';
import { addRecordedCommand, parseId, runRecordedAction } from './administrator-action.js';
import type { CommandContext } from './command-context.js';

export function registerDocumentCommands(program: Command, { getDependencies, print }: CommandContext): void {
  program
    .command('list-stalled-documents')
    .description('list the oversized and failing documents that wait at the access point')
    .action(async () => {
      for (const document of await listStalledDocuments((await getDependencies()).db)) print(document);
    });

  addRecordedCommand(program, 'reprocess-document')
    .description('read and validate a stored document again; its fee and paid status stay')
    .argument('<invoiceId>', 'invoice ID', parseId)
    .action(async (invoiceId: string, _options: unknown, command: Command) => {
      const dependencies = await getDependencies();
      const { inspection } = await reprocessDocument(dependencies, invoiceId, (change) =>
        runRecordedAction(dependencies, command, change),
      );
      const { documentType, validation, unparseableReason } = inspection;
      print({ invoiceId, documentType, validation, unparseableReason });
    });
}
