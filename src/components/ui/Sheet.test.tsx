import type { FakeServices } from '@test/support/fakeServices';
import { renderWithProviders } from '@test/support/renderWithProviders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

function renderSheet(props: Partial<SheetProps>): Promise<FakeServices> {
  return renderWithProviders(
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

it('stays open with unsaved input when a link arrives', async () => {
  const onClose = jest.fn();
  const { notificationAccess } = await renderSheet({ isDismissible: false, onClose });

  act(() => notificationAccess.pressNotification('eixim://unknown'));

  expect(onClose).not.toHaveBeenCalled();
});
