import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { PlansModule } from '../plans/plans.module';
import { UsersModule } from '../users/users.module';
import { DraftsService } from './drafts.service';
import { MyPlansController } from './my-plans.controller';
import { MyPlansService } from './my-plans.service';
import { PlanStatesRepository } from './plan-states.repository';
import { RevisionsRepository } from './revisions.repository';
import { TakedownsService } from './takedowns.service';

@Module({
  imports: [MediaModule, PlansModule, UsersModule],
  controllers: [MyPlansController],
  providers: [
    DraftsService,
    MyPlansService,
    TakedownsService,
    PlanStatesRepository,
    RevisionsRepository,
  ],
  exports: [TakedownsService],
})
export class RevisionsModule {}
