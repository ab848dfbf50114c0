import { ApiProperty } from '@nestjs/swagger';
import { NumberProperty, TimeProperty } from '../../common/validation';

export class TimeRangeDto {
  @TimeProperty()
  opens!: string;

  @TimeProperty({ description: '`closes <= opens` means that the range ends on the next day' })
  closes!: string;
}

export class OpeningHoursDto extends TimeRangeDto {
  @NumberProperty({ minimum: 0, maximum: 6, maxDecimalPlaces: 0, description: '0 is Sunday' })
  weekday!: number;
}

export class DayHoursDto {
  @ApiProperty({ type: String, format: 'date' })
  day!: string;

  @ApiProperty({ type: [TimeRangeDto], description: 'The ranges that start on `day`, in order' })
  ranges!: TimeRangeDto[];
}

export class OpenStatusDto {
  @ApiProperty({ type: Boolean })
  isOpen!: boolean;

  @ApiProperty({
    type: String,
    format: 'date-time',
    nullable: true,
    description: 'The instant at which `isOpen` next changes; null if the venue never closes',
  })
  changesAt!: string | null;
}
