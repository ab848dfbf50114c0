import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { Queryable } from '../database/queryable';
import { MediaService } from '../media/media.service';
import type { OccurrenceContent } from '../plans/plan-content';
import { PlanReader } from '../plans/plan-reader';
import { AccountTransactions } from '../users/account-transactions';
import { assignOccurrenceIds } from './assign-occurrence-ids';
import { validateDraft, validateOccurrenceOwnership, validateSubmission } from './draft-rules';
import type { SavePlanDraftDto } from './dto/save-plan-draft.dto';
import { type DraftOccurrence, omitOccurrences, toPlanDraft } from './plan-draft';
import { type PlanState, PlanStatesRepository } from './plan-states.repository';
import { requireOwnPlan } from './require-own-plan';
import { type NewDraft, RevisionsRepository } from './revisions.repository';

/** Every write to a plan or its revisions, a reviewer's too, first locks the creator's user row. */
@Injectable()
export class DraftsService {
  constructor(
    private readonly planStatesRepository: PlanStatesRepository,
    private readonly revisionsRepository: RevisionsRepository,
    private readonly planReader: PlanReader,
    private readonly mediaService: MediaService,
    private readonly accountTransactions: AccountTransactions,
    private readonly clock: Clock,
  ) {}

  /** Creates the plan if `planId` is unused. Unchanged content is ignored, so a retry is safe. */
  async saveDraft(creatorId: string, planId: string, input: SavePlanDraftDto): Promise<void> {
    const now = this.clock.getCurrentTime();
    validateDraft(input, now);

    await this.accountTransactions.runWrite(creatorId, async (transaction) => {
      const state = await this.planStatesRepository.findPlanState(transaction, planId);
      const revision = state && requireOwnPlan(state, creatorId).revision;

      const occurrences = await this.resolveOccurrences(
        transaction,
        planId,
        state,
        input.occurrences,
      );
      const draft = { planId, creatorId, content: toPlanDraft(input, occurrences) };
      if (isDeepStrictEqual(draft.content, revision?.content)) return;

      await this.mediaService.retainPhotos(transaction, creatorId, draft.content.photoKeys);
      if (revision?.status === 'draft') {
        await this.revisionsRepository.updateDraft(transaction, draft, now);
      } else {
        await this.replaceRevision(transaction, draft);
      }
    });
  }

  /** Submitting a pending plan again changes nothing. */
  async submitDraft(creatorId: string, planId: string): Promise<void> {
    await this.accountTransactions.runWrite(creatorId, async (transaction) => {
      const { revision, cancelledOccurrenceIds } = await this.getOwnPlanState(
        transaction,
        creatorId,
        planId,
      );
      if (!revision) {
        throw new ApiError(
          ErrorCode.ALREADY_DECIDED,
          `Plan ${planId} has no draft since its last approval`,
        );
      }
      if (revision.status === 'pending') return;

      const now = this.clock.getCurrentTime();
      const content = omitOccurrences(revision.content, cancelledOccurrenceIds);
      validateSubmission(content, now);
      if (revision.status === 'rejected') {
        await this.replaceRevision(transaction, { planId, creatorId, content });
      }
      await this.revisionsRepository.submitDraft(transaction, planId, now);
    });
  }

  /** Leaves only the live version, if there is one. */
  async discardRevision(creatorId: string, planId: string): Promise<void> {
    await this.accountTransactions.runWrite(creatorId, async (transaction) => {
      await this.getOwnPlanState(transaction, creatorId, planId);
      await this.revisionsRepository.discardCurrentRevision(transaction, planId);
    });
  }

  /** Makes `draft` the plan's current revision, under a new id. A pending one is withdrawn. */
  async replaceRevision(transaction: Queryable, draft: NewDraft): Promise<void> {
    await this.revisionsRepository.discardCurrentRevision(transaction, draft.planId);
    await this.revisionsRepository.insertDraft(transaction, draft, this.clock.getCurrentTime());
  }

  async getOwnPlanState(
    transaction: Queryable,
    creatorId: string,
    planId: string,
  ): Promise<PlanState> {
    return requireOwnPlan(
      await this.planStatesRepository.findPlanState(transaction, planId),
      creatorId,
    );
  }

  /** Refuses other plans' occurrences, drops cancelled ones, and assigns the missing ids. */
  private async resolveOccurrences(
    transaction: Queryable,
    planId: string,
    state: PlanState | undefined,
    occurrences: OccurrenceContent[] = [],
  ): Promise<DraftOccurrence[]> {
    const ids = occurrences.flatMap(({ id }) => id ?? []);
    const foreignIds = await this.planStatesRepository.listForeignOccurrenceIds(
      transaction,
      planId,
      ids,
    );
    validateOccurrenceOwnership(occurrences, foreignIds);

    const liveContent = await this.planReader.findPlanContent(transaction, planId);
    const isUncancelled = ({ id }: OccurrenceContent): boolean =>
      !id || !state?.cancelledOccurrenceIds.includes(id);
    const knownOccurrences = [
      ...(state?.revision?.content.occurrences ?? []),
      ...(liveContent?.occurrences ?? []),
    ];
    return assignOccurrenceIds(
      occurrences.filter(isUncancelled),
      knownOccurrences.filter(isUncancelled),
    );
  }
}
