import { renderWithProviders } from '@test/support/renderWithProviders';
import { fireEvent, screen } from '@testing-library/react-native';

import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'es', label: 'Español' },
  { value: 'ca', label: 'Valencià' },
];

async function openOptions(onChange: (value: string) => void): Promise<void> {
  await renderWithProviders(
    <SelectField label="Language" options={OPTIONS} value="es" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Language, Español' }));
}

it('marks the current option', async () => {
  await openOptions(jest.fn());

  expect(screen.getByRole('radio', { checked: true, name: 'Español' })).toBeOnTheScreen();
});

it('reports the chosen option and closes the sheet', async () => {
  const onChange = jest.fn();
  await openOptions(onChange);

  fireEvent.press(screen.getByRole('radio', { name: 'Valencià' }));

  expect(onChange).toHaveBeenCalledWith('ca');
  expect(screen.queryByRole('radio')).toBeNull();
});
