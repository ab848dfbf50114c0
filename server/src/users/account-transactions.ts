import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import { AccountDeletedError } from './account-deleted.error';
import type { UserDto } from './dto/user.dto';
import { UsersRepository } from './users.repository';

type AccountOperation<Result> = (transaction: Queryable, user: UserDto) => Promise<Result>;

/**
 * An account deletion cascades into rows and counters of other users in no fixed order, so it
 * could deadlock with their writes. A readers-writer advisory lock keeps the two apart.
 */
const ACQUIRE_SHARED_LOCK = "SELECT pg_advisory_xact_lock_shared(hashtext('account_deletion'))";
const ACQUIRE_EXCLUSIVE_LOCK = "SELECT pg_advisory_xact_lock(hashtext('account_deletion'))";

@Injectable()
export class AccountTransactions {
  constructor(
    private readonly database: Database,
    private readonly usersRepository: UsersRepository,
  ) {}

  /**
   * Runs `operation` after the user's other writes and outside any account deletion, so it can
   * check a limit or another account's existence and then write.
   */
  runWrite<Result>(userId: string, operation: AccountOperation<Result>): Promise<Result> {
    return this.runLocked(ACQUIRE_SHARED_LOCK, userId, operation);
  }

  /** Runs `operation` while no other account write or deletion is running. */
  runDeletion(userId: string, operation: AccountOperation<void>): Promise<void> {
    return this.runLocked(ACQUIRE_EXCLUSIVE_LOCK, userId, operation);
  }

  private runLocked<Result>(
    lockStatement: string,
    userId: string,
    operation: AccountOperation<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      await transaction.query(lockStatement);
      const user = await this.usersRepository.lockUser(transaction, userId);
      if (!user) {
        throw new AccountDeletedError();
      }
      return operation(transaction, user);
    });
  }
}
