import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  'aria-label': string;
  disabled?: boolean;
}

export function Switch({ isOn, onChange, ...touchableProps }: SwitchProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
