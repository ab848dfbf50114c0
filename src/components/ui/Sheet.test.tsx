import { renderWithProviders } from '@test/support/renderWithProviders';
import { fireEvent, screen } from '@testing-library/react-native';

import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

async function renderSheet(props: Partial<SheetProps>): Promise<void> {
  await renderWithProviders(
    <Sheet isOpen title="Rename" onClose={jest.fn()} {...props}>
      <Text>Content</Text>
    </Sheet>,
  );
}

it('does not mount its content while closed', async () => {
  await renderSheet({ isOpen: false });

  expect(screen.queryByText('Content')).toBeNull();
});

it('closes on the escape gesture of a screen reader', async () => {
  const onClose = jest.fn();
  await renderSheet({ onClose });

  fireEvent(screen.getByLabelText('Rename'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('reports the attempt and stays open while not dismissible', async () => {
  const onClose = jest.fn();
  const onDismissAttempt = jest.fn();
  await renderSheet({ isDismissible: false, onClose, onDismissAttempt });

  fireEvent(screen.getByLabelText('Rename'), 'accessibilityEscape');

  expect(onDismissAttempt).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
