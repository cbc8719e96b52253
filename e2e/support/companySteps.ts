import type { Page } from '@playwright/test';
import { createDic, type TestUser } from './factories';
import { callConsole } from './mockServers';

export const INVITE_CODE_PATTERN = /\b[A-Z0-9]{8}\b/;
export const LONG_COMPANY_NAME =
  'Agropotravinárske a drevospracujúce družstvo Horná Štubňa, Turčianske Teplice a okolie, spoločnosť s ručením obmedzeným';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Creates a pending company. With `officialEmail`, the company has already selected Prijato on the tax portal. */
export async function createPendingCompany(
  owner: TestUser,
  options: { name?: string; dic?: string; officialEmail?: string } = {},
) {
  const { name = 'Penzión Jarabina s.r.o.', dic = createDic(), officialEmail } = options;
  if (officialEmail) await callConsole('POST', '/participants', { dic, legalName: name, companyEmail: officialEmail });
  const { id } = await owner.callApi('POST', '/companies', { name, ico: '31333532', dic, peppolId: `0245:${dic}` });
  if (officialEmail) await owner.callApi('POST', `/companies/${id}/registration/check`);
  return { id: id as string, name, dic };
}
