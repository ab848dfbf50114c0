import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { CATEGORY_ICONS } from '@/constants/categories';
import type { PlanCategory } from '@/store/api/api.generated';
import { radii, useStyles, useTheme, type Theme } from '@/theme';

interface CategoryCoverProps {
  category: PlanCategory;
  width: number;
  height: number;
}

const TILES_PER_SIDE = 6;
const DISC_RATIO = 0.44;
const MAX_DISC_SIZE = 104;

// One petal per unit square, on alternating diagonals, as on Valencian ceramic tiles.
const TILE_PATTERN_PATH = Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index) => {
  const column = index % TILES_PER_SIDE;
  const row = Math.floor(index / TILES_PER_SIDE);
  return (column + row) % 2 === 0
    ? `M${column} ${row}a1 1 0 0 1 1 1a1 1 0 0 1 -1 -1z`
    : `M${column} ${row + 1}a1 1 0 0 1 1 -1a1 1 0 0 1 -1 1z`;
}).join('');

/** The cover of a plan without photos. */
export function CategoryCover({ category, width, height }: CategoryCoverProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, categoryColors } = useTheme();
  const color = categoryColors[category];
  const discSize = Math.min(Math.min(width, height) * DISC_RATIO, MAX_DISC_SIZE);

  return (
    <View style={[styles.cover, { backgroundColor: color }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${TILES_PER_SIDE} ${TILES_PER_SIDE}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={TILE_PATTERN_PATH} fill={colors.onPrimary} fillOpacity={0.13} />
      </Svg>
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        <Icon name={CATEGORY_ICONS[category]} size={Math.round(discSize / 2)} tintColor={color} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
