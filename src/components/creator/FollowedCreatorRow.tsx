import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import type { CreatorDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { CreatorCounts } from './CreatorCounts';
import { FollowButton } from './FollowButton';

export function FollowedCreatorRow({ creator }: { creator: CreatorDto }): ReactElement {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <ActionRow action={<FollowButton creator={creator} />}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Creator', { creatorId: creator.id })}
        style={styles.link}
      >
        <Avatar name={creator.displayName} size={48} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {creator.displayName}
          </Text>
          <CreatorCounts creator={creator} hasFollowerCount={!isNarrowWindow} />
        </View>
      </Touchable>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
