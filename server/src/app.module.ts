import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { ApplicationsModule } from './applications/applications.module';
import { AreasModule } from './areas/areas.module';
import { AuthModule } from './auth/auth.module';
import { CollectionsModule } from './collections/collections.module';
import { Clock } from './common/clock';
import { ApiExceptionFilter } from './common/errors/api-exception.filter';
import { CacheControlGuard } from './common/http/cache-control.guard';
import { createLoggerOptions } from './common/http/logger-options';
import { WriteThrottlerGuard } from './common/http/write-throttler.guard';
import { RequestValidationPipe } from './common/validation/request-validation.pipe';
import { Environment } from './config/environment';
import { CreatorsModule } from './creators/creators.module';
import { Database } from './database/database';
import { GeocodingModule } from './geocoding/geocoding.module';
import { HealthModule } from './health/health.module';
import { Mailer } from './mail/mailer';
import { MediaModule } from './media/media.module';
import { ModerationModule } from './moderation/moderation.module';
import { PlansModule } from './plans/plans.module';
import { ReviewsModule } from './reviews/reviews.module';
import { RevisionsModule } from './revisions/revisions.module';
import { StatsModule } from './stats/stats.module';
import { UsersModule } from './users/users.module';

/** What differs between the production, development and test entry points. */
export interface AppDependencies {
  environment: Environment;
  clock: Clock;
  mailer: Mailer;
}

@Module({
  imports: [
    ScheduleModule.forRoot(),
    HealthModule,
    PlansModule,
    AreasModule,
    AuthModule,
    UsersModule,
    CollectionsModule,
    CreatorsModule,
    ReviewsModule,
    StatsModule,
    MediaModule,
    RevisionsModule,
    ApplicationsModule,
    ModerationModule,
    GeocodingModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_GUARD, useClass: WriteThrottlerGuard },
    { provide: APP_GUARD, useClass: CacheControlGuard },
    { provide: APP_PIPE, useValue: new RequestValidationPipe() },
  ],
})
export class AppModule {
  static forRoot({ environment, clock, mailer }: AppDependencies): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [
        // createApp installs the request logger, ahead of the body parser.
        LoggerModule.forRoot({
          pinoHttp: createLoggerOptions(environment.LOG_LEVEL),
          forRoutes: [],
        }),
        ThrottlerModule.forRoot([
          { ttl: minutes(1), limit: environment.WRITES_PER_ADDRESS_PER_MINUTE },
        ]),
      ],
      providers: [
        { provide: Environment, useValue: environment },
        { provide: Clock, useValue: clock },
        { provide: Mailer, useValue: mailer },
        { provide: Database, useFactory: () => new Database(environment.DATABASE_URL) },
      ],
      exports: [Environment, Clock, Mailer, Database],
    };
  }
}
