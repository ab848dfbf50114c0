import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../common/access/public.decorator';
import { UuidParam } from '../common/validation';
import { PlanCalendarDto, PlanCalendarQueryDto } from './dto/plan-calendar.dto';
import { PlanDetailDto } from './dto/plan-detail.dto';
import { PlanFilterQueryDto, PlanListQueryDto } from './dto/plan-filter-query.dto';
import { PlanPinListDto } from './dto/plan-pin.dto';
import { PlanCountDto, PlanPageDto } from './dto/plan-summary.dto';
import { FeedService } from './feed/feed.service';
import { PlanReader } from './plan-reader';
import { PlansService } from './plans.service';

@Public()
@Controller('plans')
export class PlansController {
  constructor(
    private readonly feedService: FeedService,
    private readonly plansService: PlansService,
    private readonly planReader: PlanReader,
  ) {}

  @Get()
  @ApiOkResponse({ type: PlanPageDto })
  listPlans(@Query() query: PlanListQueryDto): Promise<PlanPageDto> {
    return this.feedService.listPlans(query);
  }

  @Get('count')
  @ApiOkResponse({ type: PlanCountDto })
  countPlans(@Query() query: PlanFilterQueryDto): Promise<PlanCountDto> {
    return this.plansService.countPlans(query);
  }

  @Get('pins')
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ type: PlanPinListDto })
  listPlanPins(@Query() query: PlanFilterQueryDto): Promise<string> {
    return this.plansService.getPinListJson(query);
  }

  @Get('calendar')
  @ApiOkResponse({ type: PlanCalendarDto })
  getPlanCalendar(@Query() query: PlanCalendarQueryDto): Promise<PlanCalendarDto> {
    return this.plansService.getCalendar(query.month);
  }

  @Get(':id')
  @ApiOkResponse({ type: PlanDetailDto })
  getPlan(@UuidParam('id') planId: string): Promise<PlanDetailDto> {
    return this.planReader.getPublishedPlan(planId);
  }
}
