import { isNumeral, splitWords } from '../spelling';
import { PARTICLES } from '../street-name';
import { STREET_TYPES_BY_SPELLING } from '../street-types';

const COMPOUND_TYPES_BY_CODE = new Map([
  ['cv', 'Camí Vell'],
  ['cn', 'Camí Nou'],
  ['ch', 'Camí Fondo'],
]);

/** Turns the register's "C/" and "PERE III EL GRAN" into "Carrer Pere III el Gran". */
export function formatStreetName(typeCode: string, name: string): string {
  const spelling = splitWords(typeCode).join(' ');
  const streetType = COMPOUND_TYPES_BY_CODE.get(spelling) ?? STREET_TYPES_BY_SPELLING.get(spelling);
  // The register appends some qualifiers and nicknames after a comma or a dash.
  const qualifiedName = name.replace(/^([^(]+?)(?: ?,| -) ([^(]+)$/, '$1 ($2)');
  return `${streetType ?? toTitleCase(typeCode)} ${toTitleCase(qualifiedName)}`.trim();
}

function toTitleCase(text: string): string {
  return text.toLowerCase().replace(/[\p{Letter}·]+/gu, (word, offset: number) => {
    // A final "I" is a numeral (Jaume I); elsewhere it is the conjunction (Pascual i Genís).
    const isLastWord = offset + word.length === text.length;
    if (PARTICLES.includes(word) && !isLastWord) return word;
    if (isNumeral(word)) return word.toUpperCase();
    return word.charAt(0).toUpperCase() + word.slice(1);
  });
}
