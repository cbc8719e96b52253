import type { Page } from '@playwright/test';
import { openTab } from './companySteps';
import { openAppAs, type TestCompany } from './factories';
import { sendBankCredit } from './mockServers';

export function createTopUp(company: TestCompany, amountCents = 2000) {
  return company.owner.callApi('POST', '/topups', { companyId: company.id, amountCents });
}

export async function listTopUps(company: TestCompany) {
  return (await company.owner.callApi('GET', `/companies/${company.id}/topups`)).items;
}

export async function openWallet(page: Page, user: { email: string }, tabName = 'Wallet'): Promise<void> {
  await openAppAs(page, user);
  await openTab(page, tabName);
}

async function readVariableSymbol(page: Page): Promise<string> {
  const rowText = await page.getByRole('button', { name: 'Copy Variable symbol' }).innerText();
  return /\d{10}/.exec(rowText)[0];
}

/** The bank reports amountCents with the variable symbol that the screen shows. */
export async function payDisplayedTopUp(page: Page, amountCents: number): Promise<void> {
  await sendBankCredit({ variableSymbol: await readVariableSymbol(page), amountCents });
}

/** Matches the Wallet's balance card when it shows amountText. */
export function getBalance(page: Page, amountText: string) {
  return page.getByText(`Balance${amountText}`, { exact: true });
}

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: `${label}, ` }).click();
  const dialog = page.getByRole('dialog', { name: label });
  await dialog.getByLabel(label).fill(date);
  await dialog.getByRole('button', { name: 'Done' }).click();
}
