import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { MediaModule } from '../media/media.module';
import { PlansModule } from '../plans/plans.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { RevisionsModule } from '../revisions/revisions.module';
import { UsersModule } from '../users/users.module';
import { ModerationController } from './moderation.controller';
import { PendingRevisionsRepository } from './pending-revisions.repository';
import { ReviewQueueService } from './review-queue.service';
import { RevisionDecisionsService } from './revision-decisions.service';

@Module({
  imports: [
    ApplicationsModule,
    MediaModule,
    PlansModule,
    ReviewsModule,
    RevisionsModule,
    UsersModule,
  ],
  controllers: [ModerationController],
  providers: [PendingRevisionsRepository, ReviewQueueService, RevisionDecisionsService],
})
export class ModerationModule {}
