import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { ActionRow } from './ActionRow';

it.each([
  [320, 1, 'row'],
  [390, 1.3, 'row'],
  [320, 1.3, 'column'],
  [390, 2, 'column'],
] as const)(
  'in a window of %d points at a font scale of %d, is a %s',
  (width, fontScale, flexDirection) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } });

    render(
      <ActionRow action={<View />}>
        <View />
      </ActionRow>,
    );

    expect(screen.root).toHaveStyle({ flexDirection });
  },
);
