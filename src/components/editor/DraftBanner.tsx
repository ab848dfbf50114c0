import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import type { EditorSource } from '@/hooks/editor/useLocalDraft';
import { useConfirmDiscard } from '@/hooks/forms/useConfirmDiscard';
import type { MyPlanDto } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectLocalDrafts } from '@/store/slices/draftsSlice';
import { selectIsOnline } from '@/store/slices/networkSlice';
import { isUpdatedSince } from '@/utils/editor/planValues';

interface DraftBannerProps {
  source: EditorSource;
  onReset: (plan: MyPlanDto) => void;
}

/** Shows the most important fact about the changes that exist only on this phone, if any. */
export function DraftBanner({ source, onReset }: DraftBannerProps): ReactElement | null {
  const { serverPlan, localDraft } = source;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isOnline = useAppSelector(selectIsOnline);
  const latestDraft = useAppSelector(selectLocalDrafts).at(0);
  const [initialDraft] = useState(localDraft);

  if (serverPlan && localDraft) {
    const discardChanges = (): void => void confirmDiscard(() => onReset(serverPlan));
    if (isUpdatedSince(serverPlan, localDraft.baseUpdatedAt)) {
      return (
        <Banner
          icon="git-compare-outline"
          tone="caution"
          message={t('editor.notices.stale')}
          action={{ label: t('editor.notices.loadLatest'), onPress: discardChanges }}
        />
      );
    }
    if (initialDraft?.baseUpdatedAt === localDraft.baseUpdatedAt) {
      return (
        <Banner
          icon="phone-portrait-outline"
          tone="primary"
          message={t('editor.notices.restored')}
          action={{ label: t('editor.notices.discard'), onPress: discardChanges }}
        />
      );
    }
  }

  if (source.isBlank && !localDraft && latestDraft) {
    return (
      <Banner
        icon="document-text-outline"
        tone="primary"
        title={t('editor.notices.resumeTitle')}
        message={latestDraft.values.title.trim() || t('editor.notices.untitled')}
        action={{
          label: t('editor.notices.resume'),
          onPress: () => navigation.navigate('Editor', { planId: latestDraft.planId }),
        }}
      />
    );
  }

  return isOnline ? null : (
    <Banner icon="cloud-offline-outline" tone="caution" message={t('editor.notices.offline')} />
  );
}
