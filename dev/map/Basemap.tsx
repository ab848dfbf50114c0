import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import type { MapMarker } from '@/services/mapView';
import { fontFamilies, useTheme } from '@/theme';
import { type Camera, getVisibleBounds, type Size, toScreenPoint } from '@/utils/geo/camera';

import labels from './labels.json';
import layers from './layers.json';

/** The coordinates of the paths in layers.json are linear in longitude and latitude. */
const ARTWORK = { west: -0.44, north: 39.52, unitsPerLon: 6450 / 0.15, unitsPerLat: 11670 / 0.21 };

const MIN_LABEL_ZOOM = 12;

/** A label this close to a marker, in points, would be partly covered, so it is left out. */
const LABEL_CLEARANCE = { x: 86, y: 38 };

interface BasemapProps {
  camera: Camera;
  size: Size;
  markers: readonly MapMarker[];
}

/** Schematic València. The view box follows the camera, so it is sharp at every zoom. */
export function Basemap({ camera, size, markers }: BasemapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { west, south, east, north } = getVisibleBounds(camera, size);
  const viewBox = [
    (west - ARTWORK.west) * ARTWORK.unitsPerLon,
    (ARTWORK.north - north) * ARTWORK.unitsPerLat,
    (east - west) * ARTWORK.unitsPerLon,
    (north - south) * ARTWORK.unitsPerLat,
  ].join(' ');
  const markerPoints = markers.map(({ position }) => toScreenPoint(position, camera, size));
  const visibleLabels = labels
    .map((label) => ({ name: label.name, ...toScreenPoint(label, camera, size) }))
    .filter(({ x, y }) =>
      markerPoints.every(
        (point) =>
          Math.abs(point.x - x) > LABEL_CLEARANCE.x || Math.abs(point.y - y) > LABEL_CLEARANCE.y,
      ),
    );

  return (
    <View aria-hidden style={styles.basemap}>
      <Svg {...size} viewBox={viewBox} preserveAspectRatio="none">
        <G fillRule="evenodd" strokeLinecap="round" strokeLinejoin="round">
          {layers.map(({ id, d, strokeWidth, light, dark }) => (
            <Path key={id} d={d} strokeWidth={strokeWidth} {...(isDark ? dark : light)} />
          ))}
        </G>
      </Svg>
      {camera.zoom >= MIN_LABEL_ZOOM && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {visibleLabels.map(({ name, ...point }) => (
            <Text
              key={name}
              {...point}
              fill={colors.textSecondary}
              fontFamily={fontFamilies.bold}
              fontSize={10}
              letterSpacing={0.9}
              textAnchor="middle"
            >
              {name.toUpperCase()}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  basemap: { pointerEvents: 'none' },
});
