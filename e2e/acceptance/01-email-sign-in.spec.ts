import { expect, test } from '@playwright/test';
import { createEmailAddress } from '../support/factories';
import { signInWithEmail } from '../support/signInSteps';

test('Acceptance check 1: Email sign-in', async ({ page }) => {
  await signInWithEmail(page, createEmailAddress());

  await expect(page.getByText('No companies yet')).toBeVisible();
});
