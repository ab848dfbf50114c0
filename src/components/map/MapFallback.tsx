import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { spacing } from '@/theme';

interface MapFallbackProps {
  status: 'failed' | 'unavailable';
  onRetry: () => void;
  children: ReactNode;
}

/** Explains why there is no map, above the list that replaces it. */
export function MapFallback({ status, onRetry, children }: MapFallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.fallback}>
      <Banner
        icon="map-outline"
        message={t(`map.notices.${status}`)}
        action={status === 'failed' ? { label: t('common.retry'), onPress: onRetry } : undefined}
        style={styles.banner}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  banner: { marginHorizontal: spacing.screen },
});
