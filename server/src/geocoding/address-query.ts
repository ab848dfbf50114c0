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
  /** The words that end in a full stop, as in "Arzob. Mayoral". */
  abbreviations: string[];
}

type SegmentQuery = Omit<AddressQuery, 'abbreviations'>;

const POSTCODE_PATTERN = /\b(?:c\.? ?p\.? ?)?(\d{5})\b/g;
/** 46001–46026, and the postcodes that the outlying villages share with other municipalities. */
const CITY_POSTCODE_PATTERN = /^46(0\d\d|11[023]|13[15])$/;
const NO_NUMBER_PATTERN = /\b(?:s ?[/.]? ?no?|sin numero|sense numero)\b/g;
const NUMBER_MARKER_PATTERN = /\b(?:n|n\.?o|nr|nro|num|numero)[\s.°:]*(?=\d)/g;
const SEGMENT_SEPARATOR_PATTERN = /[,;\n]|\s[-–—·]\s|\b(?:esquina|esq|cantonada|junto|frente)\b/;
/** A street type that is never part of a name starts a segment, with or without a comma. */
const INNER_STREET_TYPE_PATTERN = /(?<=\w) (?=(?:calle|carrer|avenida|avinguda|avda)\b|c\/)/g;
const ABBREVIATION_PATTERN = /\p{Letter}{3,}(?=\.)/gu;
const HOUSE_NUMBER_PATTERN = /^0*[1-9]\d{0,2}$/;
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
    // No house has the number 0, and it keeps a floor after "s/n" from being read as the number.
    .replace(NO_NUMBER_PATTERN, ',0,')
    .replace(INNER_STREET_TYPE_PATTERN, ',')
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(splitWords);
  const firstIndex = segments.findIndex(
    (words) => !words.every((word) => isNumber(word) || CITY_WORDS.has(word)),
  );
  const leadingNumber = parseHouseNumber(segments[firstIndex - 1]?.at(0));
  const abbreviations = normalizedText.match(ABBREVIATION_PATTERN) ?? [];

  return segments
    .flatMap((words, index) =>
      index === firstIndex || parseStreetName(words).streetType
        ? parseSegment(words, segments.slice(index + 1))
        : [],
    )
    .map((query) => ({ ...query, houseNumber: query.houseNumber ?? leadingNumber, abbreviations }));
}

function parseSegment(words: string[], nextSegments: string[][]): SegmentQuery[] {
  const nameWords = words.slice(0, findNameEnd(words));
  const suffixSegments = [words.slice(nameWords.length), ...nextSegments];
  if (suffixSegments.some(isNearbyMunicipality)) return [];

  // An inverted name puts its type or article before the number: "Paz, Calle de la, 10".
  const numberSegment = suffixSegments.find((segment) => parseStreetName(segment).words.length > 0);
  const houseNumber = parseHouseNumber(numberSegment?.[0]);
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
function omitCityWords(query: SegmentQuery): SegmentQuery[] {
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

function parseHouseNumber(word: string = ''): number | null {
  return HOUSE_NUMBER_PATTERN.test(word) ? Number(word) : null;
}

function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}
