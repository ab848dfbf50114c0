import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Public } from '../common/access/public.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { UuidParam } from '../common/validation';
import { CreatorsService } from './creators.service';
import { CreatorDto, CreatorListDto, UpdateCreatorDto } from './dto/creator.dto';

@Controller()
export class CreatorsController {
  constructor(private readonly creatorsService: CreatorsService) {}

  @Public()
  @Get('creators/:id')
  @ApiOkResponse({ type: CreatorDto })
  getCreator(@UuidParam('id') creatorId: string): Promise<CreatorDto> {
    return this.creatorsService.getCreator(creatorId);
  }

  @Roles(UserRole.Creator)
  @Patch('me/creator')
  @ApiOkResponse({ type: CreatorDto })
  updateMyCreator(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: UpdateCreatorDto,
  ): Promise<CreatorDto> {
    return this.creatorsService.updateCreator(user.id, body);
  }

  @Get('me/follows')
  @ApiOkResponse({ type: CreatorListDto })
  async listFollows(@CurrentUser() user: AuthenticatedUser): Promise<CreatorListDto> {
    return { items: await this.creatorsService.listFollowedCreators(user.id) };
  }

  @Put('creators/:id/follow')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  followCreator(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') creatorId: string,
  ): Promise<void> {
    return this.creatorsService.followCreator(user.id, creatorId);
  }

  @Delete('creators/:id/follow')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  unfollowCreator(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') creatorId: string,
  ): Promise<void> {
    return this.creatorsService.unfollowCreator(user.id, creatorId);
  }
}
