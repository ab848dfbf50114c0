import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { CreatorDto, UpdateCreatorDto } from './dto/creator.dto';

type CreatorChanges = UpdateCreatorDto & { areaFocus?: string };

interface Follow {
  userId: string;
  creatorId: string;
}

/** $1 is the current instant. */
const SELECT_CREATORS = `
  SELECT users.id, display_name AS "displayName", bio, social_links AS "socialLinks",
    area_focus AS "areaFocus", follower_count AS "followerCount",
    (
      SELECT count(*) FROM plans
      WHERE plans.creator_id = users.id AND status = 'published' AND last_ends_at > $1
    ) AS "planCount"
  FROM creators JOIN users ON users.id = creators.user_id`;

@Injectable()
export class CreatorsRepository {
  constructor(private readonly database: Database) {}

  async findCreator(
    queryable: Queryable,
    creatorId: string,
    now: Date,
  ): Promise<CreatorDto | undefined> {
    const { rows } = await queryable.query<CreatorDto>(`${SELECT_CREATORS} WHERE users.id = $2`, [
      now,
      creatorId,
    ]);
    return rows[0];
  }

  async listFollowedCreators(userId: string, now: Date): Promise<CreatorDto[]> {
    const { rows } = await this.database.query<CreatorDto>(
      `${SELECT_CREATORS} JOIN follows ON follows.creator_id = users.id
       WHERE follows.user_id = $2 ORDER BY follows.created_at DESC, display_name`,
      [now, userId],
    );
    return rows;
  }

  /** Creates the profile if it is missing. Fields that `changes` omits keep their values. */
  async upsertCreator(
    transaction: Queryable,
    userId: string,
    changes: CreatorChanges,
  ): Promise<void> {
    await transaction.query('INSERT INTO creators (user_id) VALUES ($1) ON CONFLICT DO NOTHING', [
      userId,
    ]);
    await transaction.query(
      `UPDATE creators
       SET bio = coalesce($2, bio), social_links = coalesce($3, social_links),
         area_focus = coalesce($4, area_focus)
       WHERE user_id = $1`,
      [userId, changes.bio, changes.socialLinks, changes.areaFocus],
    );
  }

  async insertFollow(transaction: Queryable, follow: Follow, createdAt: Date): Promise<void> {
    await transaction.query(
      `INSERT INTO follows (user_id, creator_id, created_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [follow.userId, follow.creatorId, createdAt],
    );
  }

  async deleteFollow(transaction: Queryable, follow: Follow): Promise<void> {
    await transaction.query('DELETE FROM follows WHERE user_id = $1 AND creator_id = $2', [
      follow.userId,
      follow.creatorId,
    ]);
  }
}
