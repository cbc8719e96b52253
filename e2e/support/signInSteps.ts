import type { Page } from '@playwright/test';
import { openApp } from './factories';
import { waitForEmailCode } from './mockServers';

export async function requestEmailCode(page: Page, email: string): Promise<void> {
  await openApp(page);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByLabel('6-digit code').fill(code);
}

export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await requestEmailCode(page, email);
  await enterCode(page, await waitForEmailCode(email));
}
