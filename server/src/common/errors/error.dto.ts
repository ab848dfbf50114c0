import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { ErrorCode } from './error-code';
import { FieldErrorCode } from './field-error-code';

export class FieldErrorDto {
  @ApiProperty({ description: 'A dotted path, such as `occurrences.2.startsAt`.' })
  field!: string;

  @ApiProperty({ enum: FieldErrorCode, enumName: 'FieldErrorCode' })
  code!: FieldErrorCode;

  @ApiProperty()
  message!: string;

  @ApiPropertyOptional({ description: 'The limit that the value exceeds.' })
  limit?: number;
}

export class ErrorDto {
  @ApiProperty()
  statusCode!: number;

  @ApiProperty({ enum: ErrorCode, enumName: 'ErrorCode' })
  code!: ErrorCode;

  @ApiProperty({ description: 'Technical English, not for display.' })
  message!: string;

  @ApiPropertyOptional({ type: [FieldErrorDto] })
  fieldErrors?: FieldErrorDto[];

  @ApiPropertyOptional({ description: 'With status 429: the value of the Retry-After header.' })
  retryAfterSeconds?: number;
}
