import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CreatorDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { CreatorCounts } from './CreatorCounts';
import { FollowButton } from './FollowButton';
import { SocialLinkButton } from './SocialLinkButton';

interface CreatorProfileProps {
  creator: CreatorDto;
  isOwnPage: boolean;
}

export function CreatorProfile({ creator, isOwnPage }: CreatorProfileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <Avatar name={creator.displayName} size={68} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {creator.displayName}
          </Text>
          <CreatorCounts creator={creator} />
        </View>
      </View>
      {creator.bio !== '' && <Text selectable>{creator.bio}</Text>}
      {creator.areaFocus !== '' && (
        <View style={styles.areaFocus}>
          <Icon name="location-outline" size={16} color="textSecondary" />
          <Text variant="label" weight="medium" color="textSecondary" style={styles.texts}>
            {creator.areaFocus}
          </Text>
        </View>
      )}
      {(isOwnPage || creator.socialLinks.length > 0) && (
        <View style={styles.buttons}>
          {creator.socialLinks.map((link) => (
            <SocialLinkButton key={link} link={link} />
          ))}
          {isOwnPage && (
            <View style={styles.buttons}>
              <Button
                size="small"
                variant="secondary"
                icon="documents-outline"
                label={t('creator.manage')}
                onPress={() => navigation.navigate('ManagePlans')}
              />
              <Button
                size="small"
                variant="inverse"
                icon="add"
                label={t('creator.new')}
                aria-label={t('creator.newPlan')}
                onPress={() => navigation.navigate('Editor')}
              />
            </View>
          )}
        </View>
      )}
      <FollowButton creator={creator} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.sm },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1 },
  areaFocus: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
