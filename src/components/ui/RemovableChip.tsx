import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Pill
      background="primaryTint"
      border="primaryTint"
      aria-label={t('common.removeItem', { label })}
      onPress={onRemove}
    >
      <Text variant="control" color="primary" numberOfLines={1}>
        {label}
      </Text>
      <Icon name="close" size={15} color="primary" />
    </Pill>
  );
}
