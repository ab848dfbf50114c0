import { Controller, Delete, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { UuidParam } from '../common/validation';
import { BlocksService } from './blocks.service';
import { AuthorListDto } from './dto/review.dto';

@Controller('me/blocks')
export class BlocksController {
  constructor(private readonly blocksService: BlocksService) {}

  @Get()
  @ApiOkResponse({ type: AuthorListDto })
  async listBlocks(@CurrentUser() user: AuthenticatedUser): Promise<AuthorListDto> {
    return { items: await this.blocksService.listBlockedUsers(user.id) };
  }

  @Put(':userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  blockUser(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('userId') blockedUserId: string,
  ): Promise<void> {
    return this.blocksService.blockUser({ userId: user.id, blockedUserId });
  }

  @Delete(':userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  unblockUser(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('userId') blockedUserId: string,
  ): Promise<void> {
    return this.blocksService.unblockUser({ userId: user.id, blockedUserId });
  }
}
