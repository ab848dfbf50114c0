import type { AddressQuery } from './address-query';
import { findMinimum } from './find-minimum';
import { isWithinOneEdit, splitWords } from './spelling';
import type { StreetIndexEntry } from './street-index';
import { isTitle, PARTICLES, parseStreetName, type StreetName } from './street-name';
import type { WordMatches, WordMatchKind } from './vocabulary';

export interface IndexedEntry {
  entry: StreetIndexEntry;
  isPlace: boolean;
  /** The name and the aliases, without their optional words. */
  names: StreetName[];
  /** The words of all names, so that a query may mix Valencian and Spanish. */
  words: string[];
}

type AlignmentKind = WordMatchKind | 'extraTitle';

const QUALIFIER_PATTERN = /\s*\([^)]*\)?/g;

const WORD_COSTS: Record<AlignmentKind, number> = {
  exact: 0,
  spellingVariant: 0.2,
  prefix: 0.5,
  extraTitle: 0.8,
  typo: 1,
};
const OMITTED_TITLE_COST = 0.3;
const OMITTED_WORD_COST = 0.8;
const WRONG_TYPE_COST = 0.7;
/** A query without a type more often means a carrer or a place than a square or an avenue. */
const UNSTATED_TYPE_COST = 0.1;

export function removeQualifiers(name: string): string {
  return name.replace(QUALIFIER_PATTERN, '');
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

/**
 * Returns 0 if the query is one of the candidate's names, more for each difference, and Infinity
 * if it names another street. `wordMatches` has one item for each of `query.words`.
 */
export function getNameCost(
  query: AddressQuery,
  wordMatches: WordMatches[],
  candidate: IndexedEntry,
): number {
  const alignment: AlignmentKind[] = [];
  for (const [index, word] of query.words.entries()) {
    const kinds = candidate.words.flatMap((nameWord) => wordMatches[index]?.get(nameWord) ?? []);
    if (kinds.length > 0) alignment.push(findMinimum(kinds, (kind) => WORD_COSTS[kind]));
    else if (isTitle(word)) alignment.push('extraTitle');
    else if (isMisspelledParticle(word)) alignment.push('typo');
    else return Infinity;
  }
  if (alignment.filter((kind) => kind === 'typo').length > 1) return Infinity;

  const wordCost = alignment.reduce((total, kind) => total + WORD_COSTS[kind], 0);
  const errorCount = alignment.filter((kind) => kind === 'typo' || kind === 'extraTitle').length;
  const nameCosts = candidate.names.map(
    (name) => getOmissionCost(query, wordMatches, name, errorCount) + getTypeCost(query, name),
  );
  return wordCost + Math.min(...nameCosts);
}

/** Each matched word of the name, titles aside, permits one error, omitted word or wrong type. */
function getOmissionCost(
  query: AddressQuery,
  wordMatches: WordMatches[],
  name: StreetName,
  errorCount: number,
): number {
  const isMatched = (word: string): boolean => wordMatches.some((matches) => matches.has(word));
  const titles = name.words.every(isTitle) ? [] : name.words.filter(isTitle);
  const keywords = name.words.filter((word) => !titles.includes(word));
  const matchedCount = keywords.filter(isMatched).length;
  const omittedCount = keywords.length - matchedCount;
  const mismatchCount = errorCount + Number(hasWrongType(query, name));

  const isCompletion = query.allowsPrefix && mismatchCount === 0;
  if (!isCompletion && mismatchCount + omittedCount > matchedCount) return Infinity;

  const omittedTitleCount = titles.filter((word) => !isMatched(word)).length;
  return omittedCount * OMITTED_WORD_COST + omittedTitleCount * OMITTED_TITLE_COST;
}

function getTypeCost(query: AddressQuery, name: StreetName): number {
  if (hasWrongType(query, name)) return name.streetType ? WRONG_TYPE_COST : Infinity;
  const isLikelyType = [query.streetType, 'Carrer'].includes(name.streetType);
  return isLikelyType ? 0 : UNSTATED_TYPE_COST;
}

function hasWrongType(query: AddressQuery, name: StreetName): boolean {
  return query.streetType !== null && query.streetType !== name.streetType;
}

function isMisspelledParticle(word: string): boolean {
  const isShort = word.length <= 2 || (word.length <= 4 && word.includes('d'));
  return isShort && PARTICLES.some((particle) => isWithinOneEdit(word, particle));
}
