import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { LIMITS } from '../../common/limits';
import { NumberProperty, TextProperty } from '../../common/validation';

export class WriteReviewDto {
  @NumberProperty({ minimum: LIMITS.minRating, maximum: LIMITS.maxRating, maxDecimalPlaces: 0 })
  rating!: number;

  @TextProperty({ minLength: 0, maxLength: LIMITS.reviewLength, multiline: true, optional: true })
  text?: string;
}

export class AuthorDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty()
  displayName!: string;
}

export class AuthorListDto {
  @ApiProperty({ type: [AuthorDto] })
  items!: AuthorDto[];
}

export class ReviewDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  planId!: string;

  @ApiProperty({ type: AuthorDto })
  author!: AuthorDto;

  @ApiProperty({ type: 'integer' })
  rating!: number;

  @ApiProperty({ description: 'Empty for a rating without text.' })
  text!: string;

  @ApiProperty()
  createdAt!: Date;

  @ApiProperty()
  updatedAt!: Date;
}

export class ReviewPageDto {
  @ApiProperty({ type: [ReviewDto], description: 'Newest first.' })
  items!: ReviewDto[];

  @ApiPropertyOptional()
  nextCursor?: string;
}
