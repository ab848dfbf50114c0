import type { AddressQuery } from './address-query';
import { findMinimum } from './find-minimum';
import type { IndexedEntry } from './indexed-entry';
import { isNumeral, isWithinOneEdit } from './spelling';
import { isTitle, PARTICLES, type StreetName } from './street-name';
import type { WordMatches, WordMatchKind } from './vocabulary';

/** How one query word relates to a candidate's words. */
type WordAlignment = WordMatchKind | 'extraTitle' | 'extraWord';

/** How much of one name the query covers. A keyword is any word but a title. */
interface NameCoverage {
  keywords: string[];
  matchedKeywords: string[];
  omittedKeywordCount: number;
  omittedTitleCount: number;
}

const ALIGNMENT_COSTS: Record<WordAlignment, number> = {
  exact: 0,
  spellingVariant: 0.2,
  translation: 0.4,
  prefix: 0.5,
  extraTitle: 0.8,
  typo: 1,
  extraWord: 1.6,
};
const OMITTED_TITLE_COST = 0.3;
const OMITTED_KEYWORD_COST = 0.8;
const WRONG_TYPE_COST = 0.7;
/** A query without a type more often means a carrer or a place than a square or an avenue. */
const UNSTATED_TYPE_COST = 0.1;

/** After these, a further word names someone else: Sant Josep, Sant Josep de Calassanç. */
const DEVOTIONAL_PREFIXES = ['sant', 'santa', 'santo', 'mare', 'verge', 'virgen'];

/**
 * Returns 0 if the query is one of the candidate's names, more for each difference, and Infinity
 * if it names another street. `wordMatches` has one item for each of `query.words`.
 */
export function getNameCost(
  query: AddressQuery,
  wordMatches: WordMatches[],
  candidate: IndexedEntry,
): number {
  const alignments = query.words.map((word, index) =>
    alignWord(word, wordMatches[index], candidate),
  );
  if (countAlignments(alignments, ['typo', 'extraWord']) > 1) return Infinity;

  const nameCosts = candidate.names.map((name) => {
    const coverage = getCoverage(name, wordMatches);
    if (!isAcceptable(query, alignments, name, coverage)) return Infinity;
    return (
      coverage.omittedKeywordCount * OMITTED_KEYWORD_COST +
      coverage.omittedTitleCount * OMITTED_TITLE_COST +
      getTypeCost(query, name)
    );
  });
  const wordCost = alignments.reduce((total, alignment) => total + ALIGNMENT_COSTS[alignment], 0);
  return wordCost + Math.min(...nameCosts);
}

function alignWord(
  queryWord: string,
  matches: WordMatches,
  candidate: IndexedEntry,
): WordAlignment {
  const kinds = candidate.words.flatMap((word) => matches.get(word) ?? []);
  if (kinds.length > 0) return findMinimum(kinds, (kind) => ALIGNMENT_COSTS[kind]);
  if (isTitle(queryWord)) return 'extraTitle';
  return isMisspelledParticle(queryWord) ? 'typo' : 'extraWord';
}

function getCoverage(name: StreetName, wordMatches: WordMatches[]): NameCoverage {
  const isMatched = (word: string): boolean => wordMatches.some((matches) => matches.has(word));
  const titles = name.words.every(isTitle) ? [] : name.words.filter(isTitle);
  const keywords = name.words.filter((word) => !titles.includes(word));
  // One query word cannot stand for two keywords, as in Torres Torres.
  const matchedKeywords = keywords.filter(isMatched).slice(0, wordMatches.length);
  return {
    keywords,
    matchedKeywords,
    omittedKeywordCount: keywords.length - matchedKeywords.length,
    omittedTitleCount: titles.filter((word) => !isMatched(word)).length,
  };
}

function isAcceptable(
  query: AddressQuery,
  alignments: WordAlignment[],
  name: StreetName,
  { keywords, matchedKeywords, omittedKeywordCount }: NameCoverage,
): boolean {
  const errorCount =
    countAlignments(alignments, ['typo', 'extraTitle']) + Number(hasWrongType(query, name));

  // An extra word, such as a second surname, needs the whole of a name of two or more keywords.
  if (alignments.includes('extraWord')) {
    const isDistinctive = keywords.length > 1 && !DEVOTIONAL_PREFIXES.includes(keywords[0]);
    return isDistinctive && errorCount + omittedKeywordCount === 0;
  }
  if (query.allowsPrefix && errorCount === 0) return true;

  // One keyword identifies a street only as the end of its name: Guimerà, but not Àngel.
  const isIdentified = matchedKeywords.length > 1 || matchedKeywords[0] === keywords.at(-1);
  return isIdentified && errorCount + omittedKeywordCount <= matchedKeywords.length;
}

function getTypeCost(query: AddressQuery, name: StreetName): number {
  if (hasWrongType(query, name)) return name.streetType ? WRONG_TYPE_COST : Infinity;
  const isLikelyType = [query.streetType, 'Carrer'].includes(name.streetType);
  return isLikelyType ? 0 : UNSTATED_TYPE_COST;
}

function hasWrongType(query: AddressQuery, name: StreetName): boolean {
  return query.streetType !== null && query.streetType !== name.streetType;
}

function countAlignments(alignments: WordAlignment[], kinds: WordAlignment[]): number {
  return alignments.filter((alignment) => kinds.includes(alignment)).length;
}

function isMisspelledParticle(word: string): boolean {
  const isShort = word.length <= 2 || (word.length <= 4 && word.includes('d'));
  return (
    isShort && !isNumeral(word) && PARTICLES.some((particle) => isWithinOneEdit(word, particle))
  );
}
