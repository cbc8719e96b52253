import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { FieldMessage } from './FieldMessage';

const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  onFilled: (code: string) => void;
  onChange?: (code: string) => void;
  error?: string;
  disabled?: boolean;
  ref?: Ref<OtpInputRef | null>;
}

/** The input of a 6-digit emailed code, with paste and autofill. */
export function CodeField({ label, onFilled, onChange, error, disabled, ref }: CodeFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<OtpInputRef>(null);
  useImperativeHandle<OtpInputRef | null, OtpInputRef | null>(ref, () => inputRef.current);

  return (
    <View className="gap-2">
      <OtpInput
        ref={inputRef}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        disabled={disabled}
        hideStick
        focusColor={colors.primary}
        onTextChange={onChange}
        onFilled={onFilled}
        textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
        textInputProps={{
          'aria-label': label,
          // The library truncates and then rejects a pasted "123 456", so the digits are extracted first.
          maxLength: undefined,
          onChangeText: (text) => inputRef.current?.setValue(text.replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            height: 56,
            backgroundColor: colors.background,
            borderColor: error ? colors.destructive : colors['border-strong'],
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          disabledPinCodeContainerStyle: { opacity: 0.5 },
          pinCodeTextStyle: { color: colors.foreground, fontFamily: FONT_FAMILIES.semibold, fontSize: 24 },
        }}
      />
      <FieldMessage error={error} />
    </View>
  );
}
