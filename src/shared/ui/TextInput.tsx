import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { IsInSheetContext } from './Sheet';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

const BASE_STYLE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  fontFamily: FONT_FAMILIES.regular,
  // The enclosing field draws the focus border.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

/** An unframed input. A sheet moves above the keyboard only for the sheet library's own input. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput) as ComponentType<TextInputProps>;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.caption}
      cursorColor={colors.link}
      style={[BASE_STYLE, { color: colors.foreground }, style]}
      {...props}
    />
  );
}
