import { randomUUID } from 'node:crypto';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { UuidParam } from '../common/validation';
import { DraftsService } from './drafts.service';
import { MyPlanDto, MyPlanListDto } from './dto/my-plan.dto';
import { SavePlanDraftDto } from './dto/save-plan-draft.dto';
import { MyPlansService } from './my-plans.service';
import { TakedownsService } from './takedowns.service';

@Roles(UserRole.Creator)
@Controller('me/plans')
export class MyPlansController {
  constructor(
    private readonly myPlansService: MyPlansService,
    private readonly draftsService: DraftsService,
    private readonly takedownsService: TakedownsService,
  ) {}

  @Get()
  @ApiOkResponse({ type: MyPlanListDto })
  async listMyPlans(@CurrentUser() user: AuthenticatedUser): Promise<MyPlanListDto> {
    return { items: await this.myPlansService.listPlans(user.id) };
  }

  @Post()
  @ApiCreatedResponse({ type: MyPlanDto })
  createMyPlan(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: SavePlanDraftDto,
  ): Promise<MyPlanDto> {
    return this.saveMyPlan(user, randomUUID(), body);
  }

  @Get(':id')
  @ApiOkResponse({ type: MyPlanDto })
  getMyPlan(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<MyPlanDto> {
    return this.myPlansService.getPlan(user.id, id);
  }

  @Put(':id')
  @ApiOperation({ summary: 'Saves a draft, creating the plan if the id is unused' })
  @ApiOkResponse({ type: MyPlanDto })
  async saveMyPlan(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @Body() body: SavePlanDraftDto,
  ): Promise<MyPlanDto> {
    await this.draftsService.saveDraft(user.id, id, body);
    return this.myPlansService.getPlan(user.id, id);
  }

  @Post(':id/submit')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Sends the saved draft to the review queue' })
  @ApiOkResponse({ type: MyPlanDto })
  async submitMyPlan(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<MyPlanDto> {
    await this.draftsService.submitDraft(user.id, id);
    return this.myPlansService.getPlan(user.id, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Deletes a plan that was never published, and archives any other' })
  @ApiNoContentResponse()
  deleteMyPlan(@CurrentUser() user: AuthenticatedUser, @UuidParam('id') id: string): Promise<void> {
    return this.takedownsService.deleteOwnPlan(user.id, id);
  }

  @Delete(':id/revision')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Discards an edit and keeps the live version' })
  @ApiNoContentResponse()
  discardMyPlanRevision(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
  ): Promise<void> {
    return this.draftsService.discardRevision(user.id, id);
  }

  @Post(':id/occurrences/:occurrenceId/cancel')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  cancelOccurrence(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') id: string,
    @UuidParam('occurrenceId') occurrenceId: string,
  ): Promise<void> {
    return this.takedownsService.cancelOccurrence(user.id, id, occurrenceId);
  }
}
