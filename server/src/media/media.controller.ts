import {
  Controller,
  Get,
  Next,
  Param,
  Post,
  Res,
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
import type { NextFunction, Response } from 'express';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Public } from '../common/access/public.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { ApiError, createValidationError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { PhotoVariantParamsDto } from './dto/photo-variant-params.dto';
import { PhotoDto } from './dto/photo.dto';
import { UploadPhotoDto } from './dto/upload-photo.dto';
import { MediaService } from './media.service';
import { getVariantPath } from './photo';
import { PhotoStorage } from './photo-storage';
import { PhotoUploadInterceptor } from './photo-upload.interceptor';

const VARIANT_HEADERS = { 'Cache-Control': 'public, max-age=31536000, immutable' };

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
    @UploadedFile() file?: { buffer: Buffer },
  ): Promise<PhotoDto> {
    if (!file) {
      throw createValidationError([
        { field: 'file', code: FieldErrorCode.REQUIRED, message: 'file is required' },
      ]);
    }
    return this.mediaService.storePhoto(user.id, file.buffer);
  }

  @Get(':photoKey/:width.webp')
  @Public()
  @ApiProduces('image/webp')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  getPhotoVariant(
    @Param() { photoKey, width }: PhotoVariantParamsDto,
    @Res() response: Response,
    @Next() next: NextFunction,
  ): void {
    const path = getVariantPath(photoKey, width);
    const options = { root: this.photoStorage.rootDirectory, headers: VARIANT_HEADERS };
    response.sendFile(path, options, (error?: NodeJS.ErrnoException) => {
      if (error?.code === 'ENOENT') {
        next(new ApiError(ErrorCode.NOT_FOUND, `Photo variant ${path} does not exist`));
      } else if (error && !response.headersSent && error.code !== 'ECONNABORTED') {
        next(error);
      }
    });
  }
}
