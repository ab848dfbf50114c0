import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { LIMITS } from '@/constants/contract.generated';
import { radii, sizes, spacing, useStyles, type Theme } from '@/theme';

const DIGIT_INDEXES = Array.from({ length: LIMITS.signInCodeLength }, (_, index) => index);

interface CodeInputProps {
  code: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Digit boxes under one invisible input, which receives typing, paste and autofill. */
export function CodeInput({
  code,
  errorMessage,
  onChangeText,
  onSubmit,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === code.length && styles.activeBox,
                errorMessage !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('account.code.label')}
          accessibilityHint={errorMessage}
          value={code}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      minHeight: sizes.field,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.controlBorder,
    },
    activeBox: { borderWidth: 2, borderColor: colors.primary },
    invalidBox: { borderColor: colors.critical },
    // iOS sends no touches to a view whose opacity is below 0.01. With a tiny font, every tap
    // puts the caret after the last digit.
    input: { opacity: 0.02, fontSize: 1, color: colors.transparent },
  });
