import type { IndexedEntry } from './indexed-entry';
import { listGivenNameForms } from './person-names';
import { foldSpelling, isCognate, isNumeral, isWithinOneEdit } from './spelling';
import { PARTICLES } from './street-name';

export type WordMatchKind =
  'exact' | 'spellingVariant' | 'translation' | 'prefix' | 'typo' | 'cognate';

/** The indexed words that one query word can stand for. */
export type WordMatches = Map<string, WordMatchKind>;

interface Term {
  word: string;
  foldedWord: string;
  entries: IndexedEntry[];
  translations: Set<string>;
}

const MIN_TYPO_LENGTH = 4;
const MAX_SPLIT_LENGTH = 24;

/** An inverted index from the words of the names to their entries. */
export class Vocabulary {
  private readonly terms = new Map<string, Term>();
  private readonly termsByAffix = new Map<string, Term[]>();
  private readonly foldedWords = new Set<string>();

  constructor(entries: IndexedEntry[]) {
    for (const entry of entries) {
      this.addWords(entry);
      if (!entry.isPlace) this.addTranslations(entry);
    }
  }

  listEntries(word: string): IndexedEntry[] {
    return this.terms.get(word)?.entries ?? [];
  }

  findMatches(queryWord: string, allowsPrefix: boolean): WordMatches {
    const foldedQueryWord = foldSpelling(queryWord);
    const translations = [
      ...listGivenNameForms(queryWord),
      ...(this.terms.get(queryWord)?.translations ?? []),
    ];
    const isAlphabetic = !isNumeral(queryWord);
    const isAbbreviated = allowsPrefix || (queryWord.length === 1 && isAlphabetic);
    const isTypo = (word: string): boolean =>
      isAlphabetic && word.length >= MIN_TYPO_LENGTH && isWithinOneEdit(queryWord, word);

    const matches: WordMatches = new Map();
    translations.forEach((word) => matches.set(word, 'translation'));
    const similarTerms = listAffixes(queryWord).flatMap(
      (affix) => this.termsByAffix.get(affix) ?? [],
    );
    for (const { word, foldedWord } of queryWord.length === 1
      ? this.terms.values()
      : similarTerms) {
      if (word === queryWord) matches.set(word, 'exact');
      else if (foldedWord === foldedQueryWord) matches.set(word, 'spellingVariant');
      else if (matches.has(word)) continue;
      else if (isAbbreviated && word.startsWith(queryWord)) matches.set(word, 'prefix');
      else if (isTypo(word)) matches.set(word, 'typo');
      else if (isCognate(foldedQueryWord, foldedWord)) matches.set(word, 'cognate');
    }
    return matches;
  }

  /** Returns the ways to remove or add one space that yield known words ("Malva rosa", "deSueca"). */
  listSpacingVariants(words: string[]): string[][] {
    return words.flatMap((word, index) => {
      const variants = this.listSplits(word).map((parts) => words.toSpliced(index, 1, ...parts));
      const joinedWord = words.slice(index, index + 2).join('');
      const isJoinable = joinedWord !== word && this.hasWord(joinedWord);
      return isJoinable ? [...variants, words.toSpliced(index, 2, joinedWord)] : variants;
    });
  }

  private listSplits(word: string): string[][] {
    if (word.length > MAX_SPLIT_LENGTH) return [];
    return Array.from({ length: word.length - 1 }, (_, index) => [
      word.slice(0, index + 1),
      word.slice(index + 1),
    ])
      .map((parts) => parts.filter((part) => !(PARTICLES.includes(part) && part.length > 1)))
      .filter(
        (parts) => parts.length > 0 && parts.every((part) => part.length > 2 && this.hasWord(part)),
      );
  }

  private hasWord(word: string): boolean {
    return this.foldedWords.has(foldSpelling(word));
  }

  private addWords(entry: IndexedEntry): void {
    for (const word of entry.words) {
      (this.terms.get(word) ?? this.addTerm(word)).entries.push(entry);
    }
  }

  private addTerm(word: string): Term {
    const term: Term = {
      word,
      foldedWord: foldSpelling(word),
      entries: [],
      translations: new Set(),
    };
    this.terms.set(word, term);
    this.foldedWords.add(term.foldedWord);
    for (const affix of listAffixes(word)) {
      const terms = this.termsByAffix.get(affix) ?? [];
      terms.push(term);
      this.termsByAffix.set(affix, terms);
    }
    return term;
  }

  /**
   * Pairs the words of a name and of an alias that has as many (Pobla and Puebla, Josep and José),
   * so that streets without a Spanish alias are found in Spanish too.
   */
  private addTranslations({ names: [name, ...aliases] }: IndexedEntry): void {
    for (const alias of aliases.filter(({ words }) => words.length === name.words.length)) {
      alias.words.forEach((aliasWord, index) => {
        const word = name.words[index];
        // An alias can also be a former name; only a translation tends to keep the initial.
        if (foldSpelling(word)[0] !== foldSpelling(aliasWord)[0]) return;
        this.terms.get(aliasWord)?.translations.add(word);
        this.terms.get(word)?.translations.add(aliasWord);
      });
    }
  }
}

/**
 * Returns the first two, last two and outer two letters of the word and of its folded spelling.
 * One edit leaves at least one of these pairs intact.
 */
function listAffixes(word: string): string[] {
  const affixes = [word, foldSpelling(word)].flatMap((text) => [
    `${text.slice(0, 2)}*`,
    `*${text.slice(-2)}`,
    `${text.slice(0, 1)}*${text.slice(-1)}`,
  ]);
  return [...new Set(affixes)];
}
