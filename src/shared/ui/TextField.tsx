import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FONT_FAMILIES } from '../theme/tokens';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const INPUT_STYLES = { medium: { fontSize: 16 }, large: { fontSize: 20, fontFamily: FONT_FAMILIES.bold } };

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  suffix?: string;
  size?: keyof typeof INPUT_STYLES;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, warning, hint, suffix, size = 'medium', onFocus, onBlur, style, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="medium" color="secondary" aria-hidden>
        {label}
      </Text>
      <View
        className={mergeClassNames(
          'min-h-[52px] flex-row items-center gap-2 rounded-xl border border-border-strong bg-background px-4',
          size === 'large' && 'min-h-14 rounded-2xl',
          isFocused && 'border-primary',
          error && 'border-destructive',
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? warning ?? hint}
          style={[INPUT_STYLES[size], style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant={size === 'large' ? 'total' : 'bodyLarge'} color="caption">
            {suffix}
          </Text>
        )}
      </View>
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}
