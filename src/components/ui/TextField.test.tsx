import { createFakeServices } from '@test/support/fakeServices';
import { renderWithProviders } from '@test/support/renderWithProviders';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Sheet } from './Sheet';
import { TextField } from './TextField';

function MarkedTextInput(props: TextInputProps): ReactElement {
  return <TextInput {...props} testID="sheet-input" />;
}

it('shows the error in place of the hint', async () => {
  await renderWithProviders(
    <TextField label="Title" value="" hint="Keep it short" error="Add a title" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Add a title');
  expect(screen.queryByText('Keep it short')).toBeNull();
});

it('counts an emoji as one character', async () => {
  await renderWithProviders(
    <TextField label="Body" value="Hi 🍊" multiline characterLimit={100} />,
  );

  expect(screen.getByText('4/100')).toBeOnTheScreen();
});

it.each([
  [7, false],
  [8, true],
  [11, true],
])('with %i of 10 characters on one line, shows the counter: %s', async (length, isVisible) => {
  await renderWithProviders(
    <TextField label="Title" value={'a'.repeat(length)} characterLimit={10} />,
  );

  expect(screen.queryByText(`${length}/10`) !== null).toBe(isVisible);
});

it('uses SheetTextInput only inside a sheet', async () => {
  await renderWithProviders(
    <>
      <TextField label="Outside" value="" />
      <Sheet isOpen onClose={jest.fn()}>
        <TextField label="Inside" value="" />
      </Sheet>
    </>,
    { ...createFakeServices(), SheetTextInput: MarkedTextInput },
  );

  expect(screen.getByTestId('sheet-input')).toHaveAccessibleName('Inside');
});

it('replaces pasted line breaks with a space in a wrapping field', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(
    <TextField label="Title" value="" isWrapping onChangeText={onChangeText} />,
  );

  fireEvent.changeText(screen.getByLabelText('Title'), 'Jazz\r\nat night');

  expect(onChangeText).toHaveBeenCalledWith('Jazz at night');
});
