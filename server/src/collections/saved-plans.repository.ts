import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { SavedPlanDto } from './dto/saved-plan.dto';

export type SavedPlanKey = Pick<SavedPlanDto, 'collectionId' | 'planId' | 'occurrenceId'>;

export interface CountedSave {
  planId: string;
  /** The day whose statistics count the save, or null if none does. */
  countedOn: string | null;
}

export interface SaveTarget {
  planId: string;
  creatorId: string;
  hasOccurrence: boolean;
}

const SAVED_PLAN_COLUMNS = `collection_id AS "collectionId", plan_id AS "planId",
  occurrence_id AS "occurrenceId", reminder_id AS "reminderId", saved_at AS "savedAt"`;
const COUNTED_SAVE_COLUMNS = 'plan_id AS "planId", counted_on AS "countedOn"';
const USER_CONDITION = 'collection_id IN (SELECT id FROM collections WHERE user_id = $1)';
const KEY_CONDITION =
  'collection_id = $1 AND plan_id = $2 AND occurrence_id IS NOT DISTINCT FROM $3';

function getKeyValues(key: SavedPlanKey): (string | null)[] {
  return [key.collectionId, key.planId, key.occurrenceId];
}

@Injectable()
export class SavedPlansRepository {
  constructor(private readonly database: Database) {}

  async listSavedPlans(userId: string): Promise<SavedPlanDto[]> {
    const { rows } = await this.database.query<SavedPlanDto>(
      `SELECT ${SAVED_PLAN_COLUMNS} FROM saved_plans WHERE ${USER_CONDITION}
       ORDER BY saved_at DESC, collection_id, plan_id, occurrence_id`,
      [userId],
    );
    return rows;
  }

  async countSavedPlans(transaction: Queryable, userId: string): Promise<number> {
    const { rows } = await transaction.query<{ count: number }>(
      `SELECT count(*) FROM saved_plans WHERE ${USER_CONDITION}`,
      [userId],
    );
    return rows[0].count;
  }

  /** Returns one entry for each of `planIds` that any of the user's collections holds. */
  async listCountedSaves(
    transaction: Queryable,
    userId: string,
    planIds: string[],
  ): Promise<CountedSave[]> {
    const { rows } = await transaction.query<CountedSave>(
      `SELECT DISTINCT ${COUNTED_SAVE_COLUMNS} FROM saved_plans
       WHERE ${USER_CONDITION} AND plan_id = ANY ($2)`,
      [userId, planIds],
    );
    return rows;
  }

  async findSavedPlan(
    transaction: Queryable,
    key: SavedPlanKey,
  ): Promise<SavedPlanDto | undefined> {
    const { rows } = await transaction.query<SavedPlanDto>(
      `SELECT ${SAVED_PLAN_COLUMNS} FROM saved_plans WHERE ${KEY_CONDITION}`,
      getKeyValues(key),
    );
    return rows[0];
  }

  /** Returns undefined if the plan is not published. */
  async findSaveTarget(transaction: Queryable, key: SavedPlanKey): Promise<SaveTarget | undefined> {
    const { rows } = await transaction.query<SaveTarget>(
      `SELECT id AS "planId", creator_id AS "creatorId",
         EXISTS (SELECT FROM occurrences WHERE plan_id = $1 AND id = $2) AS "hasOccurrence"
       FROM plans WHERE id = $1 AND status = 'published'`,
      [key.planId, key.occurrenceId],
    );
    return rows[0];
  }

  async insertSavedPlan(
    transaction: Queryable,
    savedPlan: SavedPlanDto,
    countedOn: string | null,
  ): Promise<SavedPlanDto> {
    const { rows } = await transaction.query<SavedPlanDto>(
      `INSERT INTO saved_plans
         (collection_id, plan_id, occurrence_id, reminder_id, saved_at, counted_on)
       VALUES ($1, $2, $3, $4, $5, $6)
       RETURNING ${SAVED_PLAN_COLUMNS}`,
      [...getKeyValues(savedPlan), savedPlan.reminderId, savedPlan.savedAt, countedOn],
    );
    return rows[0];
  }

  async updateReminderId(
    transaction: Queryable,
    key: SavedPlanKey,
    reminderId: string | null,
  ): Promise<SavedPlanDto> {
    const { rows } = await transaction.query<SavedPlanDto>(
      `UPDATE saved_plans SET reminder_id = $4 WHERE ${KEY_CONDITION}
       RETURNING ${SAVED_PLAN_COLUMNS}`,
      [...getKeyValues(key), reminderId],
    );
    return rows[0];
  }

  async deleteSavedPlan(transaction: Queryable, key: SavedPlanKey): Promise<CountedSave[]> {
    const { rows } = await transaction.query<CountedSave>(
      `DELETE FROM saved_plans WHERE ${KEY_CONDITION} RETURNING ${COUNTED_SAVE_COLUMNS}`,
      getKeyValues(key),
    );
    return rows;
  }

  async deleteCollectionContents(
    transaction: Queryable,
    collectionId: string,
  ): Promise<CountedSave[]> {
    const { rows } = await transaction.query<CountedSave>(
      `DELETE FROM saved_plans WHERE collection_id = $1 RETURNING ${COUNTED_SAVE_COLUMNS}`,
      [collectionId],
    );
    return rows;
  }
}
