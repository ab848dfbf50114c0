import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { LIMITS } from '../common/limits';
import type { Queryable } from '../database/queryable';
import { AccountTransactions } from '../users/account-transactions';
import type { UserDto } from '../users/dto/user.dto';
import { DEFAULT_COLLECTION_NAMES } from './collection-name';
import { CollectionsRepository } from './collections.repository';
import type { CollectionDto } from './dto/collection.dto';
import { SaveCounter } from './save-counter';
import { SavedPlansRepository } from './saved-plans.repository';

function createNameTakenError(name: string): ApiError {
  const message = `name (${name}) is already used by another collection`;
  return new ApiError(ErrorCode.COLLECTION_NAME_TAKEN, message, {
    fieldErrors: [{ field: 'name', code: FieldErrorCode.DUPLICATE, message }],
  });
}

function createCollectionLimitError(): ApiError {
  const limit = LIMITS.collectionsPerUser;
  const message = `A user can have at most ${limit} collections`;
  return new ApiError(ErrorCode.COLLECTION_LIMIT_REACHED, message, {
    fieldErrors: [{ field: 'collections', code: FieldErrorCode.TOO_MANY, message, limit }],
  });
}

@Injectable()
export class CollectionsService {
  constructor(
    private readonly accountTransactions: AccountTransactions,
    private readonly collectionsRepository: CollectionsRepository,
    private readonly savedPlansRepository: SavedPlansRepository,
    private readonly saveCounter: SaveCounter,
    private readonly clock: Clock,
  ) {}

  listCollections(userId: string): Promise<CollectionDto[]> {
    return this.collectionsRepository.listCollections(userId);
  }

  createCollection(userId: string, name: string): Promise<CollectionDto> {
    return this.accountTransactions.runWrite(userId, async (transaction) => {
      if (await this.collectionsRepository.findIdByName(transaction, userId, name)) {
        throw createNameTakenError(name);
      }
      return this.insertCollection(transaction, userId, name);
    });
  }

  renameCollection(userId: string, collectionId: string, name: string): Promise<CollectionDto> {
    return this.accountTransactions.runWrite(userId, async (transaction) => {
      await this.assertOwnership(transaction, userId, collectionId);
      const sameNameId = await this.collectionsRepository.findIdByName(transaction, userId, name);
      if (sameNameId && sameNameId !== collectionId) {
        throw createNameTakenError(name);
      }
      return this.collectionsRepository.renameCollection(transaction, collectionId, name);
    });
  }

  deleteCollection(userId: string, collectionId: string): Promise<void> {
    return this.accountTransactions.runWrite(userId, async (transaction) => {
      await this.assertOwnership(transaction, userId, collectionId);
      const removedSaves = await this.savedPlansRepository.deleteCollectionContents(
        transaction,
        collectionId,
      );
      await this.saveCounter.retractSaves(transaction, userId, removedSaves);
      await this.collectionsRepository.deleteCollection(transaction, collectionId);
    });
  }

  async assertOwnership(
    transaction: Queryable,
    userId: string,
    collectionId: string,
  ): Promise<void> {
    if (!(await this.collectionsRepository.hasCollection(transaction, userId, collectionId))) {
      throw new ApiError(ErrorCode.NOT_FOUND, `The user has no collection with id ${collectionId}`);
    }
  }

  /** On first use, the collection with the default name becomes the default or is created. */
  async findOrCreateDefaultId(transaction: Queryable, user: UserDto): Promise<string> {
    const defaultId = await this.collectionsRepository.findDefaultId(transaction, user.id);
    if (defaultId) {
      return defaultId;
    }

    const name = DEFAULT_COLLECTION_NAMES[user.locale];
    const sameNameId = await this.collectionsRepository.findIdByName(transaction, user.id, name);
    const collectionId = sameNameId ?? (await this.insertCollection(transaction, user.id, name)).id;
    await this.collectionsRepository.markAsDefault(transaction, collectionId);
    return collectionId;
  }

  private async insertCollection(
    transaction: Queryable,
    userId: string,
    name: string,
  ): Promise<CollectionDto> {
    const collectionCount = await this.collectionsRepository.countCollections(transaction, userId);
    if (collectionCount >= LIMITS.collectionsPerUser) {
      throw createCollectionLimitError();
    }
    const createdAt = this.clock.getCurrentTime();
    return this.collectionsRepository.insertCollection(transaction, { userId, name, createdAt });
  }
}
