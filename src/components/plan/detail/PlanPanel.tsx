import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryLabel } from '@/components/plan/CategoryLabel';
import { RatingLabel } from '@/components/plan/RatingLabel';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/i18n/language';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';

interface PlanPanelProps {
  plan: PlanSummaryDto;
  children: ReactNode;
}

/** The rounded surface that overlaps the photos. Its headline needs only a card's data. */
export function PlanPanel({ plan, children }: PlanPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const languageName = LANGUAGE_NAMES[plan.language];

  return (
    <View style={styles.panel}>
      <View style={styles.tags}>
        <CategoryLabel category={plan.category} />
        <View
          accessible
          aria-label={t('plan.detail.writtenIn', { language: languageName })}
          style={styles.languageTag}
        >
          <Badge label={languageName} icon="language" />
        </View>
        <RatingLabel ratingAverage={plan.ratingAverage} reviewCount={plan.reviewCount} />
      </View>
      <Text role="heading" variant="title" language={plan.language}>
        {plan.title}
      </Text>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      flexGrow: 1,
      gap: spacing.md,
      marginTop: -radii.sheet,
      paddingTop: 20,
      paddingBottom: spacing.xl,
      paddingHorizontal: spacing.screen,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    languageTag: { marginRight: 'auto' },
  });
