/** Letter groups that Valencian and Spanish spell differently, as in Russafa and Ruzafa. */
const SPELLING_FOLDS: [RegExp, string][] = [
  [/ny/g, 'n'],
  [/ch|tx|(?<=[aeou])ix/g, 'x'],
  [/h/g, ''],
  [/y/g, 'i'],
  [/z|c(?=[ei])/g, 's'],
  [/qu(?=[ei])|q|k/g, 'c'],
  [/v/g, 'b'],
  [/t?j|t?g(?=[ei])/g, 'j'],
  [/([^\di])\1/g, '$1'],
];

const MIN_STEM_LENGTH = 5;
const MAX_ENDING_LENGTH = 3;
const MIN_EDITED_COGNATE_LENGTH = 7;

/** Lower-cases `text`, and removes its diacritics and the dot of a geminated l (l·l). */
export function normalizeText(text: string): string {
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .replace(/\p{Mark}|\p{Format}/gu, '')
    .toLowerCase()
    .replace(/(?<=[aeiou]l)[·.•](?=l[aeiou])/g, '');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/\p{Letter}+|\d+/gu) ?? [];
}

/** Tests a normalized word for an Arabic numeral, or a Roman one below 40. */
export function isNumeral(word: string): boolean {
  return /^(\d+|x{0,3}(ix|iv|v?i{0,3}))$/.test(word);
}

/** Returns a key that the Valencian and Spanish spellings of a normalized word share. */
export function foldSpelling(word: string): string {
  return SPELLING_FOLDS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    word,
  );
}

/** Tests whether two folded words differ only in the ending (Artesà, Artesano) or by one edit. */
export function isCognate(first: string, second: string): boolean {
  const length = Math.max(first.length, second.length);
  const stemLength = Math.max(MIN_STEM_LENGTH, length - MAX_ENDING_LENGTH);
  return (
    first.slice(0, stemLength) === second.slice(0, stemLength) ||
    (length >= MIN_EDITED_COGNATE_LENGTH && isWithinOneEdit(first, second))
  );
}

/** Tests for at most one insertion, deletion, substitution or adjacent transposition. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (first.length < second.length) return isWithinOneEdit(second, first);
  if (first.length - second.length > 1) return false;

  let start = 0;
  while (start < second.length && first[start] === second[start]) start += 1;

  const lengthDifference = first.length - second.length;
  let end = second.length;
  while (end > start && first[end - 1 + lengthDifference] === second[end - 1]) end -= 1;

  // second[start..end) is what remains without the common prefix and suffix.
  if (lengthDifference === 1) return end === start;
  if (end - start !== 2) return end - start < 2;
  return first[start] === second[start + 1] && first[start + 1] === second[start];
}
