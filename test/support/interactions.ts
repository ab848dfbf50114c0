import { fireEvent, screen } from '@testing-library/react-native';

import { assertControlsAreAccessible } from './accessibilityCheck';

/** Presses the last match, which is the topmost one when a sheet or dialog is open. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  assertControlsAreAccessible();
  fireEvent.press(matches[matches.length - 1]);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pickValue(fieldName: RegExp, value: string): Promise<void> {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('date-picker'), value);
}
