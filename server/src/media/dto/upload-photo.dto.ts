import { ApiProperty } from '@nestjs/swagger';

export class UploadPhotoDto {
  @ApiProperty({ type: String, format: 'binary', description: 'A JPEG, PNG or WebP image' })
  file!: Buffer;
}
