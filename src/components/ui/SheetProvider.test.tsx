import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { SheetContainer, SheetProvider } from './SheetProvider';

function StackedSheets({ sheetNames }: { sheetNames: string[] }): ReactElement {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {sheetNames.map((name) => (
        <SheetContainer key={name}>
          <Text>{name}</Text>
        </SheetContainer>
      ))}
    </SheetProvider>
  );
}

/** Reads only the nearest layer: on a phone, the library's portal makes the layers siblings. */
function isHiddenFromTalkBack(text: string): boolean {
  let layer = screen.getByText(text, { includeHiddenElements: true }).parent;
  while (layer && !layer.props.importantForAccessibility) layer = layer.parent;
  return layer?.props.importantForAccessibility === 'no-hide-descendants';
}

it('hides every layer under the top sheet from TalkBack', () => {
  render(<StackedSheets sheetNames={['Lower', 'Upper']} />);

  expect(['Screen', 'Lower', 'Upper'].filter(isHiddenFromTalkBack)).toEqual(['Screen', 'Lower']);
});

it('exposes the screen again when the last sheet closes', () => {
  render(<StackedSheets sheetNames={['Upper']} />);

  screen.rerender(<StackedSheets sheetNames={[]} />);

  expect(isHiddenFromTalkBack('Screen')).toBe(false);
});
