import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module';
import { StatsModule } from '../stats/stats.module';
import { UsersModule } from '../users/users.module';
import { CollectionsController } from './collections.controller';
import { CollectionsRepository } from './collections.repository';
import { CollectionsService } from './collections.service';
import { SaveCounter } from './save-counter';
import { SavedPlansReader } from './saved-plans-reader';
import { SavedPlansController } from './saved-plans.controller';
import { SavedPlansRepository } from './saved-plans.repository';
import { SavedPlansService } from './saved-plans.service';

@Module({
  imports: [PlansModule, StatsModule, UsersModule],
  controllers: [CollectionsController, SavedPlansController],
  providers: [
    CollectionsRepository,
    CollectionsService,
    SaveCounter,
    SavedPlansReader,
    SavedPlansRepository,
    SavedPlansService,
  ],
})
export class CollectionsModule {}
