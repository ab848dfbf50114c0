import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplayNameSheet } from '@/components/account/DisplayNameSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import type { UserDto } from '@/store/api/api.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';

const AVATAR_SIZE = 56;

interface AccountCardProps {
  user: UserDto;
}

export function AccountCard({ user: { displayName, email } }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrowWindow = useIsNarrowWindow();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <Card onPress={() => setIsEditingName(true)} style={styles.card}>
        {displayName ? (
          <Avatar name={displayName} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.anonymousAvatar}>
            <Icon name="person" size={24} color="primary" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="heading">{displayName ?? t('profile.addName')}</Text>
          <Text
            variant={isNarrowWindow ? 'caption' : 'label'}
            weight="medium"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
      <DisplayNameSheet isOpen={isEditingName} onClose={() => setIsEditingName(false)} />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    anonymousAvatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryTint,
    },
    texts: { flex: 1 },
  });
