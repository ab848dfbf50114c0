import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CATEGORY_ICONS } from '@/constants/categories';
import { useLabelOptions } from '@/hooks/map/useLabelOptions';
import type { PlanCategory } from '@/store/api/api.generated';
import { radii, type Theme, useStyles, useTheme } from '@/theme';
import { measurePin, PIN_METRICS } from '@/utils/clustering/markerSize';
import { formatPriceLabel, type Price } from '@/utils/price/formatPriceLabel';

import { getMarkerShadow } from './markerShadow';
import { MarkerText } from './MarkerText';

interface PricePinProps {
  /** A draft can lack its category and its price. */
  category: PlanCategory | null;
  price: Price | null;
  isSelected: boolean;
  isSaved?: boolean;
}

/** A category icon and a price label. The tip of its tail is the bottom center of its frame. */
export function PricePin({ category, price, isSelected, isSaved }: PricePinProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, categoryColors } = useTheme();
  const { language, fontScale } = useLabelOptions();
  const priceLabel = price ? formatPriceLabel(price, language) : '';
  const fill = { backgroundColor: isSelected ? colors.inverse : colors.surface };
  const discFill = { backgroundColor: category ? categoryColors[category] : colors.primary };

  return (
    <View style={[styles.frame, measurePin(priceLabel, fontScale)]}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <View style={[styles.tail, styles.shadow]} />
        <View style={[styles.pill, styles.shadow, fill, !price && styles.iconOnlyPill]}>
          <View style={[styles.disc, discFill]}>
            <Icon
              name={category ? CATEGORY_ICONS[category] : 'location'}
              size={13}
              color="onPrimary"
            />
          </View>
          {price && (
            <MarkerText
              fontSize={PIN_METRICS.fontSize * fontScale}
              weight="bold"
              color={isSelected ? 'onInverse' : 'text'}
            >
              {priceLabel}
            </MarkerText>
          )}
          {isSaved && (
            <Icon
              name="bookmark"
              size={PIN_METRICS.savedIconSize}
              color={isSelected ? 'primaryOnInverse' : 'primary'}
            />
          )}
        </View>
        <View style={[styles.tail, fill]} />
      </View>
    </View>
  );
}

const TAIL_SIDE = 7;

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'flex-end' },
    pin: { alignItems: 'center', paddingBottom: PIN_METRICS.tailHeight },
    selectedPin: { transformOrigin: 'bottom', transform: [{ scale: PIN_METRICS.selectedScale }] },
    shadow: getMarkerShadow(theme),
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: PIN_METRICS.gap,
      height: PIN_METRICS.height,
      paddingLeft: PIN_METRICS.paddingStart,
      paddingRight: PIN_METRICS.paddingEnd,
      borderRadius: radii.pill,
    },
    iconOnlyPill: { paddingRight: PIN_METRICS.paddingStart },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      width: PIN_METRICS.discSize,
      height: PIN_METRICS.discSize,
      borderRadius: radii.pill,
    },
    // A rotated square, drawn twice: its shadow behind the pill and its fill in front.
    tail: {
      position: 'absolute',
      bottom: (TAIL_SIDE * (Math.SQRT2 - 1)) / 2,
      width: TAIL_SIDE,
      height: TAIL_SIDE,
      borderBottomRightRadius: 2,
      transform: [{ rotate: '45deg' }],
    },
  });
