import { ApiProperty } from '@nestjs/swagger';
import { LIMITS } from '../../common/limits';
import { TextProperty } from '../../common/validation';

export class CollectionNameDto {
  @TextProperty({ maxLength: LIMITS.collectionNameLength })
  name!: string;
}

export class CollectionDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty()
  name!: string;

  @ApiProperty({ description: 'True for the collection that "Add to app plans" saves into.' })
  isDefault!: boolean;

  @ApiProperty({ type: 'integer', description: 'The number of distinct plans.' })
  planCount!: number;

  @ApiProperty()
  createdAt!: Date;
}

export class CollectionListDto {
  @ApiProperty({ type: [CollectionDto], description: 'Newest first.' })
  items!: CollectionDto[];
}
