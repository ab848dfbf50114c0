import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkmark } from '@/components/ui/Checkmark';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { AREAS } from '@/constants/contract.generated';
import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import type { AreaId } from '@/store/api/api.generated';
import { useListAreasQuery } from '@/store/api/plansApi';

interface AreaSheetProps {
  /** `areaId` is null for the whole city. */
  onSelect: (areaId: AreaId | null) => void;
  onClose: () => void;
}

/** The districts. Their names are bundled, so only the counts wait for the server. */
export function AreaSheet({ onSelect, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { area: selectedAreaId = null, ...otherFilters } = usePlanFilters();
  const countedAreas = useListAreasQuery(otherFilters).currentData?.items;
  const options = [{ id: null, name: t('map.areas.wholeCity'), neighbourhoods: [] }, ...AREAS];

  function formatPlanCount(areaId: AreaId | null): string | undefined {
    const count = countedAreas
      ?.filter(({ id }) => areaId === null || id === areaId)
      .reduce((total, { planCount }) => total + planCount, 0);
    return count === undefined ? undefined : t('map.planCount', { count });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('map.areas.title')}>
      <View role="radiogroup">
        {options.map(({ id, name, neighbourhoods }) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={id === selectedAreaId}
            title={name}
            subtitle={neighbourhoods.join(', ')}
            value={formatPlanCount(id)}
            leading={<Checkmark isChecked={id === selectedAreaId} />}
            hasChevron={false}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
