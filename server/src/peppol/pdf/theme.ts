import type { FontWeight } from './fonts.js';

// All lengths are in points. The page is A4.
export const PAGE = { width: 595.28, height: 841.89, top: 42, bottom: 778 };
export const CARD = { padding: 12, radius: 10, gap: 12 };
export const SECTION_GAP = 14;

/** A horizontal range of the page. */
export interface Column {
  x: number;
  width: number;
  align?: 'right' | 'center';
}

export const CONTENT_COLUMN: Column = { x: 40, width: PAGE.width - 80 };

export const COLORS = {
  text: '#0f172a',
  secondary: '#475569',
  caption: '#64748b',
  border: '#e2e8f0',
  muted: '#f1f5f9',
  surface: '#ffffff',
  primary: '#e67e22',
  tint: '#fef3e8',
  onTint: '#8f4509',
  info: '#0369a1',
  infoTint: '#dbeafe',
};

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: string;
  hasTabularFigures?: boolean;
}

export const STYLES = {
  title: { weight: 'semiBold', size: 22, lineHeight: 27, color: COLORS.text },
  subtitle: { weight: 'regular', size: 10, lineHeight: 14, color: COLORS.caption },
  amount: { weight: 'semiBold', size: 17, lineHeight: 23, color: COLORS.text },
  heading: { weight: 'semiBold', size: 11, lineHeight: 15, color: COLORS.text },
  strong: { weight: 'semiBold', size: 9, lineHeight: 13, color: COLORS.text },
  body: { weight: 'regular', size: 9, lineHeight: 13, color: COLORS.text },
  figure: { weight: 'regular', size: 9, lineHeight: 13, color: COLORS.text, hasTabularFigures: true },
  label: { weight: 'regular', size: 7.5, lineHeight: 13, color: COLORS.secondary },
  detail: { weight: 'regular', size: 7.5, lineHeight: 10.5, color: COLORS.secondary },
  overline: { weight: 'semiBold', size: 7.5, lineHeight: 10.5, color: COLORS.secondary },
  caption: { weight: 'regular', size: 6.5, lineHeight: 9.5, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

/** Divides `column` into `count` equal columns, `gap` apart, and returns the one at `index`. */
export function getGridColumn(column: Column, index: number, count: number, gap: number): Column {
  const width = (column.width - gap * (count - 1)) / count;
  return { x: column.x + index * (width + gap), width };
}

export function insetColumn({ x, width }: Column, inset: number): Column {
  return { x: x + inset, width: width - 2 * inset };
}
