import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { createThrowawayDatabase } from '../dev/throwaway-database.js';
import { createReceivingCompany, deliverDocument, listStoredInvoices } from '../testing/company-factories.js';
import { readFieldInvoice } from '../testing/read-field-invoice.js';
import { startTestServer } from '../testing/test-server.js';
import { fundWallet } from '../testing/wallet-factories.js';

const runProgram = promisify(execFile);
const backupDirectory = await mkdtemp(join(tmpdir(), 'prijato-backup-'));
afterAll(() => rm(backupDirectory, { recursive: true }));

const original = await startTestServer();
const company = await createReceivingCompany(original);
await fundWallet(original, company, 1000);
const fileNames = (await readdir(new URL('../testing/field-invoices', import.meta.url))).filter((name) =>
  name.endsWith('.xml'),
);
for (const fileName of fileNames) await deliverDocument(original, company, { body: readFieldInvoice(fileName) });

// These are the commands of docs/deployment.md.
const { DATABASE_URL, FILE_STORE_DIRECTORY } = original.dependencies.config;
const [dumpPath, archivePath] = ['database.dump', 'files.tar'].map((name) => join(backupDirectory, name));
await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
await runProgram('tar', ['-cf', archivePath, '-C', FILE_STORE_DIRECTORY, '.']);

const databaseUrl = await createThrowawayDatabase();
await runProgram('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`, dumpPath]);
const restored = await startTestServer({ databaseUrl });
await runProgram('tar', ['-xf', archivePath, '-C', restored.dependencies.config.FILE_STORE_DIRECTORY]);

it('opens every invoice of a restored backup', async () => {
  const invoices = await listStoredInvoices(original, company);
  expect(invoices).toHaveLength(fileNames.length);

  for (const { id, xmlPath } of invoices) {
    const [detail, xml, pdf] = await Promise.all(
      ['', '/xml', '/pdf'].map((path) => restored.request(company.owner, 'GET', `/invoices/${id}${path}`)),
    );
    expect(detail.json()).toEqual((await original.request(company.owner, 'GET', `/invoices/${id}`)).json());
    expect(xml.rawPayload.equals(await original.dependencies.fileStore.read(xmlPath))).toBe(true);
    expect(pdf.body.slice(0, 5)).toBe('%PDF-');
  }
});

it('passes the wallet audit on a restored backup', async () => {
  expect(await restored.runCommand('audit-wallets')).toEqual([{ findingCount: 0 }]);
});
