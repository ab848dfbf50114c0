import { ApiProperty } from '@nestjs/swagger';
import { AreaId } from '../../areas/areas';
import { Language, PlanCategory } from '../../common/enums';
import { PhotoDto } from '../../media/dto/photo.dto';
import { OccurrenceDetailDto } from '../../plans/dto/occurrence.dto';
import { OpeningHoursDto } from '../../plans/dto/opening-hours.dto';
import { PlanStatus } from '../plan-status';

export class DraftOccurrenceDto {
  @ApiProperty({ type: String, format: 'uuid' })
  id!: string;

  @ApiProperty({ type: String, format: 'date-time' })
  startsAt!: string;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  endsAt!: string | null;
}

/** A plan as its creator edits it: the current revision's content, or else the live content. */
export class MyPlanDto {
  @ApiProperty({ type: String, format: 'uuid' })
  id!: string;

  @ApiProperty({ enum: PlanStatus, enumName: 'PlanStatus' })
  status!: PlanStatus;

  @ApiProperty({ type: Boolean, description: 'A version is public; status may be that of an edit' })
  isLive!: boolean;

  @ApiProperty({ type: Boolean, description: 'Taken down; status may be that of a resubmission' })
  isArchived!: boolean;

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  revisionId!: string | null;

  @ApiProperty({ type: String, nullable: true })
  rejectReason!: string | null;

  @ApiProperty({ type: String, nullable: true, description: 'Set if a reviewer archived the plan' })
  archiveReason!: string | null;

  @ApiProperty({ type: String, format: 'date-time' })
  updatedAt!: string;

  @ApiProperty({ type: String, nullable: true })
  title!: string | null;

  @ApiProperty({ enum: PlanCategory, enumName: 'PlanCategory', nullable: true })
  category!: PlanCategory | null;

  @ApiProperty({ enum: Language, enumName: 'Language', nullable: true })
  language!: Language | null;

  @ApiProperty({ type: String, nullable: true })
  body!: string | null;

  @ApiProperty({ type: String, nullable: true })
  recommendation!: string | null;

  @ApiProperty({ type: [String] })
  photoKeys!: string[];

  @ApiProperty({ type: [PhotoDto], description: 'In the order of photoKeys' })
  photos!: PhotoDto[];

  @ApiProperty({ type: String, nullable: true })
  venueName!: string | null;

  @ApiProperty({ type: String, nullable: true })
  address!: string | null;

  @ApiProperty({ type: Number, nullable: true })
  lat!: number | null;

  @ApiProperty({ type: Number, nullable: true })
  lon!: number | null;

  @ApiProperty({ enum: AreaId, enumName: 'AreaId', nullable: true })
  area!: AreaId | null;

  @ApiProperty({ type: Number, nullable: true })
  priceMin!: number | null;

  @ApiProperty({ type: Number, nullable: true })
  priceMax!: number | null;

  @ApiProperty({ type: String, nullable: true })
  websiteUrl!: string | null;

  @ApiProperty({ type: [DraftOccurrenceDto], description: 'Uncancelled, past ones included' })
  occurrences!: DraftOccurrenceDto[];

  @ApiProperty({ type: [OpeningHoursDto] })
  openingHours!: OpeningHoursDto[];

  @ApiProperty({ type: [OccurrenceDetailDto], description: 'The uncancelled public occurrences' })
  liveOccurrences!: OccurrenceDetailDto[];
}

export class MyPlanListDto {
  @ApiProperty({ type: [MyPlanDto], description: 'Most recently updated first' })
  items!: MyPlanDto[];
}
