import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

// Unit tests run on the iOS preset, whose BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('delivers a press to the most recently mounted caller only', () => {
  const [onLowerBack, onUpperBack] = [jest.fn(), jest.fn()];
  const lowerHook = renderHook(() => useAndroidBack(() => onLowerBack()));
  renderHook(() => useAndroidBack(onUpperBack));
  lowerHook.rerender({});

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onUpperBack).toHaveBeenCalledTimes(1);
  expect(onLowerBack).not.toHaveBeenCalled();
});

it('delivers a press to the earlier caller once the later one has unmounted', () => {
  const onLowerBack = jest.fn();
  renderHook(() => useAndroidBack(onLowerBack));
  renderHook(() => useAndroidBack(jest.fn())).unmount();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onLowerBack).toHaveBeenCalledTimes(1);
});
