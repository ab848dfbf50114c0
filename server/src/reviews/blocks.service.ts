import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { AccountTransactions } from '../users/account-transactions';
import { type Block, BlocksRepository } from './blocks.repository';
import type { AuthorDto } from './dto/review.dto';

/** Stores blocks only. Review lists are the same for every user, and the app filters them. */
@Injectable()
export class BlocksService {
  constructor(
    private readonly accountTransactions: AccountTransactions,
    private readonly blocksRepository: BlocksRepository,
    private readonly clock: Clock,
  ) {}

  listBlockedUsers(userId: string): Promise<AuthorDto[]> {
    return this.blocksRepository.listBlockedUsers(userId);
  }

  async blockUser(block: Block): Promise<void> {
    const { userId, blockedUserId } = block;
    if (blockedUserId === userId) {
      throw new ApiError(ErrorCode.CANNOT_BLOCK_SELF, `userId (${userId}) is the user's own id`);
    }
    const isBlocked = await this.accountTransactions.runWrite(userId, (transaction) =>
      this.blocksRepository.insertBlock(transaction, block, this.clock.getCurrentTime()),
    );
    if (!isBlocked) {
      throw new ApiError(ErrorCode.NOT_FOUND, `No author has id ${blockedUserId}`);
    }
  }

  unblockUser(block: Block): Promise<void> {
    return this.accountTransactions.runWrite(block.userId, (transaction) =>
      this.blocksRepository.deleteBlock(transaction, block),
    );
  }
}
