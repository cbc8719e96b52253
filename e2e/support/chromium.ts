import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const DISABLED_FEATURES = [
  // Each browser context renders the address bar's popups in a process of its own, at about 2 s of CPU time per test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so Playwright's defaults are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`none of [${candidates.join(', ')}] is executable; install Chromium or set CHROMIUM_PATH`);
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Without a GPU, software compositing is faster than an emulated GPU.
    args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`],
  };
}
