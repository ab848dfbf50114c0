import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import type { IconName } from '@/theme';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value and opens a sheet to change it. */
export function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
