import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSheet } from '@/components/ui/ListSheet';
import { CITY_CORE_BOUNDS, NEIGHBOURHOOD_ZOOM } from '@/constants/map';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { usePinGroups } from '@/hooks/map/usePinGroups';
import { usePinSelection } from '@/hooks/map/usePinSelection';
import type { MapStatus, MapViewHandle } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import type { PlanPinDto } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectUserPosition } from '@/store/slices/locationSlice';
import { type Theme, useStyles } from '@/theme';
import type { PinGroup } from '@/utils/clustering/pinGroup';
import { type Bounds, getBounds } from '@/utils/geo/bounds';
import { fitCamera, getVisibleBounds } from '@/utils/geo/camera';
import type { Position } from '@/utils/geo/position';

import { createMarkers } from './createMarkers';
import { MAP_CONTROLS_HEIGHT, MapControls } from './MapControls';
import { MapFallback } from './MapFallback';

interface PlanMapProps<Pin extends PlanPinDto> {
  pins: readonly Pin[];
  /** Draws the selected plan's preview, and the rows of plans that share a position. */
  renderPlan: (pin: Pin) => ReactElement;
  /** The list that replaces a map without tiles. */
  fallback: ReactNode;
  /** The camera fits these whenever their identity changes. The default is the first pins' bounds. */
  focusBounds?: Bounds;
  /** Floats over the top of the map, and covers `topInset` points of it. */
  header?: ReactNode;
  topInset?: number;
  /** The bottom safe area, on a screen without the tab bar. */
  bottomInset?: number;
  renderListButton?: (visibleBounds: Bounds) => ReactNode;
  /** A card shown while no plan is selected. */
  message?: ReactNode;
}

/** A map of clustered price pins, with a preview of the selected plan. */
export function PlanMap<Pin extends PlanPinDto>({
  pins,
  renderPlan,
  fallback,
  focusBounds,
  header,
  topInset = 0,
  bottomInset = 0,
  renderListButton,
  message,
}: PlanMapProps<Pin>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const userPosition = useAppSelector(selectUserPosition);
  const [status, setStatus] = useState<MapStatus>('loading');
  const [attemptCount, setAttemptCount] = useState(1);
  const hasNoTiles = status === 'failed' || status === 'unavailable';

  const mapRef = useRef<MapViewHandle>(null);
  const [initialBounds] = useState(() => (pins.length > 0 ? getBounds(pins) : CITY_CORE_BOUNDS));
  const mapCamera = useMapCamera(mapRef, {
    focusBounds: focusBounds ?? initialBounds,
    topInset,
    bottomInset: bottomInset + MAP_CONTROLS_HEIGHT,
  });
  const { camera, viewport, moveCamera } = mapCamera;
  const { groups, getExpansionCamera } = usePinGroups(pins, camera, viewport);
  const { selectedPin, selectPlan } = usePinSelection(pins, mapCamera);
  const [listedPlanIds, setListedPlanIds] = useState<ReadonlySet<string>>(new Set());
  const listedPins = pins.filter(({ id }) => listedPlanIds.has(id));

  function openCluster(cluster: PinGroup): void {
    const expansionCamera = getExpansionCamera(cluster);
    selectPlan(null);
    if (expansionCamera) moveCamera(expansionCamera);
    else setListedPlanIds(new Set(cluster.pins.map(({ id }) => id)));
  }

  function showPosition(position: Position | null): void {
    const bounds = position ? getBounds([position]) : CITY_CORE_BOUNDS;
    moveCamera(fitCamera(bounds, viewport, NEIGHBOURHOOD_ZOOM));
  }

  function retryLoading(): void {
    setStatus('loading');
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={styles.frame} onLayout={mapCamera.onLayout}>
      {/* A failed map stays mounted behind the list, so late tiles bring it back. */}
      <View aria-hidden={hasNoTiles} style={StyleSheet.absoluteFill}>
        <MapView
          key={attemptCount}
          ref={mapRef}
          initialCamera={camera}
          markers={createMarkers(groups, userPosition, {
            selectedPlanId: selectedPin?.id ?? null,
            onPinSelect: selectPlan,
            onClusterPress: openCluster,
          })}
          bottomInset={bottomInset}
          onCameraChange={mapCamera.onCameraChange}
          onPress={() => selectPlan(null)}
          onStatusChange={setStatus}
        />
      </View>
      <View style={hasNoTiles ? styles.opaqueOverlay : styles.overlay}>
        {header}
        {hasNoTiles ? (
          <MapFallback status={status} onRetry={retryLoading}>
            {fallback}
          </MapFallback>
        ) : (
          <MapControls
            listButton={renderListButton?.(getVisibleBounds(camera, viewport))}
            card={selectedPin ? renderPlan(selectedPin) : message}
            bottomInset={bottomInset}
            onLocate={showPosition}
          />
        )}
      </View>
      <ListSheet
        isOpen={isFocused && listedPins.length > 0}
        onClose={() => setListedPlanIds(new Set())}
        title={t('map.list.sharedPosition', { count: listedPins.length })}
        data={listedPins}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderPlan(item)}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.surfaceMuted },
    overlay: { flex: 1, pointerEvents: 'box-none' },
    opaqueOverlay: { flex: 1, backgroundColor: colors.background },
  });
