import { splitWords } from '../spelling';
import { PARTICLES } from '../street-name';
import { STREET_TYPES_BY_SPELLING } from '../street-types';

const ROMAN_NUMERAL_PATTERN = /^x{0,3}(ix|iv|v?i{0,3})$/;

/** Turns the register's "C/" and "PERE III EL GRAN" into "Carrer Pere III el Gran". */
export function formatStreetName(typeCode: string, name: string): string {
  const streetType = STREET_TYPES_BY_SPELLING.get(splitWords(typeCode).join(' '));
  return `${streetType ?? toTitleCase(typeCode)} ${toTitleCase(name)}`.trim();
}

function toTitleCase(text: string): string {
  return text.toLowerCase().replace(/[\p{Letter}·]+/gu, (word, offset: number) => {
    // A final "I" is a numeral (Jaume I); elsewhere it is the conjunction (Pascual i Genís).
    const isLastWord = offset + word.length === text.length;
    if (PARTICLES.includes(word) && !isLastWord) return word;
    if (ROMAN_NUMERAL_PATTERN.test(word)) return word.toUpperCase();
    return word.charAt(0).toUpperCase() + word.slice(1);
  });
}
