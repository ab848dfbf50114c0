export interface TextSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

/** A clause with the white space before it and the punctuation after it. */
const CLAUSE_PATTERN = /\s*[^.,;:!?\n]*[.,;:!?]*/g;

function splitClauses(text: string): string[] {
  return (text.match(CLAUSE_PATTERN) ?? []).filter((clause) => clause !== '');
}

/** Compares two texts clause by clause. A removed run precedes the run that replaces it. */
export function diffText(before: string, after: string): TextSegment[] {
  const segments: TextSegment[] = [];
  const remainingClauses = splitClauses(before);
  let addedText = '';

  function appendReplacement(removedClauses: string[]): void {
    segments.push({ kind: 'removed', text: removedClauses.join('') });
    segments.push({ kind: 'added', text: addedText });
    addedText = '';
  }

  for (const clause of splitClauses(after)) {
    const matchIndex = remainingClauses.findIndex((other) => other.trim() === clause.trim());
    if (matchIndex === -1) {
      addedText += clause;
    } else {
      appendReplacement(remainingClauses.splice(0, matchIndex));
      remainingClauses.shift();
      segments.push({ kind: 'unchanged', text: clause });
    }
  }
  appendReplacement(remainingClauses);

  return segments.filter(({ text }) => text !== '');
}
