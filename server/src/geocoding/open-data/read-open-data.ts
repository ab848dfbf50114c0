import { join } from 'node:path';
import { AREA_IDS } from '../../areas/areas';
import type { Position } from '../position';
import type { District } from './districts';
import {
  type Feature,
  parsePosition,
  readFeatures,
  readInteger,
  readRings,
  readText,
} from './geojson';

export interface RegisteredStreet {
  streetCode: number;
  typeCode: string;
  officialName: string;
  /** Empty if the register has no Spanish name. */
  translatedName: string;
}

export interface Entrance extends Position {
  streetCode: number;
  houseNumber: number;
  /** True for numbers such as "5 B" and "5 duplicado". */
  hasSuffix: boolean;
}

export interface OpenData {
  streets: RegisteredStreet[];
  entrances: Entrance[];
  districts: District[];
}

export async function readOpenData(inputDirectory: string): Promise<OpenData> {
  return {
    streets: await readFeatures(join(inputDirectory, 'vias.geojson'), parseStreet),
    entrances: await readFeatures(join(inputDirectory, 'portales.geojson'), parseEntrance),
    districts: await readFeatures(join(inputDirectory, 'districtes.geojson'), parseDistrict),
  };
}

function parseStreet(feature: Feature): RegisteredStreet[] {
  const isRetired = readText(feature, 'fechabaja') !== '';
  const translatedName = readText(feature, 'traducnooficial');
  const officialName = readText(feature, 'nomoficial') || translatedName;
  if (isRetired || officialName === '') return [];
  return [
    {
      streetCode: readInteger(feature, 'codvia'),
      typeCode: readText(feature, 'codtipovia'),
      officialName,
      translatedName,
    },
  ];
}

function parseEntrance(feature: Feature): Entrance[] {
  const hasAddress = readText(feature, 'codvia') !== '' && readText(feature, 'numportal') !== '';
  if (!hasAddress || feature.geometry === null) return [];
  return [
    {
      ...parsePosition(feature.geometry?.coordinates),
      streetCode: readInteger(feature, 'codvia'),
      houseNumber: readInteger(feature, 'numportal'),
      hasSuffix: readText(feature, 'dupli_trip') !== '',
    },
  ];
}

function parseDistrict(feature: Feature): District[] {
  const districtCode = readInteger(feature, 'coddistrit');
  const area = AREA_IDS[districtCode - 1];
  if (!area)
    throw new Error(`coddistrit (${districtCode}) must be between 1 and ${AREA_IDS.length}`);
  return [{ area, rings: readRings(feature) }];
}
