import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CITY_CENTER, STREET_ZOOM } from '@/constants/map';
import type { MapStatus, MapViewHandle } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import type { PlanCategory } from '@/store/api/api.generated';
import { radii, spacing, type Theme, useStyles } from '@/theme';
import type { Camera } from '@/utils/geo/camera';
import { isSamePosition, type Position, roundPosition } from '@/utils/geo/position';
import type { Price } from '@/utils/price/formatPriceLabel';

import { PricePin } from './PricePin';

/** About 10 cm. */
const POSITION_DECIMAL_COUNT = 6;

interface PlaceMapProps {
  position: Position | null;
  category: PlanCategory | null;
  price: Price | null;
  /** Makes the map movable under the pin. Called only for moves that the user makes. */
  onPositionChange?: (position: Position) => void;
  style?: StyleProp<ViewStyle>;
}

/** A small map with one plan's pin fixed at its center. */
export function PlaceMap({
  position,
  category,
  price,
  onPositionChange,
  style,
}: PlaceMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const { lat, lon } = position ?? CITY_CENTER;
  const mapRef = useRef<MapViewHandle>(null);
  const mapCenter = useRef({ lat, lon });
  const [status, setStatus] = useState<MapStatus>('loading');
  const hasFailed = status === 'failed' || status === 'unavailable';

  useEffect(() => {
    if (isSamePosition(mapCenter.current, { lat, lon })) return;
    mapCenter.current = { lat, lon };
    // Without an animation, no intermediate camera can be mistaken for a move by the user.
    mapRef.current?.moveCamera({ center: { lat, lon }, zoom: STREET_ZOOM }, 0);
  }, [lat, lon]);

  function handleCameraChange({ center }: Camera): void {
    if (isSamePosition(mapCenter.current, center)) return;
    mapCenter.current = center;
    onPositionChange?.(roundPosition(center, POSITION_DECIMAL_COUNT));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(hasFailed ? 'map.place.unavailable' : 'map.place.label')}
      style={[styles.frame, style]}
    >
      <MapView
        ref={mapRef}
        initialCamera={{ center: { lat, lon }, zoom: STREET_ZOOM }}
        markers={[]}
        isStatic={!onPositionChange}
        onCameraChange={handleCameraChange}
        onStatusChange={setStatus}
      />
      <View style={[styles.pin, !position && styles.unsetPin]}>
        <PricePin category={category} price={price} isSelected />
      </View>
      {(hasFailed || onPositionChange) && (
        <View style={styles.hint}>
          <Text variant="caption" weight="semiBold" maxFontSizeMultiplier={1.3}>
            {t(hasFailed ? 'map.place.unavailable' : 'map.place.adjust')}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    frame: { height: 150, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
    pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
    unsetPin: { opacity: 0.55 },
    // At the top, because the bottom edge holds the map's attribution.
    hint: {
      ...shadows.card,
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
  });
