import { expect } from '@playwright/test';
import { MAX_TAB_FONT_SCALE } from '../../src/shared/theme/tokens';
import { createCompany, openAppAs } from '../support/factories';
import { SMALL_VIEWPORT, test } from '../support/screens';

test('tab labels at their largest size on a small screen', async ({ page, t, capture }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openAppAs(page, (await createCompany()).owner);

  for (const tab of ['inbox', 'wallet', 'members', 'settings'] as const) {
    const label = page.getByRole('tab').getByText(t(`common:tabs.${tab}`));
    // A browser has no system text size.
    await label.evaluate((element, scale) => (element.style.zoom = String(scale)), MAX_TAB_FONT_SCALE);

    expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth), `overflow of ${tab}`).toBe(0);
  }
  await capture('tabs-large-text');
});
