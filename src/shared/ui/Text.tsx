import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, type ColorToken } from '../theme/tokens';
import { useColors } from '../theme/useColors';

type Weight = keyof typeof FONT_FAMILIES;

const UPPERCASE: TextStyle = { letterSpacing: 0.5, textTransform: 'uppercase' };
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

const VARIANTS = {
  display: { weight: 'bold', color: 'foreground', style: { fontSize: 40, lineHeight: 48, letterSpacing: -0.8 } },
  amount: { weight: 'bold', color: 'foreground', style: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 } },
  title: { weight: 'bold', color: 'foreground', style: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 } },
  total: { weight: 'bold', color: 'foreground', style: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2 } },
  heading: { weight: 'bold', color: 'foreground', style: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2 } },
  subheading: { weight: 'semibold', color: 'foreground', style: { fontSize: 16, lineHeight: 22 } },
  bodyLarge: { weight: 'regular', color: 'foreground', style: { fontSize: 16, lineHeight: 24 } },
  body: { weight: 'regular', color: 'foreground', style: { fontSize: 14, lineHeight: 20 } },
  label: { weight: 'semibold', color: 'foreground', style: { fontSize: 14, lineHeight: 20 } },
  compact: { weight: 'regular', color: 'foreground', style: { fontSize: 13, lineHeight: 18 } },
  caption: { weight: 'regular', color: 'caption', style: { fontSize: 12, lineHeight: 16 } },
  section: { weight: 'semibold', color: 'secondary', style: { fontSize: 12, lineHeight: 16, ...UPPERCASE } },
  overline: { weight: 'semibold', color: 'caption', style: { fontSize: 11, lineHeight: 16, ...UPPERCASE } },
  badge: { weight: 'semibold', color: 'secondary', style: { fontSize: 11, lineHeight: 14 } },
} satisfies Record<string, { weight: Weight; color: ColorToken; style: TextStyle }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: Weight;
  isTabular?: boolean;
}

/** Size, weight and colour come from the props; className is for layout and alignment. */
export function Text({ variant = 'body', color, weight, isTabular, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const defaults = VARIANTS[variant];
  const fontStyle = { color: colors[color ?? defaults.color], fontFamily: FONT_FAMILIES[weight ?? defaults.weight] };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[defaults.style, fontStyle, isTabular && TABULAR_FIGURES, style]}
      {...props}
    />
  );
}
