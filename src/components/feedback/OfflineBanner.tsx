import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { refetchActiveQueries } from '@/store/api/baseApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectIsOnline,
  selectIsServerReachable,
  selectLastResponseAt,
} from '@/store/slices/networkSlice';
import { formatInlineDateTime } from '@/utils/dates/formatDates';

import { Banner } from './Banner';

interface OfflineBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Says that the content is from the cache. Renders nothing while the API is reachable. */
export function OfflineBanner({ style }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const lastResponseAt = useAppSelector(selectLastResponseAt);

  if (isOnline && isServerReachable) return null;

  const sentences = [t(isOnline ? 'errors.banner.unreachable' : 'errors.banner.offline')];
  if (lastResponseAt !== null) {
    const time = formatInlineDateTime(lastResponseAt, now, language);
    sentences.push(t('errors.banner.lastUpdated', { time }));
  }
  const retryAction = { label: t('common.retry'), onPress: () => dispatch(refetchActiveQueries()) };

  return (
    <View style={style}>
      <Banner
        tone="caution"
        icon="cloud-offline-outline"
        message={sentences.join(' ')}
        action={isOnline ? retryAction : undefined}
      />
    </View>
  );
}
