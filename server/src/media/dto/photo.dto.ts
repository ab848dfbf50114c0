import { ApiProperty } from '@nestjs/swagger';

export class PhotoDto {
  @ApiProperty({ type: String, format: 'uuid' })
  photoKey!: string;

  @ApiProperty({ type: 'integer', description: 'Width of the largest variant, in pixels' })
  width!: number;

  @ApiProperty({ type: 'integer', description: 'Height of the largest variant, in pixels' })
  height!: number;

  @ApiProperty({ type: String, description: 'Base64 ThumbHash placeholder' })
  thumbhash!: string;

  @ApiProperty({ type: String, description: 'The largest variant, a file named `<width>.webp`' })
  url!: string;

  @ApiProperty({
    type: 'integer',
    isArray: true,
    description: 'The widths of all variants, ascending. Their files are in the directory of `url`',
  })
  variantWidths!: number[];
}
