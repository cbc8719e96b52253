import { createHash } from 'node:crypto';
import type { Command } from 'commander';
import { pMapIterable } from 'p-map';
import type { Dependencies } from '../dependencies.js';
import { describeError } from '../infrastructure/logger.js';
import { listStoredFiles, type StoredFile } from '../modules/invoices/stored-files.js';
import { addRecordedCommand, recordAction } from './administrator-action.js';
import type { CommandContext } from './command-context.js';
import { reencryptSecrets } from './reencrypt-secrets.js';

const FILE_CONCURRENCY = 8;

async function verifyFile({ fileStore }: Dependencies, { storageKey, sha256 }: StoredFile): Promise<void> {
  const content = await fileStore.read(storageKey);
  if (sha256 && createHash('sha256').update(content).digest('hex') !== sha256) {
    throw new Error(`content does not have the SHA-256 ${sha256}`);
  }
}

export function registerEncryptionCommands(program: Command, { getDependencies, print }: CommandContext): void {
  /** Prints each file on which `handleFile` rejects and continues, then throws if there was any. Returns the file count. */
  async function handleAllFiles(
    { db }: Dependencies,
    handleFile: (file: StoredFile) => Promise<unknown>,
  ): Promise<number> {
    let [fileCount, failureCount] = [0, 0];
    const attemptFile = (file: StoredFile) =>
      handleFile(file).then(
        () => null,
        (error: unknown) => ({
          invoiceId: file.invoiceId,
          storageKey: file.storageKey,
          error: describeError(error).message,
        }),
      );
    for await (const failure of pMapIterable(listStoredFiles(db), attemptFile, { concurrency: FILE_CONCURRENCY })) {
      fileCount++;
      if (!failure) continue;
      failureCount++;
      print(failure);
    }
    if (failureCount > 0) throw new Error(`${failureCount} of ${fileCount} files failed`);
    return fileCount;
  }

  program
    .command('verify-files')
    .description('check that every stored file decrypts and that each XML file has its recorded hash')
    .action(async () => {
      const dependencies = await getDependencies();
      print({ fileCount: await handleAllFiles(dependencies, (file) => verifyFile(dependencies, file)) });
    });

  addRecordedCommand(program, 'rotate-key')
    .description('rewrite every file and secret with the first key of ENCRYPTION_KEYS; safe to repeat')
    .action(async (_options: unknown, command: Command) => {
      const dependencies = await getDependencies();
      await recordAction(dependencies.db, dependencies.clock, command);
      const secretCount = await reencryptSecrets(dependencies);
      const fileCount = await handleAllFiles(dependencies, ({ storageKey }) =>
        dependencies.fileStore.reencrypt(storageKey),
      );
      print({ activeKeyId: dependencies.cipher.activeKeyId, secretCount, fileCount });
    });
}
