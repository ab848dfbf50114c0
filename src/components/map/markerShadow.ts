import type { Theme } from '@/theme';

/** A dark marker is about as dark as the map, so it gets a stronger outline than a control. */
export function getMarkerShadow({ colors, isDark, shadows }: Theme): { boxShadow: string } {
  if (!isDark) return shadows.floating;
  return { boxShadow: `0 0 0 1px ${colors.controlBorder}, ${shadows.floating.boxShadow}` };
}
