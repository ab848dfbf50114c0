import { Injectable } from '@nestjs/common';
import { PageQueryDto } from '../../common/pagination/page-query.dto';
import { Database } from '../../database/database';
import { prepareStatement } from '../../database/queryable';
import type { PlanFilter } from '../filter/plan-filter';
import { PlanFilterSql } from '../filter/plan-filter-sql';
import type { FeedRow } from '../plan-rows';
import { buildTierStatement, type TierSlice } from './feed-sql';
import type { FeedTier } from './feed-tiers';

const DEFAULT_PAGE_SIZE = new PageQueryDto().limit;

/**
 * Planning a page costs more than running it, so the frequent statements are prepared. The others
 * are not: the best plan for a selective filter depends on its value, and each prepared variant
 * holds memory in every connection.
 */
function isFrequentStatement(filter: PlanFilter, { rowLimit }: TierSlice): boolean {
  const { area, bounds, searchQuery, creatorId, planIds } = filter;
  const hasSelectiveFilter = [area, bounds, searchQuery, creatorId, planIds].some(Boolean);
  return !hasSelectiveFilter && rowLimit === DEFAULT_PAGE_SIZE + 1;
}

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  async listTierRows(filter: PlanFilter, tier: FeedTier, slice: TierSlice): Promise<FeedRow[]> {
    const sql = new PlanFilterSql(filter);
    const text = buildTierStatement(sql, tier, slice);
    const statement = isFrequentStatement(filter, slice) ? prepareStatement(text) : text;
    const { rows } = await this.database.query<FeedRow>(statement, sql.values);
    return rows;
  }
}
