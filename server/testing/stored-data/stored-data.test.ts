import { cp, readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, it } from 'vitest';
import { createThrowawayDatabase } from '../../dev/throwaway-database.js';
import { migrateDatabase } from '../../src/infrastructure/database/migrate.js';
import { sessions } from '../../src/modules/users/tables.js';
import { readFieldInvoice } from '../read-field-invoice.js';
import { startTestServer } from '../test-server.js';

const SAMPLE_KEY = 'development:ZGV2ZWxvcG1lbnQtZmlsZS1rZXktMDEyMzQ1Njc4OSE=';

const databaseUrl = await createThrowawayDatabase();
const client = new pg.Client(databaseUrl);
await client.connect();
await client.query(await readFile(new URL('1.0.0/database.sql', import.meta.url), 'utf8'));
await client.end();
await migrateDatabase(databaseUrl);

const server = await startTestServer({ databaseUrl, environment: { ENCRYPTION_KEYS: SAMPLE_KEY } });
await cp(new URL('1.0.0/files', import.meta.url), server.dependencies.config.FILE_STORE_DIRECTORY, { recursive: true });

const [session] = await server.db.select().from(sessions);
const get = (path) => server.request({ id: session.userId, sessionId: session.id }, 'GET', path);
const [company] = (await get('/companies')).json().items;
const [invoice] = (await get(`/companies/${company.id}/invoices`)).json().items;

it('opens the company of version 1.0.0', () => {
  expect(company).toMatchObject({
    peppolId: '0245:2120000014',
    status: 'active',
    role: 'owner',
    walletBalanceCents: 1990,
  });
});

it('opens its invoice', async () => {
  expect((await get(`/invoices/${invoice.id}`)).json()).toMatchObject({
    supplierName: 'Pražiareň Tri Zrnká s.r.o.',
    payableCents: 28462,
    iban: 'SK6999990000002710000004',
    paymentStatus: 'paid',
    paidByEmail: 'zuzana@lipka.example',
  });
});

it('decrypts its XML to the bytes that were received', async () => {
  expect((await get(`/invoices/${invoice.id}/xml`)).rawPayload).toEqual(readFieldInvoice('baseline.xml'));
});

it('opens its wallet transactions', async () => {
  expect((await get(`/companies/${company.id}/wallet/transactions`)).json().items).toMatchObject([
    { type: 'fee', amountCents: -10, invoiceId: invoice.id },
    { type: 'topup', amountCents: 2000 },
  ]);
});
