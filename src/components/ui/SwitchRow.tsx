import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
