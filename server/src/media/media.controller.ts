import {
  Controller,
  Get,
  Header,
  Param,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiOkResponse,
  ApiProduces,
} from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Public } from '../common/access/public.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { createValidationError } from '../common/errors/api-error';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { PhotoVariantParamsDto } from './dto/photo-variant-params.dto';
import { PhotoDto } from './dto/photo.dto';
import { UploadPhotoDto } from './dto/upload-photo.dto';
import { MediaService } from './media.service';
import { PhotoStorage } from './photo-storage';
import { PhotoUploadInterceptor } from './photo-upload.interceptor';

@Controller('media')
export class MediaController {
  constructor(
    private readonly mediaService: MediaService,
    private readonly photoStorage: PhotoStorage,
  ) {}

  @Post()
  @Roles(UserRole.Creator)
  @UseInterceptors(PhotoUploadInterceptor)
  @ApiConsumes('multipart/form-data')
  @ApiBody({ type: UploadPhotoDto })
  @ApiCreatedResponse({ type: PhotoDto })
  uploadPhoto(
    @CurrentUser() user: AuthenticatedUser,
    @UploadedFile() file?: { path: string },
  ): Promise<PhotoDto> {
    if (!file) {
      throw createValidationError([
        { field: 'file', code: FieldErrorCode.REQUIRED, message: 'file is required' },
      ]);
    }
    return this.mediaService.storeUpload(user.id, file.path);
  }

  @Get(':photoKey/:width.webp')
  @Public()
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  @ApiProduces('image/webp')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async getPhotoVariant(
    @Param() { photoKey, width }: PhotoVariantParamsDto,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photoStorage.readVariant(photoKey, width), {
      type: 'image/webp',
    });
  }
}
