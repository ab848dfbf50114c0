import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './FieldError';

it('announces an error to screen readers when it appears', () => {
  render(<FieldError />);

  screen.rerender(<FieldError message="Enter a name." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a name.'],
  ]);
});
