import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Public } from '../common/access/public.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { UuidParam } from '../common/validation';
import { CreatorStatsDto, PlanEventDto } from './dto/stats.dto';
import { StatsService } from './stats.service';

@Controller()
export class StatsController {
  constructor(private readonly statsService: StatsService) {}

  @Public()
  @Post('plans/:id/stats')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  recordPlanEvent(@UuidParam('id') planId: string, @Body() body: PlanEventDto): Promise<void> {
    return this.statsService.recordPlanEvent(planId, body.event);
  }

  @Roles(UserRole.Creator)
  @Get('me/stats')
  @ApiOkResponse({ type: CreatorStatsDto })
  getMyStats(@CurrentUser() user: AuthenticatedUser): Promise<CreatorStatsDto> {
    return this.statsService.getCreatorStats(user.id);
  }
}
