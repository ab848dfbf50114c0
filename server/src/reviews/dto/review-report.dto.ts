import { ApiProperty } from '@nestjs/swagger';
import { LIMITS } from '../../common/limits';
import { EnumProperty, TextProperty } from '../../common/validation';
import { ReviewDto } from './review.dto';

export const ReportAction = { Remove: 'remove', Dismiss: 'dismiss' } as const;
export type ReportAction = (typeof ReportAction)[keyof typeof ReportAction];

export class ReportReviewDto {
  @TextProperty({ maxLength: LIMITS.reasonLength, multiline: true })
  reason!: string;
}

export class ResolveReportDto {
  @EnumProperty(ReportAction, 'ReportAction', {
    description: '`remove` deletes the review and all its reports; `dismiss` closes this report.',
  })
  action!: ReportAction;
}

export class CreatedReportDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;
}

export class ReviewReportDto extends CreatedReportDto {
  @ApiProperty()
  reason!: string;

  @ApiProperty()
  createdAt!: Date;

  @ApiProperty({ type: ReviewDto })
  review!: ReviewDto;

  @ApiProperty()
  planTitle!: string;
}
