/** Letter groups that Valencian and Spanish spell differently, as in Russafa and Ruzafa. */
const SPELLING_FOLDS: [RegExp, string][] = [
  [/ny/g, 'n'],
  [/ch|tx|ix/g, 'x'],
  [/h/g, ''],
  [/y/g, 'i'],
  [/z|c(?=[ei])/g, 's'],
  [/qu(?=[ei])|q|k/g, 'c'],
  [/v/g, 'b'],
  [/t?j|t?g(?=[ei])/g, 'j'],
  [/([^\di])\1/g, '$1'],
];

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

/** Returns a key that the Valencian and Spanish spellings of a normalized word share. */
export function foldSpelling(word: string): string {
  return SPELLING_FOLDS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    word,
  );
}

/** Tests for at most one insertion, deletion, substitution or adjacent transposition. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (first.length < second.length) return isWithinOneEdit(second, first);
  if (first.length - second.length > 1) return false;

  let index = 0;
  while (index < second.length && first[index] === second[index]) index += 1;

  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  const suffixIndex = index + (isTransposition ? 2 : 1);
  return first.slice(suffixIndex) === second.slice(suffixIndex);
}
