import { ApiProperty } from '@nestjs/swagger';
import { LIMITS } from '../../common/limits';
import { LinkProperty, TextProperty } from '../../common/validation';

export class CreatorDto {
  @ApiProperty({ format: 'uuid', description: "The creator's user id." })
  id!: string;

  @ApiProperty()
  displayName!: string;

  @ApiProperty()
  bio!: string;

  @ApiProperty({ type: [String] })
  socialLinks!: string[];

  @ApiProperty()
  areaFocus!: string;

  @ApiProperty({ type: 'integer' })
  followerCount!: number;

  @ApiProperty({ type: 'integer', description: 'Published plans that have not ended.' })
  planCount!: number;
}

export class CreatorListDto {
  @ApiProperty({ type: [CreatorDto] })
  items!: CreatorDto[];
}

export class UpdateCreatorDto {
  @TextProperty({ minLength: 0, maxLength: LIMITS.bioLength, multiline: true, optional: true })
  bio?: string;

  @LinkProperty({ maxItems: LIMITS.linksPerCreator, optional: true })
  socialLinks?: string[];
}
