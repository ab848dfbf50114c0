import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/feedback/StateView';
import { useAppliedFilters } from '@/hooks/filters/useAppliedFilters';
import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { getEmptyReason } from '@/utils/filters/getEmptyReason';

interface NoResultsStateProps {
  /** The action when there is no filter to clear. */
  onRefresh: () => unknown;
  isCompact?: boolean;
}

/** Explains why no plan matches the applied filters, and offers to clear them. */
export function NoResultsState({ onRefresh, isCompact }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const { clearFilters } = useAppliedFilters();
  const reason = getEmptyReason(usePlanFilters());
  const clearLabel = t(reason === 'search' ? 'common.clearSearch' : 'filters.clear');
  const action =
    reason === 'noPlans'
      ? { label: t('home.refresh'), onPress: onRefresh }
      : { label: clearLabel, onPress: clearFilters };

  return (
    <StateView
      icon="telescope-outline"
      title={t(`home.empty.${reason}.title`)}
      message={t(`home.empty.${reason}.message`)}
      action={action}
      isCompact={isCompact}
    />
  );
}
