import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { AuthorDto } from './dto/review.dto';

export interface Block {
  userId: string;
  blockedUserId: string;
}

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  async listBlockedUsers(userId: string): Promise<AuthorDto[]> {
    const { rows } = await this.database.query<AuthorDto>(
      `SELECT users.id, display_name AS "displayName"
       FROM blocks JOIN users ON users.id = blocked_user_id
       WHERE user_id = $1 ORDER BY blocks.created_at DESC, display_name`,
      [userId],
    );
    return rows;
  }

  /** Returns false if `blockedUserId` is unknown, or has no display name and so has never posted. */
  async insertBlock(transaction: Queryable, block: Block, createdAt: Date): Promise<boolean> {
    // The no-op update makes rowCount include an existing row.
    const { rowCount } = await transaction.query(
      `INSERT INTO blocks (user_id, blocked_user_id, created_at)
       SELECT $1, id, $3 FROM users WHERE id = $2 AND display_name IS NOT NULL
       ON CONFLICT (user_id, blocked_user_id) DO UPDATE SET created_at = blocks.created_at`,
      [block.userId, block.blockedUserId, createdAt],
    );
    return rowCount === 1;
  }

  async deleteBlock(transaction: Queryable, block: Block): Promise<void> {
    await transaction.query('DELETE FROM blocks WHERE user_id = $1 AND blocked_user_id = $2', [
      block.userId,
      block.blockedUserId,
    ]);
  }
}
