export interface TextSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

export function diffText(before: string, after: string): TextSegment[] {
  return [
    { kind: 'removed', text: before },
    { kind: 'unchanged', text: '\n' },
    { kind: 'added', text: after },
  ];
}
