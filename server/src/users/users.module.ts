import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { PlansModule } from '../plans/plans.module';
import { StatsModule } from '../stats/stats.module';
import { AccountDeletionService } from './account-deletion.service';
import { AccountTransactions } from './account-transactions';
import { DeviceTokensRepository } from './device-tokens.repository';
import { UsersController } from './users.controller';
import { UsersRepository } from './users.repository';
import { UsersService } from './users.service';

@Module({
  imports: [MediaModule, PlansModule, StatsModule],
  controllers: [UsersController],
  providers: [
    AccountDeletionService,
    AccountTransactions,
    DeviceTokensRepository,
    UsersRepository,
    UsersService,
  ],
  exports: [AccountTransactions, UsersRepository],
})
export class UsersModule {}
