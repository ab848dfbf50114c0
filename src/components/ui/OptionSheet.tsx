import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme';

import { Checkmark } from './Checkmark';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing an option calls `onClose` and then `onChange`. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            trailing={<Checkmark isChecked={option.value === value} />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
