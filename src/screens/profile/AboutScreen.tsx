import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AboutSections } from '@/components/about/AboutSections';
import { Badge } from '@/components/ui/Badge';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

const BADGE_NAMES = ['free', 'noAds', 'noTracking'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().config;

  return (
    <Screen isScrollable header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.introduction}>
        <Logo size={64} />
        <Text variant="display">Eixim</Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          {t('about.tagline')}
        </Text>
        <View style={styles.badges}>
          {BADGE_NAMES.map((name) => (
            <Badge key={name} tone="positive" icon="checkmark" label={t(`about.badges.${name}`)} />
          ))}
        </View>
      </View>
      <AboutSections />
      <Text variant="caption" color="textSecondary" align="center" selectable>
        {t('about.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  tagline: { maxWidth: 260 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
