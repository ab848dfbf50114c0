import { ApiProperty } from '@nestjs/swagger';
import { ApplicationStatus } from '../application-status';
import { CreateApplicationDto } from './create-application.dto';

export class ApplicationDto extends CreateApplicationDto {
  @ApiProperty({ type: String, format: 'uuid' })
  id!: string;

  @ApiProperty({ enum: ApplicationStatus, enumName: 'ApplicationStatus' })
  status!: ApplicationStatus;

  @ApiProperty({ type: String, nullable: true, description: 'Set if the status is rejected' })
  reason!: string | null;

  @ApiProperty({ type: String, format: 'date-time' })
  createdAt!: string;
}
