import { Module } from '@nestjs/common';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { PhotoStorage } from './photo-storage';
import { PhotosRepository } from './photos.repository';

@Module({
  controllers: [MediaController],
  providers: [MediaService, PhotosRepository, PhotoStorage],
  exports: [MediaService],
})
export class MediaModule {}
