import { Injectable } from '@nestjs/common';
import { DEFAULT_PAGE_SIZE } from '../../common/pagination/page-query.dto';
import { Database } from '../../database/database';
import { prepareStatement } from '../../database/queryable';
import type { PlanFilter } from '../filter/plan-filter';
import { PlanFilterSql } from '../filter/plan-filter-sql';
import type { FeedRow } from '../plan-rows';
import { buildTierStatement, type TierSlice } from './feed-sql';
import type { FeedTier } from './feed-tiers';

/**
 * Planning a page costs more than running it, so the frequent statements are prepared. The others
 * are not: the best plan for a selective filter depends on its value, and each prepared variant
 * holds memory in every connection.
 */
function isFrequentStatement(filter: PlanFilter, { rowLimit }: TierSlice): boolean {
  const { datePreset, dateWindow, area, bounds, tsQuery, creatorId, planIds } = filter;
  const dayRange = datePreset ? undefined : dateWindow;
  const selectiveFilters = [dayRange, area, bounds, tsQuery, creatorId, planIds];
  return (
    selectiveFilters.every((value) => value === undefined) && rowLimit === DEFAULT_PAGE_SIZE + 1
  );
}

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  async listTierRows(filter: PlanFilter, tier: FeedTier, slice: TierSlice): Promise<FeedRow[]> {
    const isPrepared = isFrequentStatement(filter, slice);
    const sql = new PlanFilterSql(filter, { useGenericPlan: isPrepared });
    const text = buildTierStatement(sql, tier, slice);
    const statement = isPrepared ? prepareStatement(text) : text;
    const { rows } = await this.database.query<FeedRow>(statement, sql.values);
    return rows;
  }
}
