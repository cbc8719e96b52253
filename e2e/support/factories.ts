import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { API_URL, PREVIEW_PORT } from './addresses';
import { sendRequest } from './http';
import { callConsole, setBalance, waitForValue } from './mockServers';

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestCompany = Awaited<ReturnType<typeof createCompany>>;

export function createEmailAddress(name = 'zuzana'): string {
  // Seven characters, so that an address quoted in an email never looks like a 6-digit code.
  return `${name}.${randomUUID().slice(0, 7)}@lipka.example`;
}

/** Returns an unused DIČ with a valid checksum. */
export function createDic(): string {
  return String(randomInt(192_800_000, 193_600_000) * 11);
}

/** Creates a user, whose `callApi` uses a session of its own. */
export async function createUser(email = createEmailAddress()) {
  const { userId, accessToken } = await callConsole('POST', '/sessions', { email });
  const callApi = (method: string, path: string, body?: unknown) =>
    sendRequest(method, API_URL + path, body, { authorization: `Bearer ${accessToken}` });
  return { id: userId as string, email, callApi };
}

/** Creates an active company with a fee of 10 cents, and makes it its owner's active company. */
export async function createCompany(options: { owner?: TestUser; name?: string; balanceCents?: number } = {}) {
  const { owner = await createUser(), name = 'Kaviareň Lipka s.r.o.', balanceCents = 2000 } = options;
  const dic = createDic();
  const peppolId = `0245:${dic}`;
  await callConsole('POST', '/participants', { dic, legalName: name, companyEmail: owner.email });
  const { id } = await owner.callApi('POST', '/companies', { name, ico: '52104873', dic, peppolId });
  await waitForValue(async () => (await owner.callApi('GET', `/companies/${id}`)).status === 'active');
  await owner.callApi('PUT', '/me/active-company', { companyId: id });
  await setBalance({ id }, balanceCents);
  return { id: id as string, name, dic, peppolId, owner };
}

/** Invites a user, who accepts and makes `company` the active one. */
export async function addMember(company: TestCompany, role: 'operator' | 'processor', user?: TestUser) {
  const member = user ?? (await createUser(createEmailAddress(role === 'operator' ? 'marek' : 'eva')));
  await company.owner.callApi('POST', `/companies/${company.id}/invites`, { email: member.email, role });
  const { items } = await member.callApi('GET', '/invites');
  await member.callApi('POST', '/invites/accept', {
    code: items.find(({ companyId }) => companyId === company.id).code,
  });
  await member.callApi('PUT', '/me/active-company', { companyId: company.id });
  return member;
}

/**
 * A supplier sends a document: given bytes, or one that the console builds from options. Resolves to the row of the
 * Inbox once the document is stored. Call it once at a time for a company.
 */
export async function sendInvoice(company: TestCompany, document: Buffer | Record<string, unknown> = {}) {
  const getLatestRow = async () =>
    (await company.owner.callApi('GET', `/companies/${company.id}/invoices?limit=1`)).items[0];
  const previousId = (await getLatestRow())?.id;
  const path = Buffer.isBuffer(document) ? '/documents' : '/sample-documents';
  await callConsole('POST', `${path}?receiver=${company.peppolId}`, document);
  return waitForValue(async () => {
    const row = await getLatestRow();
    return row?.id !== previousId && row;
  });
}

/** Opens the app signed out. It blocks the bundler's socket, so that saving a file does not reload a running test. */
export async function openApp(page: Page): Promise<void> {
  await page.routeWebSocket(
    ({ port }) => port === String(PREVIEW_PORT),
    () => {},
  );
  await page.goto('/');
}

/** Opens the app with a stored session of `user`, as after an earlier sign-in. */
export async function openAppAs(page: Page, user: { email: string }): Promise<void> {
  const { userId, refreshToken } = await callConsole('POST', '/sessions', { email: user.email });
  // An empty page of the preview's origin gives access to its storage without starting the app twice.
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/empty');
  const storedItems = { session: JSON.stringify({ userId, refreshToken }), [`user/${userId}/isSignedIn`]: 'true' };
  await page.evaluate(
    (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
    storedItems,
  );
  await openApp(page);
}
