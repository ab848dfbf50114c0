import { type AddressQuery, parseAddress } from './address-query';
import type { GeocodeResultDto } from './dto/geocode-result.dto';
import { toIndexedEntry } from './indexed-entry';
import { locateEntry, type RankedResult } from './locate-entry';
import { getNameCost } from './name-matcher';
import type { StreetIndex } from './street-index';
import { Vocabulary } from './vocabulary';

const MAX_RESULT_COUNT = 5;
/** Results that cost this much more than the best one are dropped. */
const MAX_COST_SPREAD = 1.5;
const SPACING_VARIANT_COST = 0.4;
/** In a complete index, a name this inexact with a number this far off is another street. */
const DOUBTFUL_NAME_COST = 0.8;
const DOUBTFUL_NUMBER_COST = 0.3;

// These two bound the work that one request causes.
const MAX_READING_COUNT = 5;
const MAX_NAME_WORD_COUNT = 7;

/** Searches a street index in memory. */
export class Geocoder {
  private readonly vocabulary: Vocabulary;
  private readonly hasAllHouseNumbers: boolean;

  constructor({ streets, places, hasAllHouseNumbers = false }: Omit<StreetIndex, 'formatVersion'>) {
    this.hasAllHouseNumbers = hasAllHouseNumbers;
    this.vocabulary = new Vocabulary([
      ...places.map((entry) => toIndexedEntry(entry, true)),
      ...streets.map((entry) => toIndexedEntry(entry, false)),
    ]);
  }

  /** Returns the matches of a free-form address, best first. */
  geocodeAddress(text: string): GeocodeResultDto[] {
    const rankedResults = this.rankReadings(text);
    // A hyphen that is not part of a name (Malva-rosa) joins the two streets of a corner.
    const mayBeCorner = rankedResults.length === 0 && text.includes('-');
    return selectBestResults(
      mayBeCorner ? this.rankReadings(text.replace('-', ',')) : rankedResults,
    );
  }

  private rankReadings(text: string): RankedResult[] {
    const queries = parseAddress(text).filter(({ words }) => words.length <= MAX_NAME_WORD_COUNT);
    const spacingVariants = queries.flatMap((query) =>
      this.vocabulary
        .listSpacingVariants(query.words)
        .map((words) => ({ ...query, words, allowsPrefix: false })),
    );
    return [...queries, ...spacingVariants]
      .slice(0, MAX_READING_COUNT)
      .flatMap((query) =>
        this.rankEntries(query, queries.includes(query) ? 0 : SPACING_VARIANT_COST),
      );
  }

  private rankEntries(query: AddressQuery, baseCost: number): RankedResult[] {
    const wordMatches = query.words.map((word, index) =>
      this.vocabulary.findMatches(
        word,
        index === query.words.length - 1 ? query.allowsPrefix : query.abbreviations.includes(word),
      ),
    );
    // An initial matches hundreds of words, so only longer words select candidates.
    const matchedWords = wordMatches.flatMap((matches, index) =>
      query.words[index].length > 1 ? [...matches.keys()] : [],
    );
    const candidates = new Set(matchedWords.flatMap((word) => this.vocabulary.listEntries(word)));

    return [...candidates].flatMap((candidate) => {
      const nameCost = getNameCost(query, wordMatches, candidate);
      if (nameCost === Infinity) return [];
      const { result, cost } = locateEntry(candidate, query.houseNumber);
      const isDoubtful =
        this.hasAllHouseNumbers && nameCost >= DOUBTFUL_NAME_COST && cost >= DOUBTFUL_NUMBER_COST;
      return isDoubtful ? [] : { result, cost: baseCost + nameCost + cost };
    });
  }
}

function selectBestResults(rankedResults: RankedResult[]): GeocodeResultDto[] {
  const sortedResults = rankedResults.toSorted((first, second) => first.cost - second.cost);
  const distinctResults = new Map<string, GeocodeResultDto>();
  for (const { result, cost } of sortedResults) {
    if (cost > sortedResults[0].cost + MAX_COST_SPREAD) break;
    const key = `${result.label} ${result.area}`;
    if (!distinctResults.has(key)) distinctResults.set(key, result);
  }
  return [...distinctResults.values()].slice(0, MAX_RESULT_COUNT);
}
