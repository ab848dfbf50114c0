import { Injectable } from '@nestjs/common';
import type { PlanFilterQueryDto } from '../plans/dto/plan-filter-query.dto';
import { PlanFilterResolver } from '../plans/filter/plan-filter-resolver';
import { AREAS } from './areas';
import { AreasRepository } from './areas.repository';
import type { AreaListDto } from './dto/area.dto';

@Injectable()
export class AreasService {
  constructor(
    private readonly areasRepository: AreasRepository,
    private readonly planFilterResolver: PlanFilterResolver,
  ) {}

  /** Ignores the `area` filter, so that each count is what selecting that area would give. */
  async listAreas(query: PlanFilterQueryDto): Promise<AreaListDto> {
    const filter = await this.planFilterResolver.resolveFilter(query);
    const totals = await this.areasRepository.listAreaTotals({ ...filter, area: undefined });
    const items = AREAS.map(({ id, name, neighbourhoods }) => {
      const total = totals.find((row) => row.area === id);
      return {
        id,
        name,
        neighbourhoods,
        planCount: total?.plan_count ?? 0,
        bounds: total?.bounds ?? null,
      };
    });
    return { items };
  }
}
