import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { UuidParam } from '../common/validation';
import {
  RemoveSavedPlanQueryDto,
  SavedPlanDto,
  SavedPlanListDto,
  SavePlanDto,
} from './dto/saved-plan.dto';
import { SavedPlansReader } from './saved-plans-reader';
import { SavedPlansService } from './saved-plans.service';

@Controller()
export class SavedPlansController {
  constructor(
    private readonly savedPlansService: SavedPlansService,
    private readonly savedPlansReader: SavedPlansReader,
  ) {}

  @Get('me/saved-plans')
  @ApiOkResponse({ type: SavedPlanListDto })
  listSavedPlans(@CurrentUser() user: AuthenticatedUser): Promise<SavedPlanListDto> {
    return this.savedPlansReader.listSavedPlans(user.id);
  }

  @Put('me/saved-plans/:planId')
  @ApiOkResponse({ type: SavedPlanDto })
  savePlanToDefaultCollection(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('planId') planId: string,
    @Body() { occurrenceId, reminderId }: SavePlanDto,
  ): Promise<SavedPlanDto> {
    const request = { planId, occurrenceId, reminderId };
    return this.savedPlansService.savePlanToDefaultCollection(user.id, request);
  }

  @Put('collections/:id/plans/:planId')
  @ApiOkResponse({ type: SavedPlanDto })
  savePlan(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') collectionId: string,
    @UuidParam('planId') planId: string,
    @Body() { occurrenceId, reminderId }: SavePlanDto,
  ): Promise<SavedPlanDto> {
    const request = { collectionId, planId, occurrenceId, reminderId };
    return this.savedPlansService.savePlan(user.id, request);
  }

  @Delete('collections/:id/plans/:planId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  removeSavedPlan(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') collectionId: string,
    @UuidParam('planId') planId: string,
    @Query() query: RemoveSavedPlanQueryDto,
  ): Promise<void> {
    const key = { collectionId, planId, occurrenceId: query.occurrenceId ?? null };
    return this.savedPlansService.removeSavedPlan(user.id, key);
  }
}
