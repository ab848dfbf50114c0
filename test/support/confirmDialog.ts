import { fireEvent, screen, within } from '@testing-library/react-native';

/** Waits for the dialog, because the button that opened it can have the same name. */
export async function confirmDialog(title: string, buttonName: string): Promise<void> {
  const dialog = await screen.findByLabelText(title);
  fireEvent.press(within(dialog).getByRole('button', { name: buttonName }));
}
