import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { AreaId } from '../../areas/areas';
import { Language } from '../../common/enums';
import { PhotoDto } from '../../media/dto/photo.dto';
import { OccurrenceDto } from './occurrence.dto';
import { DayHoursDto, OpenStatusDto } from './opening-hours.dto';
import { PlanPinDto } from './plan-pin.dto';

export class PlanCreatorDto {
  @ApiProperty({ type: String, format: 'uuid' })
  id!: string;

  @ApiProperty({ type: String })
  displayName!: string;
}

export class PlanSummaryDto extends PlanPinDto {
  @ApiProperty({ type: String })
  title!: string;

  @ApiProperty({ enum: Language, enumName: 'Language' })
  language!: Language;

  @ApiProperty({ enum: AreaId, enumName: 'AreaId' })
  area!: AreaId;

  @ApiProperty({ type: String, nullable: true })
  venueName!: string | null;

  @ApiProperty({ type: PhotoDto, nullable: true })
  coverPhoto!: PhotoDto | null;

  @ApiProperty({
    type: PlanCreatorDto,
    nullable: true,
    description: 'Null only in a saved plan whose creator has deleted their account',
  })
  creator!: PlanCreatorDto | null;

  @ApiProperty({
    type: OccurrenceDto,
    nullable: true,
    description:
      'The first matching occurrence that has not ended, or else the last match. Null for a venue',
  })
  occurrence!: OccurrenceDto | null;

  @ApiProperty({ type: OpenStatusDto, nullable: true, description: 'Null for a dated plan' })
  openStatus!: OpenStatusDto | null;

  @ApiProperty({
    type: DayHoursDto,
    nullable: true,
    description: "A venue's hours on the first matching day of the date filter",
  })
  dayHours!: DayHoursDto | null;

  @ApiProperty({ type: Number, nullable: true, description: 'Null without reviews' })
  ratingAverage!: number | null;

  @ApiProperty({ type: 'integer' })
  reviewCount!: number;

  @ApiPropertyOptional({ type: 'integer', description: 'Present if the request has `origin`' })
  distanceMeters?: number;
}

export class PlanPageDto {
  @ApiProperty({ type: [PlanSummaryDto] })
  items!: PlanSummaryDto[];

  @ApiPropertyOptional({ type: String, description: 'Absent on the last page' })
  nextCursor?: string;
}

export class PlanCountDto {
  @ApiProperty({ type: 'integer' })
  planCount!: number;
}
