import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { sendInvoice, type TestCompany, type TestUser } from './factories';

export const IBAN = 'SK7599990000002000337905';
export const OTHER_IBAN = 'SK8899990000002422721843';

export function getDateFromToday(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

export function readFieldInvoice(fileName: string): Buffer {
  return readFileSync(`server/testing/field-invoices/${fileName}`);
}

/** Sends FA-2027-0014 from Pražiareň Zrnko, free of VAT so that amountCents is its total, unless options differ. */
export function sendKnownInvoice(
  company: TestCompany,
  { amountCents = 124_050, supplierName = 'Pražiareň Zrnko s.r.o.', dic = '2123446138', ...options } = {},
) {
  return sendInvoice(company, {
    supplier: { name: supplierName, peppolId: `0245:${dic}` },
    number: 'FA-2027-0014',
    iban: IBAN,
    variableSymbol: '20270014',
    issueDate: getDateFromToday(-2),
    dueDate: getDateFromToday(12),
    lines: [{ name: 'Espresso zmes', unitPriceCents: amountCents, vatRate: 0 }],
    ...options,
  });
}

export function setPaymentStatus(user: TestUser, invoice: { id: string }, paymentStatus: 'paid' | 'unpaid') {
  return user.callApi('PUT', `/invoices/${invoice.id}/paid`, { paymentStatus });
}

export function getInvoiceRow(page: Page, text = 'FA-2027-0014'): Locator {
  return page.getByRole('button', { name: text }).first();
}

/** Drags row to the left and keeps the pointer down. */
export async function dragRow(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.move(x + width - 40, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 150, y + height / 2, { steps: 10 });
}

export async function swipeRow(row: Locator): Promise<void> {
  await dragRow(row);
  await row.page().mouse.up();
}

export function pressPay(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Pay( \d.*)?$/ }).click();
}

export async function readOpenedLink(page: Page): Promise<Record<string, string>> {
  const { origin, searchParams } = new URL(await page.getByTestId('opened-link').innerText());
  return { origin, ...Object.fromEntries(searchParams) };
}
