import * as Linking from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import type { ExportFailure } from '@/hooks/calendar/useCalendarExport';

interface ExportFailureNoticeProps {
  failure: ExportFailure;
  /** A main action that does without the device calendar. */
  alternative?: ReactNode;
  isRetrying: boolean;
  onRetry: () => void;
  onOpenSettings: () => void;
}

export function ExportFailureNotice({
  failure,
  alternative,
  isRetrying,
  onRetry,
  onOpenSettings,
}: ExportFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const variant = alternative ? 'secondary' : 'primary';

  function openSettings(): void {
    onOpenSettings();
    void Linking.openSettings();
  }

  return (
    <>
      <Banner
        icon="alert-circle-outline"
        tone="caution"
        message={t(`calendar.add.failures.${failure}`)}
      />
      {alternative}
      {failure === 'blocked' ? (
        <Button label={t('calendar.add.openSettings')} variant={variant} onPress={openSettings} />
      ) : (
        <Button
          label={t('common.retry')}
          variant={variant}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      )}
    </>
  );
}
