import { type AddressQuery, parseAddress } from './address-query';
import type { GeocodeResultDto } from './dto/geocode-result.dto';
import { locateEntry, type RankedResult } from './locate-entry';
import { getNameCost, type IndexedEntry, toIndexedEntry } from './name-matcher';
import type { StreetIndex } from './street-index';
import { Vocabulary } from './vocabulary';

const MAX_RESULT_COUNT = 5;
/** Results that cost this much more than the best one are dropped. */
const MAX_COST_SPREAD = 1.5;

/** Searches a street index in memory. */
export class Geocoder {
  private readonly entriesByWord = new Map<string, IndexedEntry[]>();
  private readonly vocabulary: Vocabulary;

  constructor({ streets, places }: Pick<StreetIndex, 'streets' | 'places'>) {
    const entries = [
      ...places.map((entry) => toIndexedEntry(entry, true)),
      ...streets.map((entry) => toIndexedEntry(entry, false)),
    ];
    for (const entry of entries) {
      for (const word of entry.words) {
        this.entriesByWord.set(word, [...(this.entriesByWord.get(word) ?? []), entry]);
      }
    }
    this.vocabulary = new Vocabulary(this.entriesByWord.keys());
  }

  /** Returns the matches of a free-form address, best first. */
  geocodeAddress(text: string): GeocodeResultDto[] {
    const rankedResults = parseAddress(text)
      .flatMap((query) => this.rankEntries(query))
      .sort((first, second) => first.cost - second.cost);
    const maxCost = (rankedResults[0]?.cost ?? 0) + MAX_COST_SPREAD;

    const distinctResults = new Map<string, GeocodeResultDto>();
    for (const { result, cost } of rankedResults) {
      if (cost > maxCost || distinctResults.size === MAX_RESULT_COUNT) break;
      const key = `${result.label} ${result.area}`;
      if (!distinctResults.has(key)) distinctResults.set(key, result);
    }
    return [...distinctResults.values()];
  }

  private rankEntries(query: AddressQuery): RankedResult[] {
    const wordMatches = query.words.map((word, index) =>
      this.vocabulary.findMatches(word, query.allowsPrefix && index === query.words.length - 1),
    );
    const matchedWords = new Set(wordMatches.flatMap((matches) => [...matches.keys()]));
    const candidates = new Set(
      [...matchedWords].flatMap((word) => this.entriesByWord.get(word) ?? []),
    );

    return [...candidates].flatMap((candidate) => {
      const nameCost = getNameCost(query, wordMatches, candidate);
      if (nameCost === Infinity) return [];
      const { result, cost } = locateEntry(candidate, query.houseNumber);
      return { result, cost: nameCost + cost };
    });
  }
}
