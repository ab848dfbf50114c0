import type { AddressQuery } from './address-query';
import { findMinimum } from './find-minimum';
import type { IndexedEntry } from './indexed-entry';
import { isGivenName, isNobleRank, isTitle } from './person-names';
import { isNumeral, isWithinOneEdit } from './spelling';
import { PARTICLES, type StreetName } from './street-name';
import type { WordMatches, WordMatchKind } from './vocabulary';

/** How one query word relates to a candidate's words. */
type WordAlignment = WordMatchKind | 'extraTitle' | 'extraGivenName' | 'extraWord';

/** How much of one name the query covers. A keyword is any word but a title. */
interface NameCoverage {
  keywords: string[];
  matchedKeywords: string[];
  omittedKeywordCount: number;
  matchedTitleCount: number;
  omittedTitleCount: number;
}

const ALIGNMENT_COSTS: Record<WordAlignment, number> = {
  exact: 0,
  spellingVariant: 0.2,
  translation: 0.4,
  prefix: 0.5,
  extraTitle: 0.8,
  typo: 1,
  cognate: 1,
  extraGivenName: 1.2,
  extraWord: 1.6,
};
const OMITTED_TITLE_COST = 0.3;
const OMITTED_KEYWORD_COST = 0.8;
const WRONG_TYPE_COST = 0.7;
/** A query without a type more often means a carrer or a place than a square or an avenue. */
const UNSTATED_TYPE_COST = 0.1;

/** People confuse the other types, but do not call a street by one of these. */
const ZONE_TYPES: StreetName['streetType'][] = ['Partida', 'Barri', 'Grup', 'Lloc'];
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
    alignWord(word, index, wordMatches[index], candidate),
  );
  const mismatchCount = countAlignments(alignments, ['typo', 'cognate', 'extraWord']);
  if (mismatchCount > getMaxMismatchCount(query.words, wordMatches)) return Infinity;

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

function getMaxMismatchCount(words: string[], wordMatches: WordMatches[]): number {
  // An indexed word on its own is another name: Roses is no typo of Rosers.
  if (words.length === 1 && wordMatches[0].has(words[0])) return 0;
  // A long name can hold both a typo and a word that differs between the two languages.
  return words.length > 2 ? 2 : 1;
}

function alignWord(
  queryWord: string,
  wordIndex: number,
  matches: WordMatches,
  candidate: IndexedEntry,
): WordAlignment {
  const kinds = candidate.words.flatMap((word) => matches.get(word) ?? []);
  if (kinds.length > 0) return findMinimum(kinds, (kind) => ALIGNMENT_COSTS[kind]);
  if (isTitle(queryWord)) return 'extraTitle';
  if (wordIndex === 0 && isGivenName(queryWord)) return 'extraGivenName';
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
    matchedTitleCount: titles.filter(isMatched).length,
    omittedTitleCount: titles.filter((word) => !isMatched(word)).length,
  };
}

function isAcceptable(
  query: AddressQuery,
  alignments: WordAlignment[],
  name: StreetName,
  coverage: NameCoverage,
): boolean {
  const { keywords, matchedKeywords, omittedKeywordCount, omittedTitleCount } = coverage;
  const errorCount =
    countAlignments(alignments, ['typo', 'cognate', 'extraTitle', 'extraGivenName']) +
    Number(hasWrongType(query, name));

  // Unrelated words can resemble cognates, so another keyword must match too.
  if (alignments.includes('cognate') && matchedKeywords.length < 2) return false;
  // An extra word, such as a second surname, needs the whole of a name of two or more words.
  if (alignments.includes('extraWord')) {
    const isDistinctive =
      keywords.length + coverage.matchedTitleCount > 1 &&
      !DEVOTIONAL_PREFIXES.includes(keywords[0]);
    const isOnlyDifference = countAlignments(alignments, ['extraWord', 'prefix']) === 1;
    return isDistinctive && isOnlyDifference && errorCount + omittedKeywordCount === 0;
  }
  if (query.allowsPrefix && errorCount === 0) return true;

  // A surname without its title allows no typo or other title: Fra Mateu is not Doctor Mateu.
  const isLoneSurname = matchedKeywords.length === 1 && omittedTitleCount > 0;
  if (isLoneSurname && countAlignments(alignments, ['typo', 'extraTitle']) > 0) return false;
  return identifiesName(coverage) && errorCount + omittedKeywordCount <= matchedKeywords.length;
}

function identifiesName({ keywords, matchedKeywords, matchedTitleCount }: NameCoverage): boolean {
  const [firstMatch] = matchedKeywords;
  if (!firstMatch) return false;
  if (matchedKeywords.length > 1 && !DEVOTIONAL_PREFIXES.includes(firstMatch)) return true;

  // Only a person's name can omit its start: (Àngel) Guimerà, but not (Camp de) Túria.
  const omittedStart = keywords.slice(0, keywords.indexOf(firstMatch));
  if (!omittedStart.every((word) => isGivenName(word) || isNobleRank(word))) return false;

  const isTitledSurname = matchedTitleCount > 0 && !isGivenName(firstMatch);
  const isLastKeyword = omittedStart.length === keywords.length - 1;
  return matchedKeywords.length > 1 || isLastKeyword || isTitledSurname;
}

function getTypeCost(query: AddressQuery, name: StreetName): number {
  if (hasWrongType(query, name)) {
    return name.streetType && !ZONE_TYPES.includes(query.streetType) ? WRONG_TYPE_COST : Infinity;
  }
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
