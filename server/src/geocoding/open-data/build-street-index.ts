import { isDeepStrictEqual } from 'node:util';
import { findMinimum } from '../find-minimum';
import { toIndexedEntry } from '../indexed-entry';
import { getDistanceMeters, getMidpoint, roundCoordinate } from '../position';
import type { HouseNumberPoint, StreetIndex, StreetIndexEntry } from '../street-index';
import { type District, findArea } from './districts';
import { formatStreetName } from './format-street-name';
import type { Entrance, OpenData, RegisteredStreet } from './read-open-data';

/**
 * Builds the index of every registered street that has a house number. The places come from
 * `bundledIndex`, as do the names of its streets, since the register omits particles ("de la").
 */
export function buildStreetIndex(
  { streets, entrances, districts }: OpenData,
  bundledIndex: StreetIndex,
  buildDay: string,
): StreetIndex {
  const entrancesByStreetCode = groupEntrances(entrances, 'streetCode');
  const entries = streets.flatMap((street) => {
    const streetEntrances = entrancesByStreetCode.get(street.streetCode);
    return streetEntrances ? buildEntry(street, streetEntrances, districts) : [];
  });
  if (entries.length === 0) throw new Error('No codvia of portales.geojson is in vias.geojson');
  // The geocoder breaks ties by index order, so the longer of two homonymous streets comes first.
  entries.sort((first, second) => second.houseNumbers.length - first.houseNumbers.length);

  return {
    formatVersion: bundledIndex.formatVersion,
    attribution: `Fuente de los datos: Ajuntament de València – Dades Obertes (CC BY 4.0). Modified on ${buildDay}.`,
    hasAllHouseNumbers: true,
    streets: applyBundledNames(entries, bundledIndex.streets),
    places: bundledIndex.places,
  };
}

function buildEntry(
  street: RegisteredStreet,
  entrances: Entrance[],
  districts: District[],
): Required<StreetIndexEntry> {
  const name = formatStreetName(street.typeCode, street.officialName);
  const aliases = street.translatedName
    .split('//')
    .filter((translation) => translation !== '')
    .map((translation) => formatStreetName(street.typeCode, translation))
    .filter((alias) => alias !== name);
  const houseNumbers = [...groupEntrances(entrances, 'houseNumber').values()]
    .map((group) => toHouseNumberPoint(selectMainEntrance(group), districts))
    .sort(([first], [second]) => first - second);
  const [, lat, lon, area] = toHouseNumberPoint(findCentralEntrance(entrances), districts);
  return { name, aliases, lat, lon, area, houseNumbers };
}

function applyBundledNames(
  entries: StreetIndexEntry[],
  bundledEntries: StreetIndexEntry[],
): StreetIndexEntry[] {
  const bundledStreets = bundledEntries.map((entry) => toIndexedEntry(entry, false));
  return entries.map((entry) => {
    const [officialName] = toIndexedEntry(entry, false).names;
    const bundledEntry = bundledStreets.find(({ names }) =>
      isDeepStrictEqual(names[0], officialName),
    )?.entry;
    if (!bundledEntry) return entry;
    const aliases = [entry.name, ...(entry.aliases ?? []), ...(bundledEntry.aliases ?? [])];
    return { ...entry, name: bundledEntry.name, aliases };
  });
}

function selectMainEntrance(entrances: Entrance[]): Entrance {
  const unsuffixedEntrances = entrances.filter((entrance) => !entrance.hasSuffix);
  return findCentralEntrance(unsuffixedEntrances.length > 0 ? unsuffixedEntrances : entrances);
}

/** The midpoint of a curved street can lie off the street, so the nearest entrance is used. */
function findCentralEntrance(entrances: Entrance[]): Entrance {
  const midpoint = getMidpoint(entrances);
  return findMinimum(entrances, (entrance) => getDistanceMeters(entrance, midpoint));
}

function toHouseNumberPoint(entrance: Entrance, districts: District[]): HouseNumberPoint {
  return [
    entrance.houseNumber,
    roundCoordinate(entrance.lat),
    roundCoordinate(entrance.lon),
    findArea(districts, entrance),
  ];
}

function groupEntrances(
  entrances: Entrance[],
  key: 'streetCode' | 'houseNumber',
): Map<number, Entrance[]> {
  const groups = new Map<number, Entrance[]>();
  for (const entrance of entrances) {
    const group = groups.get(entrance[key]) ?? [];
    group.push(entrance);
    groups.set(entrance[key], group);
  }
  return groups;
}
