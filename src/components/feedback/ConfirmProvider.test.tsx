import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { useConfirm } from '@/hooks/ui/useConfirm';

import { ConfirmProvider } from './ConfirmProvider';

const OPTIONS = { title: 'Delete “Weekend”?', message: 'It has 6 plans.', confirmLabel: 'Delete' };

it.each([
  ['Delete', true],
  ['Cancel', false],
])('closes on %s and resolves to %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
  act(() => void result.current(OPTIONS).then(onAnswer));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: buttonName })));

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  expect(screen.queryByText(OPTIONS.message)).toBeNull();
});
