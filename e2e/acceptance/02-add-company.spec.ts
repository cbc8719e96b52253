import { expect, test } from '@playwright/test';
import { pressButton } from '../support/companySteps';
import { createDic, createUser, openAppAs } from '../support/factories';

test('Acceptance check 2: Add company', async ({ page }) => {
  const user = await createUser();
  const dic = createDic();
  await openAppAs(page, user);

  await pressButton(page, 'Add company');
  await page.getByLabel('Company name').fill('Penzión Jarabina s.r.o.');
  await page.getByLabel('IČO').fill('52 104 873');
  await page.getByLabel('DIČ').fill(`SK${dic}`);
  await expect(page.getByLabel('Peppol ID')).toHaveValue(`0245:${dic}`);
  await pressButton(page, 'Save company');
  await expect(page.getByText('Three steps to your first invoice')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Penzión Jarabina/ })).toContainText('Pending registration');
  expect((await user.callApi('GET', '/companies')).items).toMatchObject([
    { ico: '52104873', peppolId: `0245:${dic}`, status: 'pending_registration' },
  ]);
});
