import { renderWithProviders } from '@test/support/renderWithProviders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { showToast } from '@/services/toast';

it('replaces the current toast with the next one', async () => {
  await renderWithProviders(<View />);
  act(() => showToast({ message: 'Saved' }));

  act(() => showToast({ message: 'Removed' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Removed');
});

it('runs the action and hides the toast', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<View />);
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
