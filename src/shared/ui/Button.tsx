import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: 'on-primary',
  outline: 'foreground',
  muted: 'foreground',
  tint: 'on-tint',
  destructive: 'on-destructive',
  link: 'link',
  'danger-link': 'on-danger',
} satisfies Record<string, ColorToken>;

const getButtonClassName = cva('flex-row items-center justify-center gap-2 px-4 py-1.5', {
  variants: {
    variant: {
      filled: 'bg-primary',
      outline: 'border border-border-strong bg-surface',
      muted: 'bg-muted',
      tint: 'bg-tint',
      destructive: 'bg-destructive',
      link: 'px-2',
      'danger-link': 'px-2',
    },
    size: { small: 'min-h-11 rounded-xl', medium: 'min-h-12 rounded-xl', large: 'min-h-14 rounded-2xl' },
  },
});

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', size = 'medium', icon, trailingIcon, isLoading = false } = props;
  const color = CONTENT_COLORS[variant];
  const isProminent = size !== 'small' && (variant === 'filled' || variant === 'destructive');

  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={isLoading}
      disabled={props.disabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(getButtonClassName({ variant, size }), isLoading && 'opacity-100', props.className)}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} color={color} />}
          <Text variant={isProminent ? 'subheading' : 'label'} color={color} className="shrink text-center">
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} color={color} />}
        </>
      )}
    </Touchable>
  );
}
