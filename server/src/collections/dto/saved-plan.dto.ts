import { ApiProperty } from '@nestjs/swagger';
import { LIMITS } from '../../common/limits';
import { TextProperty, UuidProperty } from '../../common/validation';
import { PlanDetailDto } from '../../plans/dto/plan-detail.dto';

export class SavePlanDto {
  @UuidProperty({ optional: true, nullable: true, description: 'Absent or null means "Any date".' })
  occurrenceId?: string | null;

  @TextProperty({
    maxLength: LIMITS.reminderIdLength,
    optional: true,
    nullable: true,
    description: 'Absent keeps the stored value, and null clears it.',
  })
  reminderId?: string | null;
}

export class RemoveSavedPlanQueryDto {
  @UuidProperty({ optional: true, description: 'Absent selects the "Any date" row.' })
  occurrenceId?: string;
}

export class SavedPlanDto {
  @ApiProperty({ format: 'uuid' })
  collectionId!: string;

  @ApiProperty({ format: 'uuid' })
  planId!: string;

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  occurrenceId!: string | null;

  @ApiProperty({ type: String, nullable: true })
  reminderId!: string | null;

  @ApiProperty()
  savedAt!: Date;
}

export class SavedPlanListDto {
  @ApiProperty({ type: [SavedPlanDto], description: 'Newest first.' })
  items!: SavedPlanDto[];

  @ApiProperty({
    type: [PlanDetailDto],
    description:
      'Each saved plan once, archived ones included, with its saved cancelled occurrences.',
  })
  plans!: PlanDetailDto[];
}
