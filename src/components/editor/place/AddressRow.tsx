import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Checkmark } from '@/components/ui/Checkmark';
import { ListRow } from '@/components/ui/ListRow';
import { getAreaName } from '@/constants/areas';
import type { AreaId, GeocodePrecision } from '@/store/api/api.generated';
import { spacing } from '@/theme';

interface AddressRowProps {
  label: string;
  area: AreaId | null;
  precision?: GeocodePrecision;
  /** Makes the row a suggestion. Otherwise it shows the address that the pin marks. */
  onSelect?: () => void;
}

export function AddressRow({ label, area, precision, onSelect }: AddressRowProps): ReactElement {
  const { t } = useTranslation();
  const isApproximate = precision === 'nearestNumber' || precision === 'street';
  const details = [
    area && getAreaName(area),
    isApproximate && t(`editor.place.precisions.${precision}`),
  ];

  return (
    <ListRow
      icon={onSelect ? 'location-outline' : 'location'}
      title={label}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Checkmark isChecked={!onSelect} />}
      onPress={onSelect}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
