import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/time/useNow';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { useLanguage } from '@/i18n/useLanguage';
import type { OccurrenceInputDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { hasEnded, toOccurrenceDetail } from '@/utils/editor/draftOccurrences';
import { formatOccurrenceDays, formatOccurrenceTimes } from '@/utils/plans/formatOccurrenceSpan';

interface OccurrenceRowProps {
  occurrence: OccurrenceInputDto;
  onEdit: () => void;
  onRemove: () => void;
}

export function OccurrenceRow({ occurrence, onEdit, onRemove }: OccurrenceRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const isNarrowWindow = useIsNarrowWindow();
  const detail = toOccurrenceDetail(occurrence);
  const daysLabel = formatOccurrenceDays(detail, now, language);
  const timesLabel = formatOccurrenceTimes(detail, language);
  const isEnded = hasEnded(occurrence, now);

  return (
    <View style={styles.row}>
      <ListRow
        icon={isNarrowWindow ? undefined : 'calendar-clear-outline'}
        tone={isEnded ? 'neutral' : 'primary'}
        title={daysLabel}
        subtitle={isEnded ? `${t('plan.schedule.ended')} · ${timesLabel}` : timesLabel}
        trailing={<Icon name="create-outline" color="textSecondary" />}
        onPress={onEdit}
        style={styles.content}
      />
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textSecondary"
        aria-label={t('common.removeItem', { label: `${daysLabel}, ${timesLabel}` })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  content: { flex: 1, paddingRight: spacing.sm },
});
