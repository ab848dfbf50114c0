import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { Queryable } from '../database/queryable';
import { PlanPublisher } from '../plans/plan-publisher';
import { AccountTransactions } from '../users/account-transactions';
import { UsersRepository } from '../users/users.repository';
import { DraftsService } from './drafts.service';
import { type PlanState, PlanStatesRepository } from './plan-states.repository';
import { RevisionsRepository } from './revisions.repository';

/** Removes content from public view, which needs no review. */
@Injectable()
export class TakedownsService {
  constructor(
    private readonly planStatesRepository: PlanStatesRepository,
    private readonly revisionsRepository: RevisionsRepository,
    private readonly draftsService: DraftsService,
    private readonly planPublisher: PlanPublisher,
    private readonly usersRepository: UsersRepository,
    private readonly accountTransactions: AccountTransactions,
    private readonly clock: Clock,
  ) {}

  /** Deletes a plan that was never published, and archives any other. */
  async deleteOwnPlan(creatorId: string, planId: string): Promise<void> {
    await this.accountTransactions.runWrite(creatorId, async (transaction) => {
      const state = await this.draftsService.getOwnPlanState(transaction, creatorId, planId);
      if (state.liveStatus === null) {
        await this.revisionsRepository.discardCurrentRevision(transaction, planId);
      } else {
        await this.archiveLockedPlan(transaction, state, creatorId, null);
      }
    });
  }

  async archiveAnyPlan(planId: string, reviewerId: string, reason: string): Promise<void> {
    await this.accountTransactions.runWrite(reviewerId, async (transaction) => {
      const unlockedState = await this.planStatesRepository.findPlanState(transaction, planId);
      const creatorId = unlockedState?.liveStatus && unlockedState.creatorId;
      if (!creatorId) throw new ApiError(ErrorCode.NOT_FOUND, `Plan ${planId} is not published`);

      await this.usersRepository.lockUser(transaction, creatorId);
      const state = await this.draftsService.getOwnPlanState(transaction, creatorId, planId);
      await this.archiveLockedPlan(transaction, state, reviewerId, reason);
    });
  }

  async cancelOccurrence(creatorId: string, planId: string, occurrenceId: string): Promise<void> {
    await this.accountTransactions.runWrite(creatorId, async (transaction) => {
      await this.draftsService.getOwnPlanState(transaction, creatorId, planId);
      if (!(await this.planPublisher.cancelOccurrence(transaction, planId, occurrenceId))) {
        throw new ApiError(
          ErrorCode.NOT_FOUND,
          `Plan ${planId} has no live occurrence ${occurrenceId}`,
        );
      }
    });
  }

  /** A submitted edit is withdrawn, and its content is kept as a draft. */
  private async archiveLockedPlan(
    transaction: Queryable,
    { planId, creatorId, revision }: PlanState,
    userId: string,
    reason: string | null,
  ): Promise<void> {
    if (await this.planPublisher.archivePlan(transaction, planId)) {
      const now = this.clock.getCurrentTime();
      await this.planStatesRepository.recordArchival(transaction, { planId, userId, reason }, now);
    }
    if (creatorId && revision && revision.status !== 'draft') {
      await this.draftsService.replaceRevision(transaction, {
        planId,
        creatorId,
        content: revision.content,
      });
    }
  }
}
