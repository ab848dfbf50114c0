import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApplicationStatus } from '@/components/application/ApplicationStatus';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { SignInInvitation } from '@/components/feedback/SignInInvitation';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { LabeledAction } from '@/components/ui/TextButton';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import {
  type ApplicationStage,
  useApplicationStage,
} from '@/hooks/application/useApplicationStage';
import type { RootScreenProps } from '@/navigators/routeTypes';
import { radii, sizes, spacing } from '@/theme';

import { ApplicationEditor } from './ApplicationEditor';

export function ApplicationScreen({ navigation }: RootScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { stage, application, error, refetch, reopenForm } = useApplicationStage(user?.role);
  if (user && stage === 'form') {
    return <ApplicationEditor initialValues={application ?? { name: user.displayName ?? '' }} />;
  }

  const applyAgainAction = { label: t('application.applyAgain'), onPress: reopenForm };
  const actionsByStage: Partial<Record<ApplicationStage, LabeledAction>> = {
    approved: {
      label: t('application.approved.action'),
      onPress: () => navigation.replace('Editor'),
    },
    rejected: applyAgainAction,
    revoked: applyAgainAction,
    reviewer: { label: t('moderation.title'), onPress: () => navigation.replace('ReviewQueue') },
  };
  const action = stage && actionsByStage[stage];

  function renderContent(): ReactElement {
    if (!user) return <SignInInvitation reason="apply" />;
    if (stage && stage !== 'form')
      return <ApplicationStatus stage={stage} application={application} />;
    if (error) return <QueryErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup style={styles.skeletons}>
        <Skeleton height={3 * sizes.field} radius={radii.card} />
        <Skeleton height={sizes.field} radius={radii.input} />
        <Skeleton height={sizes.field} radius={radii.input} />
        <Skeleton height={2 * sizes.field} radius={radii.input} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('application.title')} />}
      footer={action && <Button {...action} style={styles.actionButton} />}
      onRefresh={application && refetch}
      isScrollable
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
  actionButton: { flex: 1 },
});
