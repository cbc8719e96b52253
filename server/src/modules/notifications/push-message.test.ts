import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { startMockApnsServer } from '../../../testing/mock-apns-server.js';
import { startMockFcmServer } from '../../../testing/mock-fcm-server.js';
import { createPlatformPushSender } from '../../adapters/push/platform-push-sender.js';
import { loadConfig } from '../../infrastructure/config/config.js';
import { systemClock } from '../../infrastructure/time.js';
import { createPushMessage } from './push-message.js';

const companyId = randomUUID();
const invoice = {
  type: 'invoice',
  companyId,
  invoiceId: randomUUID(),
  supplierName: 'Zrnko',
  totalCents: 124_050,
  currency: 'EUR',
};
const recipient = {
  platform: 'ios',
  pushToken: 'a1b2',
  language: 'en',
  companyName: 'Lipka',
  hasSeveralCompanies: false,
};

it('carries the payload of an invoice unchanged', () => {
  expect(createPushMessage(invoice, recipient).payload).toEqual(invoice);
});

it.each([
  ['en', invoice, 'Zrnko', 'New invoice for 1 240,50 €'],
  ['sk', { ...invoice, currency: 'CZK' }, 'Zrnko', 'Nová faktúra na 1 240,50 CZK'],
  ['en', { ...invoice, totalCents: -500 }, 'Zrnko', 'New document for \u22125,00 €'],
  ['en', { ...invoice, totalCents: null }, 'Zrnko', 'New invoice'],
  [
    'en',
    { ...invoice, supplierName: null, totalCents: null, currency: null },
    'New invoice',
    'Open the app for details.',
  ],
  ['sk', { type: 'reminder', invoiceCount: 1 }, 'Blíži sa splatnosť', '1 faktúra je splatná dnes alebo zajtra.'],
  ['sk', { type: 'reminder', invoiceCount: 4 }, 'Blíži sa splatnosť', '4 faktúry sú splatné dnes alebo zajtra.'],
  ['sk', { type: 'reminder', invoiceCount: 5 }, 'Blíži sa splatnosť', '5 faktúr je splatných dnes alebo zajtra.'],
  ['en', { type: 'reminder', invoiceCount: 2 }, 'Payment due soon', '2 invoices are due today or tomorrow.'],
  ['en', { type: 'top_up_credited', amountCents: 2000 }, 'Wallet topped up', 'We credited 20,00 €.'],
  ['en', { type: 'low_balance' }, 'Low wallet balance', 'Top up your wallet so that you can open new invoices.'],
  ['en', { type: 'company_activated' }, 'Your company is active', 'Suppliers can now send you invoices.'],
])('formats the text of case %# in %s', (language, payload, expectedTitle, expectedBody) => {
  const { title, body } = createPushMessage(payload, { ...recipient, language });

  expect([title, body.replaceAll('\u00a0', ' ')]).toEqual([expectedTitle, expectedBody]);
});

it('never splits a character when it shortens a name', () => {
  const nameArbitrary = fc.string({ unit: 'binary', minLength: 190, maxLength: 410 });

  fc.assert(
    fc.property(nameArbitrary, (supplierName) => {
      const { title, payload } = createPushMessage({ ...invoice, supplierName }, recipient);
      return title.isWellFormed() && payload.supplierName.isWellFormed();
    }),
    { seed: 1, numRuns: 100 },
  );
});

it.each(['\u0001', '"', '\\', '😀', '株'])('fits both platforms with names of 100,000 times %j', async (character) => {
  const [apns, fcm] = [await startMockApnsServer(systemClock), await startMockFcmServer(systemClock)];
  onTestFinished(apns.close);
  onTestFinished(fcm.close);
  const sender = createPlatformPushSender(
    loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...apns.environment, ...fcm.environment }),
    systemClock,
  );
  const name = character.repeat(100_000);
  const payload = { ...invoice, supplierName: name, currency: name, totalCents: Number.MAX_SAFE_INTEGER };

  for (const platform of ['ios', 'android']) {
    const message = createPushMessage(payload, {
      ...recipient,
      platform,
      companyName: name,
      hasSeveralCompanies: true,
    });
    expect(await sender.send(message)).toEqual({ status: 'sent' });
  }
  expect([apns.requests.length, fcm.messages.length]).toEqual([1, 1]);
});
