import { foldSpelling, isWithinOneEdit } from './spelling';

export type WordMatchKind = 'exact' | 'spellingVariant' | 'prefix' | 'typo';

/** The indexed words that one query word can stand for. */
export type WordMatches = Map<string, WordMatchKind>;

const MIN_TYPO_WORD_LENGTH = 4;
const NUMERAL_PATTERN = /^(\d+|[ivx]+)$/;

/** The distinct words of all indexed names. */
export class Vocabulary {
  private readonly terms: { word: string; foldedWord: string }[];

  constructor(words: Iterable<string>) {
    this.terms = [...words].map((word) => ({ word, foldedWord: foldSpelling(word) }));
  }

  findMatches(queryWord: string, allowsPrefix: boolean): WordMatches {
    const foldedQueryWord = foldSpelling(queryWord);
    const isNumeral = NUMERAL_PATTERN.test(queryWord);
    const isInitial = queryWord.length === 1 && !isNumeral;
    const matches: WordMatches = new Map();

    for (const { word, foldedWord } of this.terms) {
      if (word === queryWord) matches.set(word, 'exact');
      else if (foldedWord === foldedQueryWord) matches.set(word, 'spellingVariant');
      else if ((allowsPrefix || isInitial) && word.startsWith(queryWord))
        matches.set(word, 'prefix');
      else if (!isNumeral && isTypo(queryWord, word)) matches.set(word, 'typo');
    }
    return matches;
  }
}

function isTypo(queryWord: string, word: string): boolean {
  return word.length >= MIN_TYPO_WORD_LENGTH && isWithinOneEdit(queryWord, word);
}
