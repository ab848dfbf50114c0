import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconName, spacing } from '@/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PressableFieldProps extends FieldProps {
  valueLabel: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
}

/** A form field whose value is chosen in a picker or a sheet. */
export function PressableField({
  label,
  valueLabel,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PressableFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasValue = valueLabel !== null;
  const isClearable = hasValue && onClear !== undefined;
  const displayedValue = valueLabel ?? placeholder ?? t('common.choose');

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}, ${displayedValue}`}
        onPress={onPress}
        style={[styles.content, isClearable && styles.clearableContent]}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text
            weight={hasValue ? 'semiBold' : 'medium'}
            color={hasValue ? 'text' : 'textSecondary'}
          >
            {displayedValue}
          </Text>
        </View>
        {icon && !isClearable && <Icon name={icon} size={18} color="textSecondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textSecondary"
          aria-label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  clearableContent: { paddingRight: 0, marginRight: -spacing.sm },
  texts: { flex: 1 },
});
