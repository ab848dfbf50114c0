import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, type Theme, useStyles } from '@/theme';

export function UserPositionDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="img" aria-label={t('map.userPosition')} style={styles.frame}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 44,
      height: 44,
    },
    halo: {
      ...StyleSheet.absoluteFill,
      borderRadius: radii.pill,
      backgroundColor: colors.userPosition,
      opacity: 0.2,
    },
    dot: {
      ...shadows.floating,
      width: 20,
      height: 20,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.onPhotoOverlay,
      backgroundColor: colors.userPosition,
    },
  });
