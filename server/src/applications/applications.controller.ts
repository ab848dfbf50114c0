import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { ApplicationsService } from './applications.service';
import { ApplicationDto } from './dto/application.dto';
import { CreateApplicationDto } from './dto/create-application.dto';

@Controller()
export class ApplicationsController {
  constructor(private readonly applicationsService: ApplicationsService) {}

  @Post('applications')
  @Roles(UserRole.Member)
  @ApiCreatedResponse({ type: ApplicationDto })
  createApplication(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: CreateApplicationDto,
  ): Promise<ApplicationDto> {
    return this.applicationsService.createApplication(user.id, body);
  }

  @Get('me/application')
  @ApiOkResponse({ type: ApplicationDto, description: 'The latest one; 404 if there is none' })
  getMyApplication(@CurrentUser() user: AuthenticatedUser): Promise<ApplicationDto> {
    return this.applicationsService.getLatestApplication(user.id);
  }
}
