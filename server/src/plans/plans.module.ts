import { Module } from '@nestjs/common';
import { FeedRepository } from './feed/feed.repository';
import { FeedService } from './feed/feed.service';
import { PlanFilterResolver } from './filter/plan-filter-resolver';
import { PlanDetailsRepository } from './plan-details.repository';
import { PlanPublisher } from './plan-publisher';
import { PlanReader } from './plan-reader';
import { PlansController } from './plans.controller';
import { PlansRepository } from './plans.repository';
import { PlansService } from './plans.service';
import { LivePlansRepository } from './publisher/live-plans.repository';
import { SchedulesRepository } from './publisher/schedules.repository';

@Module({
  controllers: [PlansController],
  providers: [
    FeedRepository,
    FeedService,
    LivePlansRepository,
    PlanDetailsRepository,
    PlanFilterResolver,
    PlanPublisher,
    PlanReader,
    PlansRepository,
    PlansService,
    SchedulesRepository,
  ],
  exports: [PlanFilterResolver, PlanPublisher, PlanReader],
})
export class PlansModule {}
