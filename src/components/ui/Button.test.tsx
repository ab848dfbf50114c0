import { renderWithProviders } from '@test/support/renderWithProviders';
import { screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ isLoading: true }, 0],
])('with %j, handles %i presses', async (props, expectedCount) => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
