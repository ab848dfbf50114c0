import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError, createValidationError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { LIMITS } from '../common/limits';
import type { Queryable } from '../database/queryable';
import { PlanNotFoundError } from '../plans/plan-not-found.error';
import { AccountTransactions } from '../users/account-transactions';
import { CollectionsService } from './collections.service';
import type { SavedPlanDto, SavePlanDto } from './dto/saved-plan.dto';
import { SaveCounter } from './save-counter';
import { type SavedPlanKey, SavedPlansRepository, type SaveTarget } from './saved-plans.repository';

type DefaultSaveRequest = SavePlanDto & { planId: string };
type SaveRequest = DefaultSaveRequest & { collectionId: string };

@Injectable()
export class SavedPlansService {
  constructor(
    private readonly accountTransactions: AccountTransactions,
    private readonly collectionsService: CollectionsService,
    private readonly savedPlansRepository: SavedPlansRepository,
    private readonly saveCounter: SaveCounter,
    private readonly clock: Clock,
  ) {}

  savePlan(userId: string, request: SaveRequest): Promise<SavedPlanDto> {
    return this.accountTransactions.runWrite(userId, async (transaction) => {
      await this.collectionsService.assertOwnership(transaction, userId, request.collectionId);
      return this.upsertSavedPlan(transaction, userId, request);
    });
  }

  savePlanToDefaultCollection(userId: string, request: DefaultSaveRequest): Promise<SavedPlanDto> {
    return this.accountTransactions.runWrite(userId, async (transaction, user) => {
      const collectionId = await this.collectionsService.findOrCreateDefaultId(transaction, user);
      return this.upsertSavedPlan(transaction, userId, { ...request, collectionId });
    });
  }

  removeSavedPlan(userId: string, key: SavedPlanKey): Promise<void> {
    return this.accountTransactions.runWrite(userId, async (transaction) => {
      await this.collectionsService.assertOwnership(transaction, userId, key.collectionId);
      const removedSaves = await this.savedPlansRepository.deleteSavedPlan(transaction, key);
      await this.saveCounter.retractSaves(transaction, userId, removedSaves);
    });
  }

  private async upsertSavedPlan(
    transaction: Queryable,
    userId: string,
    request: SaveRequest,
  ): Promise<SavedPlanDto> {
    const { collectionId, planId, occurrenceId = null, reminderId } = request;
    const key = { collectionId, planId, occurrenceId };
    const existingSave = await this.savedPlansRepository.findSavedPlan(transaction, key);
    if (existingSave) {
      return reminderId === undefined
        ? existingSave
        : this.savedPlansRepository.updateReminderId(transaction, key, reminderId);
    }

    const target = await this.getSaveTarget(transaction, key);
    await this.assertBelowLimit(transaction, userId);
    const countedOn = await this.saveCounter.countSave(transaction, userId, target);
    const savedAt = this.clock.getCurrentTime();
    const savedPlan = { ...key, reminderId: reminderId ?? null, savedAt };
    return this.savedPlansRepository.insertSavedPlan(transaction, savedPlan, countedOn);
  }

  private async getSaveTarget(transaction: Queryable, key: SavedPlanKey): Promise<SaveTarget> {
    const target = await this.savedPlansRepository.findSaveTarget(transaction, key);
    if (!target) {
      throw new PlanNotFoundError(key.planId);
    }
    if (key.occurrenceId && !target.hasOccurrence) {
      const message = `occurrenceId (${key.occurrenceId}) does not belong to plan ${key.planId}`;
      throw createValidationError([
        { field: 'occurrenceId', code: FieldErrorCode.NOT_FOUND, message },
      ]);
    }
    return target;
  }

  private async assertBelowLimit(transaction: Queryable, userId: string): Promise<void> {
    const limit = LIMITS.savedPlansPerUser;
    if ((await this.savedPlansRepository.countSavedPlans(transaction, userId)) >= limit) {
      const message = `A user can have at most ${limit} saved plans`;
      throw new ApiError(ErrorCode.SAVED_PLAN_LIMIT_REACHED, message, {
        fieldErrors: [{ field: 'savedPlans', code: FieldErrorCode.TOO_MANY, message, limit }],
      });
    }
  }
}
