import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { SupportRow } from './SupportRow';

const SECTIONS = [
  {
    name: 'privacy',
    topics: [
      { name: 'account', icon: 'person-outline' },
      { name: 'posts', icon: 'chatbubble-outline' },
      { name: 'location', icon: 'navigate-outline' },
      { name: 'statistics', icon: 'eye-off-outline' },
      { name: 'mapbox', icon: 'map-outline' },
      { name: 'phone', icon: 'phone-portrait-outline' },
      { name: 'deletion', icon: 'trash-outline' },
    ],
  },
  {
    name: 'terms',
    topics: [
      { name: 'honesty', icon: 'create-outline' },
      { name: 'respect', icon: 'heart-outline' },
      { name: 'moderation', icon: 'shield-checkmark-outline' },
    ],
  },
  {
    name: 'credits',
    topics: [
      { name: 'cityData', icon: 'business-outline' },
      { name: 'mapData', icon: 'globe-outline' },
    ],
  },
] as const;

interface AboutSectionsProps {
  /** Omits the cards, for a sheet whose background is already the cards' color. */
  isFlat?: boolean;
}

/** The privacy notice, the terms and the credits, shared by About and the sign-in sheet. */
export function AboutSections({ isFlat = false }: AboutSectionsProps): ReactElement {
  const { t } = useTranslation();
  const Container = isFlat ? View : Card;

  return (
    <>
      {SECTIONS.map((section) => (
        <View key={section.name} style={styles.section}>
          <SectionHeader title={t(`about.sections.${section.name}`)} />
          <Container style={[styles.topics, !isFlat && styles.card]}>
            {section.topics.map(({ name, icon }) => (
              <View key={name} style={styles.topic}>
                <IconTile icon={icon} />
                <View style={styles.texts}>
                  <Text variant="bodyStrong">{t(`about.topics.${name}.title`)}</Text>
                  <Text variant="control" weight="medium" color="textSecondary">
                    {t(`about.topics.${name}.body`)}
                  </Text>
                </View>
              </View>
            ))}
          </Container>
        </View>
      ))}
      <Container style={!isFlat && styles.supportCard}>
        <SupportRow />
      </Container>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  topics: { gap: spacing.lg },
  card: { padding: spacing.lg },
  supportCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  topic: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
