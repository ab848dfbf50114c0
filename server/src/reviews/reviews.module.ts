import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { BlocksController } from './blocks.controller';
import { BlocksRepository } from './blocks.repository';
import { BlocksService } from './blocks.service';
import { ReportsController } from './reports.controller';
import { ReportsRepository } from './reports.repository';
import { ReportsService } from './reports.service';
import { ReviewsController } from './reviews.controller';
import { ReviewsRepository } from './reviews.repository';
import { ReviewsService } from './reviews.service';

@Module({
  imports: [UsersModule],
  controllers: [BlocksController, ReportsController, ReviewsController],
  providers: [
    BlocksRepository,
    BlocksService,
    ReportsRepository,
    ReportsService,
    ReviewsRepository,
    ReviewsService,
  ],
  exports: [ReportsService],
})
export class ReviewsModule {}
