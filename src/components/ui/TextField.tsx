import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';

import { fontFamilies, sizes, spacing, typography } from '@/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

/** A single-line field shows its counter from this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldHandle {
  focus: () => void;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'ref'> {
  value: string;
  /** Shows a counter. Text past the limit is kept, so that a paste loses nothing. */
  characterLimit?: number;
  /** Grows to show a long value on several lines. Line breaks in the input become spaces. */
  isWrapping?: boolean;
  /** A unit after the text, such as "€". */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  isWrapping,
  suffix,
  trailing,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;
  const characterCount = [...value].length;
  const isCounterVisible =
    characterLimit !== undefined &&
    (multiline || characterCount >= characterLimit * COUNTER_THRESHOLD);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const wrappingProps: TextInputProps = {
    multiline: true,
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
    onChangeText: (text) => inputProps.onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused} style={style}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
        <View style={styles.row}>
          <Text aria-hidden variant="caption" color="textSecondary" style={styles.fill}>
            {label}
          </Text>
          {isCounterVisible && (
            <Text
              variant="caption"
              color={characterCount > characterLimit ? 'critical' : 'textSecondary'}
            >
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
        <View style={styles.row}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            // iOS moves the caret above the keyboard only in an input that grows instead of scrolling.
            scrollEnabled={multiline || isWrapping ? false : undefined}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              multiline ? styles.multilineInput : value !== '' && styles.filledInput,
            ]}
            {...inputProps}
            {...(isWrapping && wrappingProps)}
          />
          {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        </View>
      </Pressable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldFrame>
  );
}

const { lineHeight } = typography.body;

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: 14, paddingVertical: 7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  input: { flex: 1, minHeight: lineHeight },
  filledInput: { fontFamily: fontFamilies.semiBold },
  multilineInput: {
    minHeight: 4 * lineHeight,
    lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'center', marginRight: spacing.xs },
});
