import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/i18n/useLanguage';
import { radii, sizes, spacing, useStyles, type Theme } from '@/theme';
import { formatWeekday } from '@/utils/dates/formatDates';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';

interface WeekdayPickerProps {
  /** Always part of `weekdays`, so it has no checkbox. */
  sourceWeekday: number;
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Selects the weekdays that receive a copy of the hours of `sourceWeekday`. */
export function WeekdayPicker({
  sourceWeekday,
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const language = useLanguage();

  function renderCheckbox(weekday: number): ReactElement {
    const isChecked = weekdays.includes(weekday);
    const otherWeekdays = weekdays.filter((otherWeekday) => otherWeekday !== weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isChecked}
        aria-label={formatWeekday(weekday, 'weekday', language)}
        onPress={() => onChange(isChecked ? otherWeekdays : [...weekdays, weekday])}
        style={[styles.checkbox, isChecked && styles.checked]}
      >
        <Text variant="label" color={isChecked ? 'onInverse' : 'text'}>
          {formatWeekday(weekday, 'shortWeekday', language)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('editor.hours.copy')}
        trailing={
          <TextButton
            label={t('editor.hours.selectAll')}
            onPress={() => onChange(WEEKDAYS_FROM_MONDAY)}
          />
        }
      />
      <View style={styles.checkboxes}>
        {WEEKDAYS_FROM_MONDAY.filter((weekday) => weekday !== sourceWeekday).map(renderCheckbox)}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    checkboxes: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
      marginBottom: spacing.sm,
    },
    checkbox: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
    },
    checked: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  });
