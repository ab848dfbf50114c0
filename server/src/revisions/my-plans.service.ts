import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { PhotoDto } from '../media/dto/photo.dto';
import { MediaService } from '../media/media.service';
import type { PlanDetailDto } from '../plans/dto/plan-detail.dto';
import { PlanReader } from '../plans/plan-reader';
import type { MyPlanDto } from './dto/my-plan.dto';
import { omitOccurrences, toPlanDraft } from './plan-draft';
import { type PlanState, PlanStatesRepository } from './plan-states.repository';
import { getPlanStatus } from './plan-status';
import { requireOwnPlan } from './require-own-plan';

/** Reads plans as their creator sees them. */
@Injectable()
export class MyPlansService {
  constructor(
    private readonly planStatesRepository: PlanStatesRepository,
    private readonly planReader: PlanReader,
    private readonly mediaService: MediaService,
    private readonly database: Database,
  ) {}

  async listPlans(creatorId: string): Promise<MyPlanDto[]> {
    return this.loadPlans(await this.planStatesRepository.listPlanStates(creatorId));
  }

  async getPlan(creatorId: string, planId: string): Promise<MyPlanDto> {
    const state = await this.planStatesRepository.findPlanState(this.database, planId);
    const [plan] = await this.loadPlans([requireOwnPlan(state, creatorId)]);
    return plan;
  }

  private async loadPlans(states: PlanState[]): Promise<MyPlanDto[]> {
    const [livePlans, photosByKey] = await Promise.all([
      this.planReader.listPlanDetails(states.map((state) => state.planId)),
      this.mediaService.getPhotosByKey(
        states.flatMap((state) => state.revision?.content.photoKeys ?? []),
      ),
    ]);
    const livePlansById = new Map(livePlans.map((plan) => [plan.id, plan]));
    return states.map((state) => toMyPlanDto(state, livePlansById.get(state.planId), photosByKey));
  }
}

function toMyPlanDto(
  { revision, ...state }: PlanState,
  livePlan: PlanDetailDto | undefined,
  photosByKey: Map<string, PhotoDto>,
): MyPlanDto {
  const isLive = state.liveStatus === 'published';
  const liveOccurrences = livePlan?.occurrences ?? [];
  const content = revision
    ? omitOccurrences(revision.content, state.cancelledOccurrenceIds)
    : toPlanDraft(livePlan ?? {}, liveOccurrences);
  const photos = revision
    ? content.photoKeys.flatMap((photoKey) => photosByKey.get(photoKey) ?? [])
    : (livePlan?.photos ?? []);

  return {
    id: state.planId,
    status: getPlanStatus(state.liveStatus, revision?.status ?? null),
    isLive,
    isArchived: state.liveStatus === 'archived',
    revisionId: revision?.id ?? null,
    rejectReason: revision?.rejectReason ?? null,
    archiveReason: state.archiveReason,
    updatedAt: state.updatedAt.toISOString(),
    ...content,
    photoKeys: photos.map((photo) => photo.photoKey),
    photos,
    liveOccurrences: isLive ? liveOccurrences : [],
  };
}
