import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { UuidParam } from '../common/validation';
import { CollectionsService } from './collections.service';
import { CollectionDto, CollectionListDto, CollectionNameDto } from './dto/collection.dto';

@Controller('collections')
export class CollectionsController {
  constructor(private readonly collectionsService: CollectionsService) {}

  @Get()
  @ApiOkResponse({ type: CollectionListDto })
  async listCollections(@CurrentUser() user: AuthenticatedUser): Promise<CollectionListDto> {
    return { items: await this.collectionsService.listCollections(user.id) };
  }

  @Post()
  @ApiCreatedResponse({ type: CollectionDto })
  createCollection(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: CollectionNameDto,
  ): Promise<CollectionDto> {
    return this.collectionsService.createCollection(user.id, body.name);
  }

  @Patch(':id')
  @ApiOkResponse({ type: CollectionDto })
  renameCollection(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') collectionId: string,
    @Body() body: CollectionNameDto,
  ): Promise<CollectionDto> {
    return this.collectionsService.renameCollection(user.id, collectionId, body.name);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteCollection(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') collectionId: string,
  ): Promise<void> {
    return this.collectionsService.deleteCollection(user.id, collectionId);
  }
}
