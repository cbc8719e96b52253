import { PALETTES } from './tokens';

const TEXT_ON_BACKGROUND = [
  ...['foreground', 'secondary', 'caption', 'link', 'on-success', 'on-warning', 'on-danger', 'on-info'].flatMap(
    (text) => [
      [text, 'surface'],
      [text, 'background'],
    ],
  ),
  ...['primary', 'tint', 'success', 'warning', 'danger', 'info', 'destructive', 'confirm', 'inverse', 'paper'].map(
    (fill) => [`on-${fill}`, fill],
  ),
  ...['caption', 'link', 'success', 'danger'].map((name) => [`inverse-${name}`, 'inverse']),
  ...['muted', 'tint', 'success', 'warning', 'danger', 'info'].map((fill) => ['foreground', fill]),
  ['secondary', 'muted'],
  ['on-primary', 'offline'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_theme, palette) => {
  it.each(TEXT_ON_BACKGROUND)('has a WCAG contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
