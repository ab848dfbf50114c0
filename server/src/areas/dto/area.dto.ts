import { ApiProperty } from '@nestjs/swagger';
import { AreaId } from '../areas';

export class BoundingBoxDto {
  @ApiProperty({ type: Number })
  west!: number;

  @ApiProperty({ type: Number })
  south!: number;

  @ApiProperty({ type: Number })
  east!: number;

  @ApiProperty({ type: Number })
  north!: number;
}

export class AreaDto {
  @ApiProperty({ enum: AreaId, enumName: 'AreaId' })
  id!: AreaId;

  @ApiProperty({ type: String })
  name!: string;

  @ApiProperty({ type: [String], description: 'The best-known neighbourhoods' })
  neighbourhoods!: readonly string[];

  @ApiProperty({ type: 'integer', description: 'Plans that match the filters' })
  planCount!: number;

  @ApiProperty({
    type: BoundingBoxDto,
    nullable: true,
    description: 'The bounding box of the matching plans; null if there are none',
  })
  bounds!: BoundingBoxDto | null;
}

export class AreaListDto {
  @ApiProperty({ type: [AreaDto] })
  items!: AreaDto[];
}
