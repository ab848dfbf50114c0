import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { Queryable } from '../database/queryable';
import type { PlanPublication } from '../plans/plan-content';
import { PlanPublisher } from '../plans/plan-publisher';
import { AccountTransactions } from '../users/account-transactions';
import { UsersRepository } from '../users/users.repository';
import { PendingRevisionsRepository, type SubmittedRevision } from './pending-revisions.repository';

@Injectable()
export class RevisionDecisionsService {
  constructor(
    private readonly pendingRevisionsRepository: PendingRevisionsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly planPublisher: PlanPublisher,
    private readonly accountTransactions: AccountTransactions,
    private readonly clock: Clock,
  ) {}

  async approveRevision(id: string, reviewerId: string): Promise<void> {
    const now = this.clock.getCurrentTime();
    await this.accountTransactions.runWrite(reviewerId, async (transaction) => {
      const publication = await this.lockPendingRevision(transaction, id);
      await this.planPublisher.publishPlan(transaction, publication);
      await this.pendingRevisionsRepository.markApproved(transaction, id, reviewerId, now);
    });
  }

  async rejectRevision(id: string, reviewerId: string, reason: string): Promise<void> {
    const now = this.clock.getCurrentTime();
    await this.accountTransactions.runWrite(reviewerId, async (transaction) => {
      await this.lockPendingRevision(transaction, id);
      await this.pendingRevisionsRepository.markRejected(transaction, id, reviewerId, reason, now);
    });
  }

  private async lockPendingRevision(transaction: Queryable, id: string): Promise<PlanPublication> {
    const { creatorId } = await this.getSubmittedRevision(transaction, id);
    await this.usersRepository.lockUser(transaction, creatorId);

    // The status may have changed during the wait for the lock.
    const revision = await this.getSubmittedRevision(transaction, id);
    if (revision.status === 'pending') return revision;
    const code =
      revision.status === 'withdrawn' ? ErrorCode.REVISION_WITHDRAWN : ErrorCode.ALREADY_DECIDED;
    throw new ApiError(code, `Revision ${id} is ${revision.status}, not pending`);
  }

  private async getSubmittedRevision(
    transaction: Queryable,
    id: string,
  ): Promise<SubmittedRevision> {
    const revision = await this.pendingRevisionsRepository.findSubmittedRevision(transaction, id);
    if (!revision)
      throw new ApiError(ErrorCode.NOT_FOUND, `No submitted revision has the id ${id}`);
    return revision;
  }
}
