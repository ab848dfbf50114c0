import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable';
import type { PlanDraft } from './plan-draft';

export interface NewDraft {
  planId: string;
  creatorId: string;
  content: PlanDraft;
}

/** Writes a plan's current revision. The caller holds the lock on its creator. */
@Injectable()
export class RevisionsRepository {
  async insertDraft(transaction: Queryable, draft: NewDraft, now: Date): Promise<void> {
    await transaction.query(
      `INSERT INTO plan_revisions (plan_id, creator_id, status, content, updated_at)
       VALUES ($1, $2, 'draft', $3, $4)`,
      [draft.planId, draft.creatorId, draft.content, now],
    );
  }

  async updateDraft(transaction: Queryable, draft: NewDraft, now: Date): Promise<void> {
    await transaction.query(
      `UPDATE plan_revisions SET content = $2, updated_at = $3
       WHERE plan_id = $1 AND status = 'draft'`,
      [draft.planId, draft.content, now],
    );
  }

  async submitDraft(transaction: Queryable, planId: string, now: Date): Promise<void> {
    await transaction.query(
      `UPDATE plan_revisions SET status = 'pending', updated_at = $2
       WHERE plan_id = $1 AND status = 'draft'`,
      [planId, now],
    );
  }

  /** Deletes a draft. A submitted revision loses its content, and is withdrawn if pending. */
  async discardCurrentRevision(transaction: Queryable, planId: string): Promise<void> {
    await transaction.query(`DELETE FROM plan_revisions WHERE plan_id = $1 AND status = 'draft'`, [
      planId,
    ]);
    await transaction.query(
      `UPDATE plan_revisions
       SET content = NULL, status = CASE status WHEN 'pending' THEN 'withdrawn' ELSE status END
       WHERE plan_id = $1 AND content IS NOT NULL`,
      [planId],
    );
  }
}
