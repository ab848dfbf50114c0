import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';

import { useLanguage } from '@/i18n/useLanguage';
import { showToast } from '@/services/toast';
import type { OccurrenceDto, PlanDetailDto } from '@/store/api/api.generated';
import type { Position } from '@/utils/geo/position';
import { buildDirectionsUrl } from '@/utils/links/mapsLinks';
import { formatShareMessage } from '@/utils/plans/formatShareMessage';

interface PlanLinks {
  openDirections: (position: Position) => void;
  openWebsite: (url: string) => void;
  sharePlan: (plan: PlanDetailDto, occurrence: OccurrenceDto | null) => void;
}

/** The actions that leave the app. Each shows a toast if the system refuses it. */
export function usePlanLinks(): PlanLinks {
  const { t } = useTranslation();
  const language = useLanguage();

  function showLinkError(): void {
    showToast({ message: t('plan.detail.linkFailed'), tone: 'error' });
  }

  return {
    openDirections(position) {
      Linking.openURL(buildDirectionsUrl(position, Platform.OS)).catch(showLinkError);
    },
    openWebsite(url) {
      WebBrowser.openBrowserAsync(url).catch(showLinkError);
    },
    sharePlan(plan, occurrence) {
      const message = formatShareMessage(plan, occurrence, new Date(), language);
      Share.share({ title: plan.title, message }, { subject: plan.title }).catch(() =>
        showToast({ message: t('plan.detail.shareFailed'), tone: 'error' }),
      );
    },
  };
}
