import { ApiProperty } from '@nestjs/swagger';
import { AreaId } from '../../areas/areas';
import { GeocodePrecision } from '../geocode-precision';

export class GeocodeResultDto {
  @ApiProperty({ type: String, example: 'Carrer de Sueca, 21' })
  label!: string;

  @ApiProperty({ type: Number })
  lat!: number;

  @ApiProperty({ type: Number })
  lon!: number;

  @ApiProperty({ enum: AreaId, enumName: 'AreaId' })
  area!: AreaId;

  @ApiProperty({ enum: GeocodePrecision, enumName: 'GeocodePrecision' })
  precision!: GeocodePrecision;
}

export class GeocodeResultListDto {
  @ApiProperty({ type: [GeocodeResultDto], description: 'Best first; empty for an unknown street' })
  items!: GeocodeResultDto[];
}
