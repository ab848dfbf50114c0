import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/creator/FollowButton';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PlanCreatorDto, PlanDetailDto } from '@/store/api/api.generated';
import { radii, sizes, spacing, useStyles, type Theme } from '@/theme';

interface RecommendationCardProps {
  plan: PlanDetailDto;
  creator: PlanCreatorDto;
  isPreview: boolean;
}

export function RecommendationCard({
  plan,
  creator,
  isPreview,
}: RecommendationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  const signature = (
    <>
      <Avatar name={creator.displayName} size={38} />
      <View style={styles.signatureTexts}>
        <Text variant="control" numberOfLines={2}>
          {creator.displayName}
        </Text>
        {!isPreview && (
          <Text variant="caption" color="textSecondary">
            {t('plan.detail.followerCount', { count: plan.creatorFollowerCount })}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.card}>
      <Text variant="button" weight="semiBold" language={plan.language} style={styles.quote}>
        “{plan.recommendation}”
      </Text>
      {isPreview ? (
        <View style={styles.row}>{signature}</View>
      ) : (
        <View style={styles.row}>
          <Touchable
            role="link"
            onPress={() => navigation.navigate('Creator', { creatorId: creator.id })}
            style={[styles.row, styles.creatorLink]}
          >
            {signature}
          </Touchable>
          <FollowButton creator={creator} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: 14,
      paddingBottom: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.primaryTint,
    },
    quote: { lineHeight: 22 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    creatorLink: { flex: 1, minHeight: sizes.touchTarget },
    signatureTexts: { flex: 1 },
  });
