import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { RemovableChip } from '@/components/ui/RemovableChip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useToday } from '@/hooks/time/useNow';
import { sizes, spacing } from '@/theme';
import type { PlanFilters } from '@/utils/filters/planFilters';

interface DateRangeFilterProps {
  filters: PlanFilters;
  onChange: (changes: Partial<PlanFilters>) => void;
}

export function DateRangeFilter({ filters, onChange }: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { datePreset, startDate, endDate } = filters;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('filters.dates')}
        style={styles.header}
        trailing={
          datePreset && (
            <RemovableChip
              label={t(`filters.datePresets.${datePreset}`)}
              onRemove={() => onChange({ datePreset: null })}
            />
          )
        }
      />
      <View style={styles.fields}>
        <DateField
          mode="date"
          label={t('filters.startDate')}
          placeholder={t('filters.addDate')}
          value={startDate}
          minDay={today}
          onChange={(day) => onChange({ startDate: day })}
          onClear={() => onChange({ startDate: null })}
          style={styles.field}
        />
        <DateField
          mode="date"
          label={t('filters.endDate')}
          placeholder={t('filters.addDate')}
          value={endDate}
          minDay={startDate ?? today}
          onChange={(day) => onChange({ endDate: day })}
          onClear={() => onChange({ endDate: null })}
          style={styles.field}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs, marginVertical: -spacing.xs },
  // As high as the preset's chip, so that removing the chip moves nothing.
  header: { minHeight: sizes.touchTarget },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
