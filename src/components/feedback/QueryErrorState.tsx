import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/utils/errors/apiError';
import { getErrorMessage } from '@/utils/errors/errorMessages';

import { StateView } from './StateView';

interface QueryErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  isCompact?: boolean;
}

/** The state of a query that failed and has no cached data to show. */
export function QueryErrorState({ error, onRetry, isCompact }: QueryErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'OFFLINE';

  return (
    <StateView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'caution' : 'critical'}
      title={t(isOffline ? 'errors.load.offlineTitle' : 'errors.load.failedTitle')}
      message={isOffline ? t('errors.load.offlineMessage') : getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
      isCompact={isCompact}
    />
  );
}
