import { ApiProperty } from '@nestjs/swagger';
import { PhotoDto } from '../../media/dto/photo.dto';
import { OccurrenceDetailDto } from './occurrence.dto';
import { OpeningHoursDto } from './opening-hours.dto';
import { PlanSummaryDto } from './plan-summary.dto';

export class PlanDetailDto extends PlanSummaryDto {
  @ApiProperty({ type: String })
  body!: string;

  @ApiProperty({ type: String, description: "The creator's signed tip" })
  recommendation!: string;

  @ApiProperty({ type: String })
  address!: string;

  @ApiProperty({ type: String, nullable: true })
  websiteUrl!: string | null;

  @ApiProperty({ type: [PhotoDto] })
  photos!: PhotoDto[];

  @ApiProperty({
    type: [OccurrenceDetailDto],
    description: 'Every uncancelled occurrence, past ones included, ordered by start',
  })
  occurrences!: OccurrenceDetailDto[];

  @ApiProperty({ type: [OpeningHoursDto], description: 'Ordered by `weekday`, then `opens`' })
  openingHours!: OpeningHoursDto[];

  @ApiProperty({ type: 'integer' })
  creatorFollowerCount!: number;

  @ApiProperty({ type: Boolean, description: 'False only in a saved plan that has been archived' })
  isAvailable!: boolean;
}
