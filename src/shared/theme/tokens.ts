const LIGHT_COLORS = {
  background: '#f8fafc',
  surface: '#ffffff',
  muted: '#f1f5f9',
  border: '#e2e8f0',
  divider: '#f1f5f9',
  'border-strong': '#cbd5e1',
  skeleton: '#e2e8f0',
  foreground: '#0f172a',
  secondary: '#475569',
  caption: '#64748b',
  primary: '#e67e22',
  'on-primary': '#0f172a',
  link: '#b3580c',
  tint: '#fef3e8',
  'on-tint': '#8f4509',
  success: '#dcfce7',
  'on-success': '#15803d',
  warning: '#fef3c7',
  'on-warning': '#b45309',
  danger: '#fee2e2',
  'on-danger': '#b91c1c',
  info: '#dbeafe',
  'on-info': '#0369a1',
  destructive: '#dc2626',
  'on-destructive': '#ffffff',
  confirm: '#15803d',
  'on-confirm': '#ffffff',
  offline: '#f59e0b',
  inverse: '#0f172a',
  'on-inverse': '#f8fafc',
  'inverse-caption': '#cbd5e1',
  'inverse-link': '#f0a050',
  'inverse-success': '#86efac',
  'inverse-danger': '#fca5a5',
  paper: '#ffffff',
  'on-paper': '#0f172a',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;

const DARK_COLORS: Palette = {
  ...LIGHT_COLORS,
  background: '#020617',
  surface: '#0f172a',
  muted: '#1e293b',
  border: '#1e293b',
  divider: '#1e293b',
  'border-strong': '#334155',
  skeleton: '#334155',
  foreground: '#f1f5f9',
  secondary: '#cbd5e1',
  caption: '#94a3b8',
  link: '#f0a050',
  tint: '#38230f',
  'on-tint': '#f0a050',
  success: '#12351f',
  'on-success': '#86efac',
  warning: '#3b2a0c',
  'on-warning': '#fcd34d',
  danger: '#43181c',
  'on-danger': '#fca5a5',
  info: '#0c2d48',
  'on-info': '#7dd3fc',
  inverse: '#273449',
};

/** The only source of colours: tailwind.config.js turns it into classes, and useColors returns the raw values. */
export const PALETTES: Record<'light' | 'dark', Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each weight is its own font file, because Android does not select a custom font by fontWeight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.05)' },
  row: { boxShadow: '0 4px 10px rgba(15, 23, 42, 0.05)' },
  header: { boxShadow: '0 8px 18px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 4px 8px rgba(15, 23, 42, 0.2)' },
} as const;

export const MAX_CONTENT_WIDTH = 430;
export const MAX_FONT_SCALE = 1.5;
/** The largest scale at which every tab label fits a quarter of a 320 dp screen. */
export const MAX_TAB_FONT_SCALE = 1.25;
export const TAB_BAR_HEIGHT = 60;
export const MIN_BOTTOM_INSET = 8;
