import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITS } from '@/constants/contract.generated';
import { radii, spacing, useStyles, type Theme } from '@/theme';

const ICON_SIZE = 40;

interface AddPhotosButtonProps {
  /** Makes the button a grid tile. Otherwise it fills the row and explains itself. */
  tileSize?: number;
  /** The button shows a spinner until this resolves, because converting photos takes seconds. */
  onPress: () => Promise<void>;
}

export function AddPhotosButton({ tileSize, onPress }: AddPhotosButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isPicking, startPicking] = useTransition();

  return (
    <Touchable
      aria-label={t('editor.photos.add')}
      aria-busy={isPicking}
      disabled={isPicking}
      onPress={() => startPicking(onPress)}
      style={[styles.button, tileSize ? { width: tileSize, minHeight: tileSize } : styles.fullRow]}
    >
      <View style={styles.icon}>
        {isPicking ? <Spinner /> : <IconTile icon={tileSize ? 'add' : 'images'} size={ICON_SIZE} />}
      </View>
      <Text variant={tileSize ? 'caption' : 'bodyStrong'} weight="bold" align="center">
        {t('editor.photos.add')}
      </Text>
      {!tileSize && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('editor.photos.emptyHint', { limit: LIMITS.photosPerPlan })}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    fullRow: {
      flex: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.lg,
      borderRadius: radii.card,
    },
    icon: { height: ICON_SIZE, justifyContent: 'center', marginBottom: 6 },
  });
