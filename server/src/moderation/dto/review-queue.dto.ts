import { ApiProperty } from '@nestjs/swagger';
import { ApplicationDto } from '../../applications/dto/application.dto';
import { PlanDetailDto } from '../../plans/dto/plan-detail.dto';
import { ReviewReportDto } from '../../reviews/dto/review-report.dto';

export class PendingRevisionDto {
  @ApiProperty({ type: String, format: 'uuid', description: 'The id to approve or reject' })
  id!: string;

  @ApiProperty({ type: String, format: 'uuid' })
  planId!: string;

  @ApiProperty({ type: String, format: 'date-time' })
  submittedAt!: string;

  @ApiProperty({ type: PlanDetailDto, description: 'What the public would see after approval' })
  proposedPlan!: PlanDetailDto;

  @ApiProperty({
    type: PlanDetailDto,
    nullable: true,
    description: 'The last approved version, even if archived. Null for a new plan',
  })
  livePlan!: PlanDetailDto | null;

  @ApiProperty({ type: String, nullable: true, description: 'Set if a reviewer archived the plan' })
  archiveReason!: string | null;
}

export class ReviewQueueDto {
  @ApiProperty({ type: [PendingRevisionDto], description: 'Soonest start first, then venues' })
  revisions!: PendingRevisionDto[];

  @ApiProperty({ type: [ApplicationDto], description: 'Oldest first' })
  applications!: ApplicationDto[];

  @ApiProperty({ type: [ReviewReportDto] })
  reports!: ReviewReportDto[];
}
