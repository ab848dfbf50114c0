import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApplicationsService } from '../applications/applications.service';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { UuidParam } from '../common/validation';
import { TakedownsService } from '../revisions/takedowns.service';
import { ModerationReasonDto } from './dto/moderation-reason.dto';
import { ReviewQueueDto } from './dto/review-queue.dto';
import { ReviewQueueService } from './review-queue.service';
import { RevisionDecisionsService } from './revision-decisions.service';

@Roles(UserRole.Reviewer)
@Controller()
export class ModerationController {
  constructor(
    private readonly reviewQueueService: ReviewQueueService,
    private readonly revisionDecisionsService: RevisionDecisionsService,
    private readonly applicationsService: ApplicationsService,
    private readonly takedownsService: TakedownsService,
  ) {}

  @Get('review-queue')
  @ApiOkResponse({ type: ReviewQueueDto })
  getReviewQueue(): Promise<ReviewQueueDto> {
    return this.reviewQueueService.getReviewQueue();
  }

  @Post('review-queue/revisions/:id/approve')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  approveRevision(
    @CurrentUser() reviewer: AuthenticatedUser,
    @UuidParam('id') revisionId: string,
  ): Promise<void> {
    return this.revisionDecisionsService.approveRevision(revisionId, reviewer.id);
  }

  @Post('review-queue/revisions/:id/reject')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  rejectRevision(
    @CurrentUser() reviewer: AuthenticatedUser,
    @UuidParam('id') revisionId: string,
    @Body() { reason }: ModerationReasonDto,
  ): Promise<void> {
    return this.revisionDecisionsService.rejectRevision(revisionId, reviewer.id, reason);
  }

  @Post('review-queue/applications/:id/approve')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  approveApplication(
    @CurrentUser() reviewer: AuthenticatedUser,
    @UuidParam('id') applicationId: string,
  ): Promise<void> {
    return this.applicationsService.approveApplication(applicationId, reviewer.id);
  }

  @Post('review-queue/applications/:id/reject')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  rejectApplication(
    @CurrentUser() reviewer: AuthenticatedUser,
    @UuidParam('id') applicationId: string,
    @Body() { reason }: ModerationReasonDto,
  ): Promise<void> {
    return this.applicationsService.rejectApplication(applicationId, reviewer.id, reason);
  }

  @Post('plans/:id/archive')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  archivePlan(
    @CurrentUser() reviewer: AuthenticatedUser,
    @UuidParam('id') planId: string,
    @Body() { reason }: ModerationReasonDto,
  ): Promise<void> {
    return this.takedownsService.archiveAnyPlan(planId, reviewer.id, reason);
  }
}
