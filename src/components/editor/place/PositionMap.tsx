import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PlaceMap } from '@/components/map/PlaceMap';
import type { PlanForm } from '@/utils/editor/planForm';
import { toDraftPrice } from '@/utils/editor/priceRules';
import type { Position } from '@/utils/geo/position';

interface PositionMapProps {
  position: Position | null;
  onPositionChange: (position: Position) => void;
}

/** A movable map whose pin shows the category and the price as they are entered. */
export function PositionMap(mapProps: PositionMapProps): ReactElement {
  const { control } = useFormContext<PlanForm>();
  const [category, priceType, minText, maxText] = useWatch({
    control,
    name: ['category', 'priceType', 'priceMin', 'priceMax'],
  });
  const { priceMin, priceMax } = toDraftPrice({ priceType, priceMin: minText, priceMax: maxText });

  return (
    <PlaceMap
      {...mapProps}
      category={category}
      price={priceMin === null ? null : { priceMin, priceMax: Math.max(priceMin, priceMax ?? 0) }}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 170 },
});
