import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { UserRole } from '../common/enums';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import { AccountTransactions } from '../users/account-transactions';
import { UsersRepository } from '../users/users.repository';
import { CreatorsRepository } from './creators.repository';
import type { CreatorDto, UpdateCreatorDto } from './dto/creator.dto';

interface CreatorPromotion {
  userId: string;
  displayName: string;
  socialLinks: string[];
  areaFocus: string;
}

@Injectable()
export class CreatorsService {
  constructor(
    private readonly database: Database,
    private readonly accountTransactions: AccountTransactions,
    private readonly creatorsRepository: CreatorsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly clock: Clock,
  ) {}

  async getCreator(creatorId: string, queryable: Queryable = this.database): Promise<CreatorDto> {
    const now = this.clock.getCurrentTime();
    const creator = await this.creatorsRepository.findCreator(queryable, creatorId, now);
    if (!creator) {
      throw new ApiError(ErrorCode.NOT_FOUND, `No creator has id ${creatorId}`);
    }
    return creator;
  }

  updateCreator(userId: string, changes: UpdateCreatorDto): Promise<CreatorDto> {
    return this.accountTransactions.runWrite(userId, async (transaction) => {
      await this.creatorsRepository.upsertCreator(transaction, userId, {
        bio: changes.bio,
        socialLinks: changes.socialLinks && [...new Set(changes.socialLinks)],
      });
      return this.getCreator(userId, transaction);
    });
  }

  /** A user who became a reviewer after applying gets the profile and stays a reviewer. */
  async promoteToCreator(transaction: Queryable, promotion: CreatorPromotion): Promise<void> {
    const { userId, displayName, socialLinks, areaFocus } = promotion;
    const user = await this.usersRepository.lockUser(transaction, userId);
    if (!user) {
      throw new ApiError(ErrorCode.NOT_FOUND, `No user has id ${userId}`);
    }
    const role = user.role === UserRole.Member ? UserRole.Creator : user.role;
    await this.usersRepository.updateUser(transaction, userId, { displayName, role });
    await this.creatorsRepository.upsertCreator(transaction, userId, { socialLinks, areaFocus });
  }

  listFollowedCreators(userId: string): Promise<CreatorDto[]> {
    return this.creatorsRepository.listFollowedCreators(userId, this.clock.getCurrentTime());
  }

  async followCreator(userId: string, creatorId: string): Promise<void> {
    if (creatorId === userId) {
      throw new ApiError(ErrorCode.CANNOT_FOLLOW_SELF, `id (${creatorId}) is the user's own id`);
    }
    await this.accountTransactions.runWrite(userId, async (transaction) => {
      const creator = await this.getCreator(creatorId, transaction);
      const follow = { userId, creatorId: creator.id };
      await this.creatorsRepository.insertFollow(transaction, follow, this.clock.getCurrentTime());
    });
  }

  unfollowCreator(userId: string, creatorId: string): Promise<void> {
    return this.accountTransactions.runWrite(userId, (transaction) =>
      this.creatorsRepository.deleteFollow(transaction, { userId, creatorId }),
    );
  }
}
