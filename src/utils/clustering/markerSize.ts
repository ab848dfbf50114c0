import type { Language } from '@/i18n/language';
import type { Size } from '@/utils/geo/camera';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import { type CategoryCount, isCluster, listCategoryCounts, type PinGroup } from './pinGroup';

/** The settings that the size of a marker's text depends on. */
export interface LabelOptions {
  language: Language;
  fontScale: number;
}

export const MAX_MARKER_FONT_SCALE = 1.3;

// The marker components take their dimensions from these two tables, so the measured sizes bound
// what is drawn.
export const PIN_METRICS = {
  anchor: { x: 0.5, y: 1 },
  /** The touch target; the pill and its tail fit in it at the largest font scale. */
  frameHeight: 44,
  height: 30,
  tailHeight: 5,
  discSize: 22,
  paddingStart: 4,
  paddingEnd: 10,
  gap: 5,
  fontSize: 13,
  savedIconSize: 11,
  selectedScale: 1.12,
} as const;

export const CLUSTER_METRICS = {
  anchor: { x: 0.5, y: 0.5 },
  minWidth: 48,
  paddingHorizontal: 9,
  paddingVertical: 6,
  iconSize: 13,
  iconGap: 3,
  columnGap: 7,
  countFontSize: 13,
  priceFontSize: 11.5,
} as const;

export const LINE_HEIGHT_RATIO = 1.32;

/** Upper bounds, in em, of the advance widths of Plus Jakarta Sans SemiBold and Bold. */
// prettier-ignore
const GLYPH_WIDTHS = new Map(Object.entries({
  '0': 0.72, '1': 0.41, '2': 0.6, '3': 0.62, '4': 0.66,
  '5': 0.62, '6': 0.61, '7': 0.56, '8': 0.64, '9': 0.61,
  '.': 0.38, ',': 0.36, '–': 0.66, '€': 0.78, '\u00a0': 0.18,
  F: 0.59, G: 0.82, a: 0.58, e: 0.62, i: 0.26, r: 0.38, s: 0.52, t: 0.42,
}));
const MAX_GLYPH_WIDTH = 1.05;

/** Points allowed for kerning and for rounding to pixels. */
const TEXT_WIDTH_TOLERANCE = 1;

function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (const glyph of text) width += GLYPH_WIDTHS.get(glyph) ?? MAX_GLYPH_WIDTH;
  return width * fontSize + TEXT_WIDTH_TOLERANCE;
}

/** Returns the size of a pin at its largest, selected and saved, so neither state moves others. */
export function measurePin(priceLabel: string, fontScale: number): Size {
  const { paddingStart, discSize, gap, fontSize, savedIconSize, paddingEnd } = PIN_METRICS;
  const labelWidth = measureText(priceLabel, fontSize * fontScale);
  const width = paddingStart + discSize + gap + labelWidth + gap + savedIconSize + paddingEnd;
  return { width: Math.ceil(width * PIN_METRICS.selectedScale), height: PIN_METRICS.frameHeight };
}

/** Lays a cluster's counts out in one row, or in two balanced rows from four categories on. */
export function getCountRows(group: PinGroup): CategoryCount[][] {
  const counts = listCategoryCounts(group);
  if (counts.length <= 3) return [counts];
  const firstRowLength = Math.ceil(counts.length / 2);
  return [counts.slice(0, firstRowLength), counts.slice(firstRowLength)];
}

function measureCountRow(row: CategoryCount[], fontScale: number): number {
  const { iconSize, iconGap, columnGap, countFontSize } = CLUSTER_METRICS;
  return row.reduce(
    (width, { count }) =>
      width + iconSize + iconGap + measureText(String(count), countFontSize * fontScale),
    columnGap * (row.length - 1),
  );
}

export function measureMarker(group: PinGroup, { language, fontScale }: LabelOptions): Size {
  const priceLabel = formatPriceLabel(group, language);
  if (!isCluster(group)) return measurePin(priceLabel, fontScale);

  const { paddingHorizontal, paddingVertical, countFontSize, priceFontSize } = CLUSTER_METRICS;
  const rows = getCountRows(group);
  const width = Math.max(
    measureText(priceLabel, priceFontSize * fontScale),
    ...rows.map((row) => measureCountRow(row, fontScale)),
  );
  const height = (rows.length * countFontSize + priceFontSize) * fontScale * LINE_HEIGHT_RATIO;
  return {
    width: Math.max(Math.ceil(width + 2 * paddingHorizontal), CLUSTER_METRICS.minWidth),
    height: Math.ceil(height + 2 * paddingVertical),
  };
}

export function getMarkerAnchor(group: PinGroup): { x: number; y: number } {
  return isCluster(group) ? CLUSTER_METRICS.anchor : PIN_METRICS.anchor;
}
