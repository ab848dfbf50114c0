import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { getMadridDay } from '../common/madrid-time';
import type { Queryable } from '../database/queryable';
import { StatsRepository } from '../stats/stats.repository';
import { type CountedSave, SavedPlansRepository, type SaveTarget } from './saved-plans.repository';

/**
 * Counts one save per user and plan in the creator's statistics. The first row counts it and
 * removing the last row retracts it, so Undo or a move between collections cannot inflate it.
 */
@Injectable()
export class SaveCounter {
  constructor(
    private readonly savedPlansRepository: SavedPlansRepository,
    private readonly statsRepository: StatsRepository,
    private readonly clock: Clock,
  ) {}

  /** Call before inserting the row. Returns its `countedOn`. */
  async countSave(
    transaction: Queryable,
    userId: string,
    { planId, creatorId }: SaveTarget,
  ): Promise<string | null> {
    if (creatorId === userId) {
      return null;
    }
    const earlierSaves = await this.savedPlansRepository.listCountedSaves(transaction, userId, [
      planId,
    ]);
    if (earlierSaves.length > 0) {
      return earlierSaves[0].countedOn;
    }

    const day = getMadridDay(this.clock.getCurrentTime());
    const isCounted = await this.statsRepository.incrementCounters(
      transaction,
      { planId, day },
      { saves: 1 },
    );
    return isCounted ? day : null;
  }

  /** Call after deleting the rows of `removedSaves`. */
  async retractSaves(
    transaction: Queryable,
    userId: string,
    removedSaves: CountedSave[],
  ): Promise<void> {
    const removedPlanIds = removedSaves.map(({ planId }) => planId);
    const remainingSaves = await this.savedPlansRepository.listCountedSaves(
      transaction,
      userId,
      removedPlanIds,
    );
    const remainingPlanIds = new Set(remainingSaves.map(({ planId }) => planId));
    const planDays = removedSaves.flatMap(({ planId, countedOn }) =>
      countedOn && !remainingPlanIds.has(planId) ? [{ planId, day: countedOn }] : [],
    );
    await this.statsRepository.decrementSaves(transaction, planDays);
  }
}
