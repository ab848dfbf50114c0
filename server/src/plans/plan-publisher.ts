import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import type { Queryable } from '../database/queryable';
import type { PlanPublication } from './plan-content';
import { LivePlansRepository } from './publisher/live-plans.repository';
import { SchedulesRepository } from './publisher/schedules.repository';

/**
 * The only writer of live content and its derived columns. Each method runs in the caller's
 * transaction, and the caller has validated the content and checked the permissions.
 */
@Injectable()
export class PlanPublisher {
  constructor(
    private readonly livePlansRepository: LivePlansRepository,
    private readonly schedulesRepository: SchedulesRepository,
    private readonly clock: Clock,
  ) {}

  /**
   * Creates the live plan or replaces its content. An occurrence keeps its id, one that the
   * content omits is kept as cancelled, and a cancelled one stays cancelled.
   */
  async publishPlan(transaction: Queryable, publication: PlanPublication): Promise<void> {
    const { planId, content } = publication;
    if (content.occurrences.length > 0 && content.openingHours.length > 0) {
      throw new Error(`Plan ${planId} must not have both occurrences and openingHours`);
    }
    await this.livePlansRepository.upsertPlan(
      transaction,
      publication,
      this.clock.getCurrentTime(),
    );
    await this.livePlansRepository.upsertSearchVector(transaction, publication);
    await this.schedulesRepository.replaceOpeningHours(transaction, planId, content.openingHours);
    await this.schedulesRepository.replaceOccurrences(transaction, planId, content.occurrences);
    await this.schedulesRepository.updateDerivedColumns(transaction, planId);
  }

  /** Returns false if the plan has no such occurrence. Cancelling twice has no further effect. */
  async cancelOccurrence(
    transaction: Queryable,
    planId: string,
    occurrenceId: string,
  ): Promise<boolean> {
    // Without the lock, two cancellations would each derive columns that miss the other.
    await this.livePlansRepository.lockPlan(transaction, planId);
    const isFound = await this.schedulesRepository.cancelOccurrence(
      transaction,
      planId,
      occurrenceId,
    );
    await this.schedulesRepository.updateDerivedColumns(transaction, planId);
    return isFound;
  }

  /** Returns false if no published plan has the id. */
  archivePlan(transaction: Queryable, planId: string): Promise<boolean> {
    return this.livePlansRepository.archivePlan(transaction, planId);
  }

  /**
   * Archives a creator's plans and erases their texts and photos, ahead of the account's deletion.
   * The title, price, address and dates stay for the users who saved a plan.
   */
  archiveCreatorPlans(transaction: Queryable, creatorId: string): Promise<void> {
    return this.livePlansRepository.archiveCreatorPlans(transaction, creatorId);
  }
}
