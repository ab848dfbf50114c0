import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/mapView';

/**
 * Renders every marker and completes camera moves at once. A test taps the map by pressing the
 * `basemap` test id, and drags it by firing `cameraChange` on that element.
 */
export function FakeMapView({
  ref,
  markers,
  onCameraChange,
  onPress,
  onStatusChange,
}: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => onCameraChange?.(camera) }));

  useEffect(() => {
    onStatusChange('ready');
  }, [onStatusChange]);

  return (
    <View>
      <Pressable testID="basemap" accessible={false} onPress={onPress} />
      {markers.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}

/** A map whose tiles never load. */
export function FailedMapView({ onStatusChange }: MapViewProps): null {
  useEffect(() => {
    onStatusChange('failed');
  }, [onStatusChange]);
  return null;
}
