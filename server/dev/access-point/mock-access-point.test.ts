import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { buildInvoiceXml } from '../../testing/build-invoice-xml.js';
import { findSender } from './documents.js';
import { startMockAccessPoint } from './mock-access-point.js';

it('restores its participants and documents after a restart', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'prijato-access-point-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const stateFilePath = join(directory, 'state.json');
  const firstMock = await startMockAccessPoint({ stateFilePath });
  const receiver = firstMock.selectProvider({ dic: '2120000014', legalName: 'Lipka s.r.o.' });
  await firstMock.sendDocument({ receiver, body: '<a/>' });

  await firstMock.stop();
  const secondMock = await startMockAccessPoint({ stateFilePath });
  await secondMock.stop();

  expect([secondMock.state.participants.length, secondMock.countWaitingDocuments()]).toEqual([1, 1]);
});

it.each([
  ["the supplier's endpoint", buildInvoiceXml({ supplier: { peppolId: '0245:2020111111' } }), '0245:2020111111'],
  [
    "the envelope's sender",
    `<sh:Sender><sh:Identifier Authority="x">0245:2020222222</sh:Identifier></sh:Sender>${buildInvoiceXml()}`,
    '0245:2020222222',
  ],
  ['a fixed ID for text that is not XML', 'text', '0245:0000000000'],
])('takes %s as the sender', (_source, payload, sender) => {
  expect(findSender(payload)).toBe(sender);
});
