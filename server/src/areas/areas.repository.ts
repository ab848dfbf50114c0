import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { PlanFilter } from '../plans/filter/plan-filter';
import { PlanFilterSql } from '../plans/filter/plan-filter-sql';
import type { AreaId } from './areas';
import type { BoundingBoxDto } from './dto/area.dto';

export interface AreaTotalRow {
  area: AreaId;
  plan_count: number;
  bounds: BoundingBoxDto;
}

@Injectable()
export class AreasRepository {
  constructor(private readonly database: Database) {}

  /** Returns one row for each area that has a matching plan. */
  async listAreaTotals(filter: PlanFilter): Promise<AreaTotalRow[]> {
    const sql = new PlanFilterSql(filter);
    const { rows } = await this.database.query<AreaTotalRow>(
      `SELECT area, count(*) AS plan_count,
         json_build_object(
           'west', min(lon), 'south', min(lat), 'east', max(lon), 'north', max(lat)
         ) AS bounds
       FROM plans
       WHERE ${sql.matchPlan()}
       GROUP BY area`,
      sql.values,
    );
    return rows;
  }
}
