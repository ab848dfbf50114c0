import { ApiProperty } from '@nestjs/swagger';

export class PhotoVariantDto {
  @ApiProperty({ type: 'integer', description: 'Width in pixels' })
  width!: number;

  @ApiProperty({ type: String })
  url!: string;
}

export class PhotoDto {
  @ApiProperty({ type: String, format: 'uuid' })
  photoKey!: string;

  @ApiProperty({ type: 'integer', description: 'Width of the largest variant, in pixels' })
  width!: number;

  @ApiProperty({ type: 'integer', description: 'Height of the largest variant, in pixels' })
  height!: number;

  @ApiProperty({ type: String, description: 'Base64 ThumbHash placeholder' })
  thumbhash!: string;

  @ApiProperty({ type: [PhotoVariantDto], description: 'WebP files, in ascending width' })
  variants!: PhotoVariantDto[];
}
