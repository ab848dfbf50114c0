import { ApiProperty } from '@nestjs/swagger';
import { PlanCategory } from '../../common/enums';
import { PatternProperty } from '../../common/validation';

export class PlanCalendarQueryDto {
  @PatternProperty(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, { description: 'YYYY-MM' })
  month!: string;
}

export class CalendarDayDto {
  @ApiProperty({ type: String, format: 'date' })
  day!: string;

  @ApiProperty({ type: 'integer', description: 'Dated plans that overlap the day' })
  planCount!: number;

  @ApiProperty({
    enum: PlanCategory,
    enumName: 'PlanCategory',
    isArray: true,
    description: 'The most frequent first',
  })
  categories!: PlanCategory[];
}

export class PlanCalendarDto {
  @ApiProperty({ type: [CalendarDayDto], description: 'Only the days that have a dated plan' })
  items!: CalendarDayDto[];
}
