import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { en } from '../../src/locales/en/namespaces';
import { sk } from '../../src/locales/sk/namespaces';
import { API_URL } from './addresses';

const OUTPUT_DIRECTORY = 'screenshots';
export const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Longer than the longest transition. */
const TRANSITION_WAIT_MS = 400;

interface ScreenFixtures {
  /** Translates a key such as 'wallet:title' into the language of the project. */
  t: TFunction;
  /** Saves a state of a screen in Slovak and checks its accessibility. A filled screen also in dark, English and small. */
  capture: (name: string, options?: { isFilled?: boolean }) => Promise<void>;
}

async function saveScreenshot(page: Page, name: string, variant: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_WAIT_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`,
    style: '[data-testid="dev-menu-handle"] { opacity: 0 }',
  });
}

async function expectNoSeriousFindings(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map(({ html, any }) => `${html.slice(0, 200)} ${any[0]?.message ?? ''}`).join(' | ')}`,
    );
  expect.soft(findings, `accessibility findings of ${name}`).toEqual([]);
}

export const test = base.extend<ScreenFixtures>({
  t: async ({ locale }, provide) => {
    await provide(
      await createInstance().init({ resources: { en, sk }, lng: locale, interpolation: { escapeValue: false } }),
    );
  },
  capture: async ({ page, locale, viewport }, provide) => {
    await provide(async (name, { isFilled = false } = {}) => {
      if (!locale.startsWith('sk')) return isFilled ? saveScreenshot(page, name, 'english') : undefined;

      await saveScreenshot(page, name, 'light');
      await expectNoSeriousFindings(page, name);
      if (!isFilled) return;

      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, name, 'dark');
      await expectNoSeriousFindings(page, `${name} in dark`);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveScreenshot(page, name, 'small');
      await page.setViewportSize(viewport);
      await page.waitForTimeout(TRANSITION_WAIT_MS);
    });
  },
});

/** Leaves the API calls whose path matches `pattern` unanswered, for a loading state. */
export async function stallApiCalls(page: Page, pattern: RegExp): Promise<void> {
  await page.route(
    (url) => url.origin === API_URL && pattern.test(url.pathname),
    () => {},
  );
}

/** Answers the API calls whose path matches `pattern` with 500, for an error state. */
export async function failApiCalls(page: Page, pattern: RegExp): Promise<void> {
  await page.route(
    (url) => url.origin === API_URL && pattern.test(url.pathname),
    (route) => route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
}

/** Changes the JSON responses of `path`, for a state that is transient or that only an administrator can cause. */
export async function patchResponses(page: Page, path: string, patchBody): Promise<void> {
  await page.route(API_URL + path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: patchBody(await response.json()) });
  });
}
