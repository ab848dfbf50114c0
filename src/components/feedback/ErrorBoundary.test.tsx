import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function ThrowingChild(): never {
  throw new Error('Render failed');
}

beforeAll(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

it('shows an error screen when a child throws', () => {
  render(<ThrowingChild />, { wrapper: ErrorBoundary });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('hides the splash screen when a child throws', () => {
  jest.mocked(SplashScreen.hide).mockClear();

  render(<ThrowingChild />, { wrapper: ErrorBoundary });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('renders the children again on Retry', () => {
  render(<ThrowingChild />, { wrapper: ErrorBoundary });
  screen.rerender(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
