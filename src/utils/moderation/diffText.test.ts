import * as fc from 'fast-check';

import { diffText, type TextSegment } from './diffText';

const textArbitrary = fc.string({ unit: fc.constantFrom('sol', 'mà', ' ', '\n', '.', ',', '?') });

function joinSegments(segments: TextSegment[], omittedKind: TextSegment['kind']): string {
  return segments.flatMap(({ kind, text }) => (kind === omittedKind ? [] : text)).join('');
}

it('marks only the clause that changed', () => {
  expect(
    diffText('Two hours, clay included. Book early.', 'Two hours, clay extra. Book early.'),
  ).toEqual([
    { kind: 'unchanged', text: 'Two hours,' },
    { kind: 'removed', text: ' clay included.' },
    { kind: 'added', text: ' clay extra.' },
    { kind: 'unchanged', text: ' Book early.' },
  ]);
});

it('leaves the first sentence unchanged when another is put before it', () => {
  expect(diffText('Book early.', 'New! Book early.')).toEqual([
    { kind: 'added', text: 'New!' },
    { kind: 'unchanged', text: ' Book early.' },
  ]);
});

it('contains every character of the new text, in order', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      expect(joinSegments(diffText(before, after), 'removed')).toBe(after);
    }),
  );
});

it('marks as added everything but white space that the old text lacks', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      const unmarkedText = joinSegments(diffText(before, after), 'added');

      expect(unmarkedText.replace(/\s/g, '')).toBe(before.replace(/\s/g, ''));
    }),
  );
});
