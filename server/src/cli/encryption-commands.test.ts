import { randomBytes } from 'node:crypto';
import { Command } from 'commander';
import { expect, it, onTestFinished } from 'vitest';
import { createReceivingCompany, deliverDocument, listStoredInvoices } from '../../testing/company-factories.js';
import { startTestServer } from '../../testing/test-server.js';
import { fundWallet } from '../../testing/wallet-factories.js';
import { createDependencies } from '../create-dependencies.js';
import { decryptText } from '../infrastructure/cipher.js';
import { participants } from '../modules/companies/tables.js';
import { getWebhookSecretContext } from '../modules/companies/webhook-secrets.js';
import { registerEncryptionCommands } from './encryption-commands.js';

const server = await startTestServer();
const { config } = server.dependencies;
const newKey = { id: 'new', bytes: randomBytes(32) };

const company = await createReceivingCompany(server);
await fundWallet(server, company, 100);
await deliverDocument(server, company);
const [invoice] = await listStoredInvoices(server, company);
await server.request(company.owner, 'GET', `/invoices/${invoice.id}/pdf`);

function createDependenciesWithKeys(ENCRYPTION_KEYS) {
  const dependencies = createDependencies({ ...config, ENCRYPTION_KEYS });
  onTestFinished(() => dependencies.close());
  return dependencies;
}

async function runWithKeys(keys, ...commandArguments) {
  const [program, printedValues, dependencies] = [new Command(), [], createDependenciesWithKeys(keys)];
  registerEncryptionCommands(program, {
    getDependencies: async () => dependencies,
    print: (value) => printedValues.push(value),
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return printedValues;
}

function rotateToNewKey() {
  return runWithKeys([newKey, ...config.ENCRYPTION_KEYS], 'rotate-key', '--reason', 'yearly rotation');
}

it('fails the verification when the key of the files is missing', async () => {
  await expect(runWithKeys([{ id: 'other', bytes: randomBytes(32) }], 'verify-files')).rejects.toThrow(
    '2 of 2 files failed',
  );
});

it('opens the XML and the PDF with the new key alone after a rotation', async () => {
  await rotateToNewKey();

  expect(await runWithKeys([newKey], 'verify-files')).toEqual([{ fileCount: 2 }]);
});

it('opens the webhook secret with the new key alone after a rotation', async () => {
  await rotateToNewKey();

  const [{ peppolId, encryptedWebhookSecret }] = await server.db.select().from(participants);
  const secret = await decryptText(
    createDependenciesWithKeys([newKey]).cipher,
    encryptedWebhookSecret,
    getWebhookSecretContext(peppolId),
  );
  expect(secret).toBe(server.accessPoint.state.webhooks[0].signingSecret);
});
