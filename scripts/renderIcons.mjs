// Draws the PNG files in assets/. Usage: node scripts/renderIcons.mjs <path of Chromium>
import { chromium } from '@playwright/test';

const GRADIENT = `<linearGradient id="orange" x2="0" y2="1">
  <stop stop-color="#ef9440"/><stop offset="1" stop-color="#dc7014"/>
</linearGradient>`;

/** An invoice that enters a tray, centred on a 100 × 100 canvas. */
function drawMark(scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="text-lines">
      <rect width="100" height="100" fill="white"/>
      <path d="M40 31h20M40 40h12" stroke="black" stroke-width="4" stroke-linecap="round"/>
    </mask>
    <path fill="white" mask="url(#text-lines)"
      d="M36 20h28a5 5 0 0 1 5 5v25h-6a6 6 0 0 0-5.4 3.4L55.8 57H44.2l-1.8-3.6A6 6 0 0 0 37 50h-6V25a5 5 0 0 1 5-5z"/>
    <path fill="white"
      d="M22 54h14a3 3 0 0 1 2.7 1.7l1.8 3.6a3 3 0 0 0 2.7 1.7h13.6a3 3 0 0 0 2.7-1.7l1.8-3.6A3 3 0 0 1 64 54h14a3 3 0 0 1 3 3v13a10 10 0 0 1-10 10H29a10 10 0 0 1-10-10V57a3 3 0 0 1 3-3z"/>
  </g>`;
}

// Android crops the adaptive icon and the splash icon to a circle of about two thirds of the canvas.
const ICONS = {
  icon: { size: 1024, content: `<rect width="100" height="100" fill="url(#orange)"/>${drawMark(0.95)}` },
  'adaptive-icon': { size: 1024, content: drawMark(0.62) },
  'notification-icon': { size: 96, content: drawMark(1.4) },
  'splash-icon': {
    size: 1024,
    content: `<rect width="100" height="100" rx="24" fill="url(#orange)"/>${drawMark(0.95)}`,
  },
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, { size, content }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${GRADIENT}${content}</svg>`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
