import { assertControlsAreAccessible } from '@test/support/accessibilityCheck';
import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';

const saveButton = <Button label="Save" onPress={jest.fn()} />;

it('accepts a control with a role and a name', () => {
  render(saveButton);

  expect(assertControlsAreAccessible).not.toThrow();
});

it.each([
  {
    description: 'a control without a role',
    element: (
      <Pressable>
        <Text>Save</Text>
      </Pressable>
    ),
    expectedMessage: 'has no role',
  },
  {
    description: 'a button that holds only an icon',
    element: (
      <Pressable role="button">
        <Icon name="close" />
      </Pressable>
    ),
    expectedMessage: 'has no accessible name',
  },
  {
    description: 'an input without a label',
    element: <TextInput />,
    expectedMessage: 'has no accessible name',
  },
  {
    description: 'a button inside an accessible view',
    element: <View accessible>{saveButton}</View>,
    expectedMessage: 'is inside another accessible element',
  },
])('rejects $description', ({ element, expectedMessage }) => {
  render(element);

  expect(assertControlsAreAccessible).toThrow(expectedMessage);
  screen.unmount();
});
