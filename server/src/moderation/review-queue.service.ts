import { Injectable } from '@nestjs/common';
import { ApplicationsService } from '../applications/applications.service';
import { Clock } from '../common/clock';
import { MediaService } from '../media/media.service';
import { PlanReader } from '../plans/plan-reader';
import { ReportsService } from '../reviews/reports.service';
import type { PendingRevisionDto, ReviewQueueDto } from './dto/review-queue.dto';
import { PendingRevisionsRepository } from './pending-revisions.repository';
import { toPlanPreview } from './plan-preview';

@Injectable()
export class ReviewQueueService {
  constructor(
    private readonly pendingRevisionsRepository: PendingRevisionsRepository,
    private readonly applicationsService: ApplicationsService,
    private readonly reportsService: ReportsService,
    private readonly planReader: PlanReader,
    private readonly mediaService: MediaService,
    private readonly clock: Clock,
  ) {}

  async getReviewQueue(): Promise<ReviewQueueDto> {
    const [revisions, applications, reports] = await Promise.all([
      this.listPendingRevisions(),
      this.applicationsService.listPendingApplications(),
      this.reportsService.listOpenReports(),
    ]);
    return { revisions, applications, reports };
  }

  private async listPendingRevisions(): Promise<PendingRevisionDto[]> {
    const revisions = await this.pendingRevisionsRepository.listPendingRevisions();
    const [livePlans, photosByKey] = await Promise.all([
      this.planReader.listPlanDetails(revisions.map((revision) => revision.planId)),
      this.mediaService.getPhotosByKey(revisions.flatMap((revision) => revision.content.photoKeys)),
    ]);
    const now = this.clock.getCurrentTime();

    const items = revisions.map((revision) => {
      const livePlan = livePlans.find((plan) => plan.id === revision.planId) ?? null;
      return {
        id: revision.id,
        planId: revision.planId,
        submittedAt: revision.submittedAt.toISOString(),
        proposedPlan: toPlanPreview(revision, { livePlan, photosByKey, now }),
        livePlan,
        archiveReason: revision.archiveReason,
      };
    });
    return items.sort((first, second) => getStartTime(first) - getStartTime(second));
  }
}

/** A venue has no start, and sorts last. */
function getStartTime({ proposedPlan: { occurrence } }: PendingRevisionDto): number {
  return occurrence ? Date.parse(occurrence.startsAt) : Number.MAX_SAFE_INTEGER;
}
