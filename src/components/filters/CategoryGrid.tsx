import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_ICONS, PLAN_CATEGORIES } from '@/constants/categories';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import type { PlanCategory } from '@/store/api/api.generated';
import { maxFontScales, radii, spacing, type Theme, useStyles, useTheme } from '@/theme';

/** Fits the longest category name at a font scale of 1. */
const MIN_TILE_WIDTH = 88;

interface CategoryGridProps {
  /** The role of each tile: `checkbox` for a multiple choice, `radio` for a single one. */
  role: 'checkbox' | 'radio';
  selectedCategories: PlanCategory[];
  onPress: (category: PlanCategory) => void;
}

export function CategoryGrid({
  role,
  selectedCategories,
  onPress,
}: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const styles = useStyles(createStyles);
  const labelVariant = useIsNarrowWindow() ? 'caption' : 'label';
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, maxFontScales.text);

  return (
    <View style={styles.grid}>
      {PLAN_CATEGORIES.map((category) => {
        const isSelected = selectedCategories.includes(category);
        return (
          <Touchable
            key={category}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(category)}
            style={[styles.tile, { minWidth }, isSelected && styles.selectedTile]}
          >
            <Icon name={CATEGORY_ICONS[category]} size={22} tintColor={categoryColors[category]} />
            <Text variant={labelVariant} weight="semiBold" align="center">
              {t(`plan.categories.${category}`)}
            </Text>
            {isSelected && (
              <Icon name="checkmark-circle" size={16} color="primary" style={styles.checkmark} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: '30%',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    checkmark: { position: 'absolute', top: 5, right: 5 },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
