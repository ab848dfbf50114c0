import { Module } from '@nestjs/common';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { PhotoEncoder } from './photo-encoder';
import { PhotoStorage } from './photo-storage';
import { PhotosRepository } from './photos.repository';

@Module({
  controllers: [MediaController],
  providers: [MediaService, PhotoEncoder, PhotosRepository, PhotoStorage],
  exports: [MediaService],
})
export class MediaModule {}
