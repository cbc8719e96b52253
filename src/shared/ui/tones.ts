import type { ColorToken } from '../theme/tokens';

/** The fill and content colours of pills, tiles, avatars and banners. */
export const TONES = {
  neutral: { fillClassName: 'bg-muted', color: 'secondary' },
  tint: { fillClassName: 'bg-tint', color: 'on-tint' },
  primary: { fillClassName: 'bg-primary', color: 'on-primary' },
  success: { fillClassName: 'bg-success', color: 'on-success' },
  warning: { fillClassName: 'bg-warning', color: 'on-warning' },
  danger: { fillClassName: 'bg-danger', color: 'on-danger' },
  info: { fillClassName: 'bg-info', color: 'on-info' },
} as const satisfies Record<string, { fillClassName: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
