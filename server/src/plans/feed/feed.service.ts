import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Environment } from '../../config/environment';
import type { PlanListQueryDto } from '../dto/plan-filter-query.dto';
import type { PlanPageDto } from '../dto/plan-summary.dto';
import type { PlanFilter } from '../filter/plan-filter';
import { PlanFilterResolver } from '../filter/plan-filter-resolver';
import { toFeedItem } from '../plan-mappers';
import type { FeedRow } from '../plan-rows';
import { decodeFeedCursor, encodeFeedCursor, type FeedCursor } from './feed-cursor';
import { selectFeedTiers } from './feed-tiers';
import { FeedRepository } from './feed.repository';

interface FeedEntry {
  tierIndex: number;
  row: FeedRow;
}

@Injectable()
export class FeedService {
  constructor(
    private readonly feedRepository: FeedRepository,
    private readonly planFilterResolver: PlanFilterResolver,
    private readonly clock: Clock,
    private readonly environment: Environment,
  ) {}

  async listPlans(query: PlanListQueryDto): Promise<PlanPageDto> {
    const context = { now: this.clock.getCurrentTime(), publicUrl: this.environment.PUBLIC_URL };
    const cursor = query.cursor === undefined ? undefined : decodeFeedCursor(query.cursor);
    const filter = await this.planFilterResolver.resolveFilter(
      query,
      cursor?.listedAt ?? context.now,
    );

    const entries = await this.collectEntries(query, filter, cursor);
    const pageEntries = entries.slice(0, query.limit);
    const lastEntry = entries.length > query.limit ? pageEntries.at(-1) : undefined;
    return {
      items: pageEntries.map(({ row }) => toFeedItem(row, filter, context)),
      nextCursor:
        lastEntry &&
        encodeFeedCursor({
          listedAt: filter.now,
          tierIndex: lastEntry.tierIndex,
          lastKey: { sortValue: lastEntry.row.sort_value, planId: lastEntry.row.id },
        }),
    };
  }

  /** Reads tier after tier until there is more than a page, which proves that another follows. */
  private async collectEntries(
    { limit, sort }: PlanListQueryDto,
    filter: PlanFilter,
    cursor: FeedCursor | undefined,
  ): Promise<FeedEntry[]> {
    const remainingTiers = [...selectFeedTiers(filter, sort).entries()].slice(cursor?.tierIndex);
    const entries: FeedEntry[] = [];
    for (const [tierIndex, tier] of remainingTiers) {
      const rows = await this.feedRepository.listTierRows(filter, tier, {
        rowLimit: limit + 1,
        missingRowCount: limit + 1 - entries.length,
        afterKey: tierIndex === cursor?.tierIndex ? cursor.lastKey : undefined,
      });
      entries.push(...rows.map((row) => ({ tierIndex, row })));
      if (entries.length > limit) {
        break;
      }
    }
    return entries;
  }
}
