import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DateSelectionState } from '@/hooks/plan/useDateSelection';
import { maxFontScales, spacing } from '@/theme';

import { DateTile } from './DateTile';

const TILE_WIDTH = 80;
const TIME_RANGE_TILE_WIDTH = 98;
const TILE_GAP = spacing.sm;

export function DateTiles({
  options,
  selectedOccurrence,
  selectOccurrence,
}: DateSelectionState): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const baseWidth = options.some(({ endsAt }) => endsAt) ? TIME_RANGE_TILE_WIDTH : TILE_WIDTH;
  const tileWidth = baseWidth * Math.min(fontScale, maxFontScales.text);
  const itemWidth = tileWidth + TILE_GAP;

  // Scrolls only when the selected tile would be cut off, and keeps the previous tile in view.
  const [initialScrollIndex] = useState(() => {
    const selectedIndex = options.findIndex((option) => option === selectedOccurrence);
    const isVisible = spacing.screen + (selectedIndex + 1) * itemWidth <= windowWidth;
    return isVisible ? 0 : selectedIndex - 1;
  });

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('plan.detail.dates')}
      data={options}
      keyExtractor={(occurrence) => occurrence.id}
      initialScrollIndex={initialScrollIndex}
      getItemLayout={(_options, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <DateTile
            occurrence={item}
            isSelected={item === selectedOccurrence}
            width={tileWidth}
            onSelect={selectOccurrence}
          />
        </View>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.screen, marginBottom: 6 },
  content: { paddingLeft: spacing.screen, paddingRight: spacing.screen - TILE_GAP },
  item: { paddingRight: TILE_GAP },
});
