import { isInsideCityBounds, type Position } from '../position';
import { readJsonFile } from '../street-index';

export interface Feature {
  geometry?: { type: string; coordinates: unknown } | null;
  properties: Record<string, unknown>;
}

interface FeatureCollection {
  features?: Feature[];
  /** The city's ArcGIS server sets it on every page but the last. */
  exceededTransferLimit?: boolean;
}

/** Reads a FeatureCollection. An error from `parseFeature` is reported with the feature's index. */
export async function readFeatures<Row>(
  path: string,
  parseFeature: (feature: Feature) => Row[],
): Promise<Row[]> {
  const { features, exceededTransferLimit } = ((await readJsonFile(path)) ??
    {}) as FeatureCollection;
  if (!Array.isArray(features)) throw new Error(`${path} is not a GeoJSON FeatureCollection`);
  if (exceededTransferLimit) {
    throw new Error(`${path} has exceededTransferLimit set: merge all pages of the download`);
  }

  const rows = features.flatMap((feature, index) => {
    try {
      return parseFeature(feature);
    } catch (error) {
      throw new Error(`${path}, features[${index}]: ${(error as Error).message}`, { cause: error });
    }
  });
  if (rows.length === 0) throw new Error(`${path} has no usable features`);
  return rows;
}

/** Returns '' for a null value. */
export function readText({ properties }: Feature, key: string): string {
  const value = properties[key];
  if (value === null) return '';
  if (typeof value !== 'string' && typeof value !== 'number') {
    throw new Error(`${key} (${JSON.stringify(value)}) must be a string, a number or null`);
  }
  return String(value)
    .normalize()
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replaceAll('’', "'")
    .trim();
}

/** The city's exports write codes both as numbers and as strings. */
export function readInteger(feature: Feature, key: string): number {
  const text = readText(feature, key);
  if (!/^\d+$/.test(text)) throw new Error(`${key} ("${text}") must be a non-negative integer`);
  return Number(text);
}

export function parsePosition(coordinates: unknown): Position {
  const [lon, lat] = Array.isArray(coordinates) ? (coordinates as unknown[]) : [];
  if (typeof lat !== 'number' || typeof lon !== 'number' || !isInsideCityBounds({ lat, lon })) {
    throw new Error(
      `coordinates (${JSON.stringify(coordinates)}) must be [longitude, latitude] in València, in EPSG:4326`,
    );
  }
  return { lat, lon };
}

/** Returns the outer and inner rings of a Polygon or MultiPolygon. */
export function readRings({ geometry }: Feature): Position[][] {
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') {
    throw new Error(`geometry.type (${geometry?.type}) must be Polygon or MultiPolygon`);
  }
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return (polygons as unknown[][][]).flat().map((ring) => ring.map(parsePosition));
}
