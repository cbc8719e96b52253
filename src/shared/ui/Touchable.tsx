import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClassNames } from './mergeClassNames';

/** The base of every control: a role, a 44 dp target, and the pressed and disabled opacities. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames('min-h-11 min-w-11 active:opacity-75', disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
