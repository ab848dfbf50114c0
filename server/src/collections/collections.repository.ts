import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import { getCollectionNameKey } from './collection-name';
import type { CollectionDto } from './dto/collection.dto';

interface NewCollection {
  userId: string;
  name: string;
  createdAt: Date;
}

const COLLECTION_COLUMNS = `id, name, is_default AS "isDefault", created_at AS "createdAt",
  (SELECT count(DISTINCT plan_id) FROM saved_plans WHERE collection_id = collections.id)
    AS "planCount"`;

@Injectable()
export class CollectionsRepository {
  constructor(private readonly database: Database) {}

  async listCollections(userId: string): Promise<CollectionDto[]> {
    const { rows } = await this.database.query<CollectionDto>(
      `SELECT ${COLLECTION_COLUMNS} FROM collections
       WHERE user_id = $1 ORDER BY created_at DESC, name_key`,
      [userId],
    );
    return rows;
  }

  async countCollections(transaction: Queryable, userId: string): Promise<number> {
    const { rows } = await transaction.query<{ count: number }>(
      'SELECT count(*) FROM collections WHERE user_id = $1',
      [userId],
    );
    return rows[0].count;
  }

  async hasCollection(
    transaction: Queryable,
    userId: string,
    collectionId: string,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      'SELECT FROM collections WHERE user_id = $1 AND id = $2',
      [userId, collectionId],
    );
    return rowCount === 1;
  }

  async findIdByName(
    transaction: Queryable,
    userId: string,
    name: string,
  ): Promise<string | undefined> {
    const { rows } = await transaction.query<{ id: string }>(
      'SELECT id FROM collections WHERE user_id = $1 AND name_key = $2',
      [userId, getCollectionNameKey(name)],
    );
    return rows.at(0)?.id;
  }

  async findDefaultId(transaction: Queryable, userId: string): Promise<string | undefined> {
    const { rows } = await transaction.query<{ id: string }>(
      'SELECT id FROM collections WHERE user_id = $1 AND is_default',
      [userId],
    );
    return rows.at(0)?.id;
  }

  async insertCollection(
    transaction: Queryable,
    { userId, name, createdAt }: NewCollection,
  ): Promise<CollectionDto> {
    const { rows } = await transaction.query<CollectionDto>(
      `INSERT INTO collections (user_id, name, name_key, created_at) VALUES ($1, $2, $3, $4)
       RETURNING ${COLLECTION_COLUMNS}`,
      [userId, name, getCollectionNameKey(name), createdAt],
    );
    return rows[0];
  }

  async renameCollection(
    transaction: Queryable,
    collectionId: string,
    name: string,
  ): Promise<CollectionDto> {
    const { rows } = await transaction.query<CollectionDto>(
      `UPDATE collections SET name = $2, name_key = $3 WHERE id = $1
       RETURNING ${COLLECTION_COLUMNS}`,
      [collectionId, name, getCollectionNameKey(name)],
    );
    return rows[0];
  }

  async markAsDefault(transaction: Queryable, collectionId: string): Promise<void> {
    await transaction.query('UPDATE collections SET is_default = true WHERE id = $1', [
      collectionId,
    ]);
  }

  async deleteCollection(transaction: Queryable, collectionId: string): Promise<void> {
    await transaction.query('DELETE FROM collections WHERE id = $1', [collectionId]);
  }
}
