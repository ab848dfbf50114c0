import { ApiProperty } from '@nestjs/swagger';

export class OccurrenceDto {
  @ApiProperty({ type: String, format: 'uuid' })
  id!: string;

  @ApiProperty({ type: String, format: 'date-time' })
  startsAt!: string;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  endsAt!: string | null;

  @ApiProperty({
    type: String,
    format: 'date-time',
    description: '`endsAt`, or two hours after `startsAt`. The end is excluded',
  })
  effectiveEndsAt!: string;
}

export class OccurrenceDetailDto extends OccurrenceDto {
  @ApiProperty({ type: String, format: 'date', description: 'The first day that it overlaps' })
  firstDay!: string;

  @ApiProperty({ type: String, format: 'date', description: 'The last day that it overlaps' })
  lastDay!: string;

  @ApiProperty({ type: Boolean })
  isCancelled!: boolean;
}
