import type { MapMarker } from '@/services/mapView';
import { getMarkerAnchor } from '@/utils/clustering/markerSize';
import { isCluster, type PinGroup } from '@/utils/clustering/pinGroup';
import type { Position } from '@/utils/geo/position';

import { ClusterMarker } from './ClusterMarker';
import { PinMarker } from './PinMarker';
import { UserPositionDot } from './UserPositionDot';

interface MarkerSelection {
  selectedPlanId: string | null;
  onPinSelect: (planId: string) => void;
  onClusterPress: (cluster: PinGroup) => void;
}

function createPlanMarker(
  group: PinGroup,
  { selectedPlanId, onPinSelect, onClusterPress }: MarkerSelection,
): MapMarker {
  const { pins } = group;
  const isSelected = pins.some(({ id }) => id === selectedPlanId);
  return {
    id: `${pins[0].id}:${pins.length}`,
    position: group,
    anchor: getMarkerAnchor(group),
    isSelected,
    element: isCluster(group) ? (
      <ClusterMarker cluster={group} isSelected={isSelected} onPress={onClusterPress} />
    ) : (
      <PinMarker pin={pins[0]} isSelected={isSelected} onSelect={onPinSelect} />
    ),
  };
}

/** Returns a marker for each group, preceded by the user's position, which is drawn behind them. */
export function createMarkers(
  groups: PinGroup[],
  userPosition: Position | null,
  selection: MarkerSelection,
): MapMarker[] {
  const planMarkers = groups.map((group) => createPlanMarker(group, selection));
  if (!userPosition) return planMarkers;
  const userMarker = {
    id: 'userPosition',
    position: userPosition,
    anchor: { x: 0.5, y: 0.5 },
    isInert: true,
    element: <UserPositionDot />,
  };
  return [userMarker, ...planMarkers];
}
