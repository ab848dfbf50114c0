import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PostcardIllustration } from '@/components/account/PostcardIllustration';
import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { StateView } from '@/components/feedback/StateView';
import type { ApplicationStage } from '@/hooks/application/useApplicationStage';
import type { ApplicationDto } from '@/store/api/api.generated';

import { ApplicationSummary } from './ApplicationSummary';

const STAGE_APPEARANCES = {
  pending: { icon: 'hourglass-outline', tone: 'caution' },
  rejected: { icon: 'chatbubble-ellipses-outline' },
  approved: { illustration: <PostcardIllustration badgeIcon="checkmark" /> },
  revoked: { icon: 'lock-closed-outline' },
  reviewer: { icon: 'shield-checkmark-outline' },
} as const;

interface ApplicationStatusProps {
  stage: Exclude<ApplicationStage, 'form'>;
  application: ApplicationDto | undefined;
}

export function ApplicationStatus({ stage, application }: ApplicationStatusProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <OfflineBanner />
      <StateView
        {...STAGE_APPEARANCES[stage]}
        title={t(`application.${stage}.title`)}
        message={t(`application.${stage}.message`)}
        style={application && styles.aboveSummary}
      />
      {application?.reason ? (
        <Banner
          tone="critical"
          icon="mail-open-outline"
          title={t('application.rejected.reason')}
          message={application.reason}
        />
      ) : null}
      {application && <ApplicationSummary application={application} />}
    </>
  );
}

const styles = StyleSheet.create({
  aboveSummary: { flexGrow: 0 },
});
