import { isWithinOneEdit } from './spelling';
import { STREET_TYPES_BY_SPELLING, type StreetType } from './street-types';

export interface StreetName {
  streetType: StreetType | null;
  /** Normalized words, without particles and with abbreviations expanded. */
  words: string[];
}

export const PARTICLES = 'a al d de del dels e el els en i l la las les los y'.split(' ');

/** Abbreviations, and Spanish words for which the register has only the Valencian. */
const WORD_REPLACEMENTS = new Map(
  Object.entries({
    arq: 'arquitecte',
    cde: 'conde',
    dr: 'doctor',
    dra: 'doctora',
    fco: 'francisco',
    fdez: 'fernandez',
    fdo: 'fernando',
    gral: 'general',
    hdez: 'hernandez',
    hnos: 'hermanos',
    hondo: 'fondo',
    ing: 'ingeniero',
    ma: 'maria',
    mtro: 'maestro',
    ntra: 'nuestra',
    nuevo: 'nou',
    prof: 'professor',
    s: 'sant',
    san: 'sant',
    sra: 'senora',
    st: 'sant',
    sta: 'santa',
    sto: 'santo',
    viejo: 'vell',
    vte: 'vicente',
    2: 'dos',
    3: 'tres',
    9: 'nou',
  }),
);

/** A typo in a shorter word often yields another real word. */
const MIN_MISSPELLED_TYPE_LENGTH = 4;

/** Removes text in parentheses, such as "(Pintor)" or "(local 2)". */
export function removeQualifiers(text: string): string {
  return text.replace(/ ?\([^)]*\)?/g, '');
}

/** Splits normalized words into a correctly spelled leading street type, if any, and the name. */
export function parseStreetName(words: string[]): StreetName {
  for (const typeWordCount of [2, 1]) {
    const streetType = STREET_TYPES_BY_SPELLING.get(words.slice(0, typeWordCount).join(' '));
    if (streetType) return { streetType, words: getSignificantWords(words.slice(typeWordCount)) };
  }
  return { streetType: null, words: getSignificantWords(words) };
}

/** Returns `parseStreetName(words)` and the other plausible readings of the street type. */
export function listNameReadings(words: string[]): StreetName[] {
  const streetName = parseStreetName(words);
  if (streetName.streetType) {
    // "Calle Gran Vía Germanías" states two types, and "Senda Senent" can be Carrer Senda Senent.
    const innerName = parseStreetName(words.slice(1));
    if (innerName.streetType) return [streetName, innerName];
    if (streetName.streetType === 'Carrer') return [streetName];
    return [streetName, { streetType: null, words: getSignificantWords(words) }];
  }

  const correctedNames = [...STREET_TYPES_BY_SPELLING].flatMap(([spelling, streetType]) => {
    const typeWordCount = spelling.split(' ').length;
    const isMisspelling =
      spelling.length >= MIN_MISSPELLED_TYPE_LENGTH &&
      isWithinOneEdit(spelling, words.slice(0, typeWordCount).join(' '));
    return isMisspelling
      ? [{ streetType, words: getSignificantWords(words.slice(typeWordCount)) }]
      : [];
  });
  return [streetName, ...correctedNames];
}

function getSignificantWords(words: string[]): string[] {
  return words
    .filter((word) => !PARTICLES.includes(word))
    .map((word) => WORD_REPLACEMENTS.get(word) ?? word);
}
