import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radii, sizes, spacing, useStyles, type IconName, type Theme } from '@/theme';

import albuferaImage from '../../../assets/illustrations/albufera.webp';
import fireworksImage from '../../../assets/illustrations/fireworks.webp';
import paellaImage from '../../../assets/illustrations/paella.webp';

interface PostcardIllustrationProps {
  badgeIcon: IconName;
  isCompact?: boolean;
}

/** Three fanned pictures of the city. Decorative. */
export function PostcardIllustration({
  badgeIcon,
  isCompact = false,
}: PostcardIllustrationProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.postcard, styles.leftPostcard]}>
        <Image source={paellaImage} style={styles.image} />
      </View>
      <View style={[styles.postcard, styles.rightPostcard]}>
        <Image source={fireworksImage} style={styles.image} />
      </View>
      <View style={[styles.postcard, styles.centerPostcard]}>
        <Image source={albuferaImage} style={styles.image} />
      </View>
      <View style={styles.badge}>
        <Icon name={badgeIcon} size={18} color="onPrimary" />
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    container: { width: 264, height: 172, alignItems: 'center', justifyContent: 'flex-end' },
    compactContainer: { width: 198, height: 129 },
    postcard: {
      ...shadows.floating,
      position: 'absolute',
      top: '11%',
      width: '39%',
      height: '74%',
      padding: spacing.xs,
      borderRadius: radii.button,
      backgroundColor: colors.surfaceRaised,
    },
    leftPostcard: { left: '3%', transform: [{ rotate: '-10deg' }] },
    rightPostcard: { right: '3%', transform: [{ rotate: '10deg' }] },
    centerPostcard: { top: 0, left: '27%', width: '46%', height: '87%' },
    image: { flex: 1, borderRadius: radii.tile },
    badge: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: spacing.xs,
      borderColor: colors.surfaceRaised,
      backgroundColor: colors.primary,
    },
  });
