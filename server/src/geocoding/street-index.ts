import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AreaId } from '../areas/areas';
import type { Position } from './position';

export type HouseNumberPoint = [houseNumber: number, lat: number, lon: number, area: AreaId];

export interface StreetIndexEntry extends Position {
  /** A street's name starts with its type. Words in parentheses are optional in a query. */
  name: string;
  aliases?: string[];
  area: AreaId;
  houseNumbers?: HouseNumberPoint[];
}

export interface StreetIndex {
  formatVersion: typeof STREET_INDEX_FORMAT_VERSION;
  attribution?: string;
  /** If true, a missing house number is evidence against a street. */
  hasAllHouseNumbers?: boolean;
  streets: StreetIndexEntry[];
  /** Markets, beaches, parks and venues. */
  places: StreetIndexEntry[];
}

export const STREET_INDEX_FORMAT_VERSION = 1;
export const BUNDLED_STREET_INDEX_PATH = join(__dirname, '../../data/street-index.json');

export async function readJsonFile(path: string): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return JSON.parse(decoder.decode(await readFile(path)));
  } catch (error) {
    throw new Error(`Cannot read ${path} as UTF-8 JSON: ${String(error)}`, { cause: error });
  }
}

export async function readStreetIndex(path: string): Promise<StreetIndex> {
  const index = (await readJsonFile(path)) as StreetIndex | null;
  if (index?.formatVersion !== STREET_INDEX_FORMAT_VERSION) {
    throw new Error(
      `${path} is not a street index of formatVersion ${STREET_INDEX_FORMAT_VERSION}`,
    );
  }
  return index;
}
