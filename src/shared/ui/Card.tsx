import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/tokens';
import { mergeClassNames } from './mergeClassNames';

const VARIANT_SHADOWS = { card: SHADOWS.card, row: SHADOWS.row, panel: SHADOWS.header };

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_SHADOWS;
}

export function Card({ variant = 'card', className, style, ...props }: CardProps): ReactElement {
  const radiusClassName = variant === 'panel' ? 'rounded-3xl' : 'rounded-2xl';

  return (
    <View
      className={mergeClassNames('border border-border bg-surface', radiusClassName, className)}
      style={[VARIANT_SHADOWS[variant], style]}
      {...props}
    />
  );
}
