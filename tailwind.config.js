const path = require('node:path');
const { FONT_FAMILIES, MAX_CONTENT_WIDTH, PALETTES } = require('./src/shared/theme/tokens.ts');

function createColorVariables(palette) {
  return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because each development entry point is its own project root.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`])),
    },
    extend: {
      fontFamily: Object.fromEntries(
        Object.entries(FONT_FAMILIES).map(([weight, family]) => [`inter-${weight}`, [family]]),
      ),
      borderRadius: { tile: '14px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      }),
  ],
};
