import { normalizeText, splitWords } from './spelling';
import {
  listNameReadings,
  parseStreetName,
  removeQualifiers,
  type StreetName,
} from './street-name';

/** One way to read what the user typed. */
export interface AddressQuery extends StreetName {
  houseNumber: number | null;
  /** True if nothing follows the name, so that its last word may be incomplete. */
  allowsPrefix: boolean;
}

const POSTCODE_PATTERN = /\b(?:c\.? ?p\.? ?)?(\d{5})\b/g;
/** 46001–46026, and the postcodes that the outlying villages share with other municipalities. */
const CITY_POSTCODE_PATTERN = /^46(0\d\d|11[023]|13[15])$/;
const NO_NUMBER_PATTERN = /\b(?:s ?[/.]? ?no?|sin numero|sense numero)\b/g;
const NUMBER_MARKER_PATTERN = /\b(?:n|n\.?o|nr|nro|num|numero)[\s.°:]*(?=\d)/g;
const SEGMENT_SEPARATOR_PATTERN = /[,;\n]|\s[-–—·]\s|\b(?:esquina|esq|cantonada|junto)\b/;
const CITY_WORDS = new Set(['valencia', 'vlc', 'espana', 'espanya', 'spain']);

/** Their street names repeat the city's, so an address in one of them must not match. */
const NEARBY_MUNICIPALITY_PATTERN =
  /^(alaquas|albal|albora[iy]a|aldaia|alfafar|almassera|benetusser|burjass?ot|catarroja|godella|manises|massanassa|meliana|mislata|mont?cada|paiporta|paterna|picanya|quart de poblet|rocafort|sagunto?|sedavi|silla|tavernes blanques|torrent|xirivella)( valencia)?$/;

/**
 * Returns the readings of a free-form address. The name is read from the first segment, and from
 * any later one that starts with a street type, as in "Bar Nou, C/ Sueca 21".
 */
export function parseAddress(text: string): AddressQuery[] {
  const normalizedText = normalizeText(text).replace(/[^\S\n]+/g, ' ');
  if (hasForeignPostcode(normalizedText)) return [];

  const segments = removeQualifiers(normalizedText)
    .replace(POSTCODE_PATTERN, ',')
    .replace(NUMBER_MARKER_PATTERN, ' ')
    .replace(NO_NUMBER_PATTERN, ',')
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(splitWords);
  const firstIndex = segments.findIndex((words) => !words.every(isNumber));

  return segments.flatMap((words, index) =>
    index === firstIndex || parseStreetName(words).streetType
      ? parseSegment(words, segments.slice(index + 1))
      : [],
  );
}

function parseSegment(words: string[], nextSegments: string[][]): AddressQuery[] {
  const nameWords = words.slice(0, findNameEnd(words));
  const suffixSegments = [words.slice(nameWords.length), ...nextSegments];
  if (suffixSegments.some(isNearbyMunicipality)) return [];

  const nextWord = words[nameWords.length] ?? nextSegments[0]?.[0];
  const houseNumber = nextWord && /^0*[1-9]\d{0,2}$/.test(nextWord) ? Number(nextWord) : null;
  const allowsPrefix = nameWords.length === words.length && nextSegments.length === 0;

  const queries = listNameReadings(nameWords).map((name) => ({
    ...name,
    houseNumber,
    allowsPrefix,
  }));
  return [...queries, ...queries.flatMap(omitCityWords)];
}

/** A number before the first word of the name belongs to the name, as in "Calle 9 de Octubre". */
function findNameEnd(words: string[]): number {
  const numberIndex = words.findIndex(
    (word, index) => isNumber(word) && parseStreetName(words.slice(0, index)).words.length > 0,
  );
  return numberIndex === -1 ? words.length : numberIndex;
}

/** "València" ends both "Regne de València" and "Calle Sueca Valencia", so both are tried. */
function omitCityWords(query: AddressQuery): AddressQuery[] {
  const words = query.words.filter((word) => !CITY_WORDS.has(word));
  return words.length < query.words.length ? [{ ...query, words, allowsPrefix: false }] : [];
}

function hasForeignPostcode(text: string): boolean {
  return [...text.matchAll(POSTCODE_PATTERN)].some(
    ([, postcode = '']) => !CITY_POSTCODE_PATTERN.test(postcode),
  );
}

function isNearbyMunicipality(words: string[]): boolean {
  return NEARBY_MUNICIPALITY_PATTERN.test(words.filter((word) => !isNumber(word)).join(' '));
}

function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}
