import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UpcomingButton } from '@/components/collections/UpcomingButton';
import { QuickFilterChips } from '@/components/filters/QuickFilterChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/time/useNow';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { useLanguage } from '@/i18n/useLanguage';
import { maxFontScales, spacing } from '@/theme';
import { formatDay } from '@/utils/dates/formatDates';

import { HomeSearchBar } from './HomeSearchBar';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Logo size={38} />
        <View style={styles.titles}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.title}>
            {formatDay(today, 'long', language)}
          </Text>
          <Text
            role="heading"
            variant={isNarrowWindow ? 'subtitle' : 'title'}
            numberOfLines={1}
            // The title already fills its line, so a font scale would only add height to the header.
            allowFontScaling={false}
            adjustsFontSizeToFit
          >
            {t('home.title')}
          </Text>
        </View>
        <UpcomingButton />
      </View>
      <HomeSearchBar />
      <ChipRow>
        <QuickFilterChips />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 5 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  titles: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
});
