import { eq } from 'drizzle-orm';
import pWaitFor from 'p-wait-for';
import { getSingleRow } from '../../src/infrastructure/database/database.js';
import { signInWithVerifiedEmail } from '../../src/modules/auth/email-sign-in.js';
import { invoices } from '../../src/modules/invoices/tables.js';
import { buildInvoiceXml, type InvoiceXmlOptions } from '../../testing/build-invoice-xml.js';
import type { DevStack } from '../dev-stack.js';
import { sendBankCredit } from '../mock-bank.js';
import { createSampleOptions } from './sample-document.js';
import { CAFE, JOINERY, LOGINS, type DemoCompany, type DemoDocument } from './scenario.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const COMPANY_AGE_DAYS = 60;
const WAIT_OPTIONS = { interval: 15, timeout: 60_000 };

async function callApi<Result>(
  stack: DevStack,
  role: keyof typeof LOGINS,
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const { accessToken } = await signInWithVerifiedEmail(stack.dependencies, LOGINS[role].email, 'sk');
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
  const response = await fetch(stack.apiUrl + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Result;
}

async function createCompany(stack: DevStack, { party, memberRoles, creditCents }: DemoCompany): Promise<string> {
  const { name, ico, peppolId } = party;
  const dic = peppolId.slice(-10);
  stack.accessPoint.selectProvider({ dic, legalName: name, companyEmail: LOGINS.owner.email });
  const { id: companyId } = await callApi<{ id: string }>(stack, 'owner', 'POST', '/companies', {
    name,
    ico,
    dic,
    peppolId,
  });
  const getCompany = () => callApi<{ status: string }>(stack, 'owner', 'GET', `/companies/${companyId}`);
  await pWaitFor(async () => (await getCompany()).status === 'active', WAIT_OPTIONS);

  for (const role of memberRoles) {
    await callApi(stack, 'owner', 'POST', `/companies/${companyId}/invites`, { email: LOGINS[role].email, role });
    const { items } = await callApi<{ items: { code: string }[] }>(stack, role, 'GET', '/invites');
    await callApi(stack, role, 'POST', '/invites/accept', { code: getSingleRow(items).code });
  }
  const newTopUp = { companyId, amountCents: Math.max(creditCents, 1000) };
  const { variableSymbol } = await callApi<{ variableSymbol: string }>(stack, 'owner', 'POST', '/topups', newTopUp);
  await sendBankCredit(stack.apiUrl, { variableSymbol, amountCents: creditCents });
  return companyId;
}

function applyRelation(
  { relation }: DemoDocument,
  options: InvoiceXmlOptions,
  previous: InvoiceXmlOptions,
): InvoiceXmlOptions {
  if (relation === 'duplicate') return previous;
  if (relation !== 'credit_note') return options;
  const lines = previous.lines?.slice(0, 1).map((line) => ({ ...line, quantity: 4 }));
  return { ...options, documentType: 'credit_note', lines, referencedInvoice: { number: previous.number ?? '' } };
}

async function deliverDocument(
  stack: DevStack,
  receiver: string,
  { editXml, isPaid }: DemoDocument,
  options: InvoiceXmlOptions,
): Promise<void> {
  const xml = buildInvoiceXml(options);
  const documentId = await stack.accessPoint.sendDocument({ receiver, body: editXml?.(xml) ?? xml });
  await pWaitFor(() => stack.accessPoint.countWaitingDocuments() === 0, WAIT_OPTIONS);
  if (!isPaid) return;

  const { id } = getSingleRow(
    await stack.dependencies.db.select().from(invoices).where(eq(invoices.peppolMessageId, documentId)),
  );
  await callApi(stack, 'owner', 'PUT', `/invoices/${id}/paid`, { paymentStatus: 'paid' });
}

/** Enters the demo data through the API, the access point and the bank webhook, with the clock set into the past. */
export async function seedDemoData(stack: DevStack): Promise<void> {
  stack.clock.offsetMs = -COMPANY_AGE_DAYS * DAY_MS;
  const cafeId = await createCompany(stack, CAFE);
  await createCompany(stack, JOINERY);

  const deliveries = [CAFE, JOINERY]
    .flatMap(({ party: buyer, documents }) => documents.map((document) => ({ buyer, document })))
    .toSorted((first, second) => second.document.ageDays - first.document.ageDays);
  const previousOptionsBySupplier = new Map<string, InvoiceXmlOptions>();

  for (const [index, { buyer, document }] of deliveries.entries()) {
    stack.clock.offsetMs = -document.ageDays * DAY_MS - (deliveries.length - index) * 7 * MINUTE_MS;
    const sampleOptions = createSampleOptions({
      ...document,
      buyer,
      serialNumber: 14 + index * 37,
      issuedAt: stack.clock.now(),
    });
    const supplierId = document.supplier.party.peppolId;
    const options = applyRelation(
      document,
      { ...sampleOptions, ...document.options },
      previousOptionsBySupplier.get(supplierId) ?? {},
    );
    previousOptionsBySupplier.set(supplierId, options);
    await deliverDocument(stack, buyer.peppolId, document, options);
  }

  stack.clock.offsetMs = 0;
  for (const role of ['owner', 'operator', 'processor'] as const) {
    await callApi(stack, role, 'PUT', '/me/active-company', { companyId: cafeId });
  }
  stack.emails.length = 0;
}
