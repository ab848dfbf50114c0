import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createFakeServices } from '@test/support/fakeServices';
import { pressControl } from '@test/support/interactions';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { AboutScreen } from './AboutScreen';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

beforeEach(async () => {
  const services = createFakeServices();
  services.config = { ...services.config, supportEmail: 'hola@example.com', appVersion: '2.3.4' };
  await renderWithProviders(<AboutScreen />, services);
});

it('shows the configured version', () => {
  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

it('starts a mail to the configured support address', async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  await pressControl('link', /Write to us/);

  expect(openURL).toHaveBeenCalledWith('mailto:hola@example.com');
});

it('names the support address when the phone has no mail app', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No app handles mailto'));

  await pressControl('link', /Write to us/);

  expect(await screen.findByText('No mail app found. Write to hola@example.com')).toBeOnTheScreen();
});
