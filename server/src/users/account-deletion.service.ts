import { Injectable, Logger } from '@nestjs/common';
import { MediaService } from '../media/media.service';
import { PlanPublisher } from '../plans/plan-publisher';
import { StatsRepository } from '../stats/stats.repository';
import { AccountTransactions } from './account-transactions';
import { UsersRepository } from './users.repository';

@Injectable()
export class AccountDeletionService {
  private readonly logger = new Logger(AccountDeletionService.name);

  constructor(
    private readonly accountTransactions: AccountTransactions,
    private readonly usersRepository: UsersRepository,
    private readonly statsRepository: StatsRepository,
    private readonly planPublisher: PlanPublisher,
    private readonly mediaService: MediaService,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    await this.accountTransactions.runDeletion(userId, async (transaction) => {
      await this.planPublisher.archiveCreatorPlans(transaction, userId);
      await this.statsRepository.decrementUserSaves(transaction, userId);
      await this.usersRepository.deleteUser(transaction, userId);
    });

    // Files cannot join the transaction. The account is deleted at this point, so a failure must
    // not fail the request; the daily media clean-up removes what is left.
    try {
      await this.mediaService.deleteOrphanedPhotos();
    } catch (error) {
      this.logger.error({ err: error }, 'Removing the photo files of a deleted account failed');
    }
  }
}
