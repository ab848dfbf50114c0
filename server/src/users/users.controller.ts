import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Put,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { AccountDeletionService } from './account-deletion.service';
import { DeviceTokenDto, DeviceTokenParamsDto } from './dto/device-token.dto';
import { UpdateUserDto, UserDto } from './dto/user.dto';
import { UsersService } from './users.service';

@Controller('me')
export class UsersController {
  constructor(
    private readonly usersService: UsersService,
    private readonly accountDeletionService: AccountDeletionService,
  ) {}

  @Get()
  @ApiOkResponse({ type: UserDto })
  getMe(@CurrentUser() user: AuthenticatedUser): Promise<UserDto> {
    return this.usersService.getUser(user.id);
  }

  @Patch()
  @ApiOkResponse({ type: UserDto })
  updateMe(@CurrentUser() user: AuthenticatedUser, @Body() body: UpdateUserDto): Promise<UserDto> {
    return this.usersService.updateUser(user.id, body);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteMe(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.accountDeletionService.deleteAccount(user.id);
  }

  @Put('device-tokens/:token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  registerDeviceToken(
    @CurrentUser() user: AuthenticatedUser,
    @Param() params: DeviceTokenParamsDto,
    @Body() body: DeviceTokenDto,
  ): Promise<void> {
    return this.usersService.registerDeviceToken(user, params.token, body.platform);
  }

  @Delete('device-tokens/:token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteDeviceToken(
    @CurrentUser() user: AuthenticatedUser,
    @Param() params: DeviceTokenParamsDto,
  ): Promise<void> {
    return this.usersService.deleteDeviceToken(user.id, params.token);
  }
}
