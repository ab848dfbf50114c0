import { type ReactElement, type Ref, use } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { maxFontScales, typography, useTheme } from '@/theme';

import { IsInsideSheetContext } from './SheetModal';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed, themed input. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScales.text}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input. The frame shows the focus.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
