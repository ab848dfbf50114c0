import { splitWords } from './spelling';
import type { StreetIndexEntry } from './street-index';
import { parseStreetName, removeQualifiers, type StreetName } from './street-name';

export interface IndexedEntry {
  entry: StreetIndexEntry;
  isPlace: boolean;
  /** The name and then the aliases, without their qualifiers. */
  names: StreetName[];
  /** The words of all names and qualifiers, so that a query may mix Valencian and Spanish. */
  words: string[];
}

export function toIndexedEntry(entry: StreetIndexEntry, isPlace: boolean): IndexedEntry {
  const names = [entry.name, ...(entry.aliases ?? [])];
  return {
    entry,
    isPlace,
    names: names.map((name) => parseStreetName(splitWords(removeQualifiers(name)))),
    words: [...new Set(names.flatMap((name) => parseStreetName(splitWords(name)).words))],
  };
}
