import { expect } from '@playwright/test';
import { MOCK_SERVER_URL } from './addresses';
import { sendRequest } from './http';

export function callConsole(method: string, path: string, body?: unknown) {
  return sendRequest(method, MOCK_SERVER_URL + path, body);
}

/** Calls `read` until it returns a truthy value, and returns that value. */
export async function waitForValue<Value>(read: () => Promise<Value | undefined | null>): Promise<Value> {
  let value;
  await expect.poll(async () => (value = await read()), { intervals: [50, 100, 200], timeout: 30_000 }).toBeTruthy();
  return value;
}

/** Waits for an email to `address` whose text matches `pattern`, and returns the match in the latest such email. */
export function waitForEmailedText(address: string, pattern: RegExp): Promise<string> {
  return waitForValue(async () => {
    const emails = await callConsole('GET', `/emails?to=${encodeURIComponent(address)}`);
    return emails.map(({ text }) => pattern.exec(text)?.[0]).findLast(Boolean);
  });
}

export function waitForEmailCode(address: string): Promise<string> {
  return waitForEmailedText(address, /\b\d{6}\b/);
}

export function sendBankCredit(credit: { variableSymbol: string; amountCents: number; entryReference?: string }) {
  return callConsole('POST', '/bank-credits', credit);
}

export function setBalance(company: { id: string }, balanceCents: number) {
  return callConsole('PUT', `/companies/${company.id}/balance`, { balanceCents });
}
