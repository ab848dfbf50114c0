import type { AreaId } from '@/store/api/api.generated';

import { AREAS } from './contract.generated';

const AREA_NAMES = Object.fromEntries(AREAS.map(({ id, name }) => [id, name]));

export function getAreaName(areaId: AreaId): string {
  return AREA_NAMES[areaId];
}
