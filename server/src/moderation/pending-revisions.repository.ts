import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { SubmittedContent } from '../revisions/plan-draft';

export type SubmittedRevision = { planId: string; creatorId: string } & (
  | { status: 'pending'; content: SubmittedContent }
  | { status: 'approved' | 'rejected' | 'withdrawn' }
);

export interface PendingRevision {
  id: string;
  planId: string;
  creatorId: string;
  creatorName: string;
  creatorFollowerCount: number;
  content: SubmittedContent;
  cancelledOccurrenceIds: string[];
  archiveReason: string | null;
  submittedAt: Date;
}

@Injectable()
export class PendingRevisionsRepository {
  constructor(private readonly database: Database) {}

  async findSubmittedRevision(
    queryable: Queryable,
    id: string,
  ): Promise<SubmittedRevision | undefined> {
    const { rows } = await queryable.query<SubmittedRevision>(
      `SELECT plan_id AS "planId", creator_id AS "creatorId", status, content
       FROM plan_revisions
       WHERE id = $1 AND status <> 'draft'`,
      [id],
    );
    return rows[0];
  }

  /** Oldest submission first. */
  async listPendingRevisions(): Promise<PendingRevision[]> {
    const { rows } = await this.database.query<PendingRevision>(
      `SELECT revision.id, revision.plan_id AS "planId", revision.content,
         revision.updated_at AS "submittedAt", archival.reason AS "archiveReason",
         users.id AS "creatorId", coalesce(users.display_name, '') AS "creatorName",
         coalesce(creators.follower_count, 0) AS "creatorFollowerCount",
         ARRAY(
           SELECT id FROM occurrences WHERE plan_id = revision.plan_id AND is_cancelled
         ) AS "cancelledOccurrenceIds"
       FROM plan_revisions AS revision
       JOIN users ON users.id = revision.creator_id
       LEFT JOIN creators ON creators.user_id = users.id
       LEFT JOIN plans ON plans.id = revision.plan_id AND plans.status = 'archived'
       LEFT JOIN plan_archivals AS archival ON archival.plan_id = plans.id
       WHERE revision.status = 'pending'
       ORDER BY revision.updated_at, revision.id`,
    );
    return rows;
  }

  async markApproved(
    transaction: Queryable,
    id: string,
    reviewerId: string,
    now: Date,
  ): Promise<void> {
    await transaction.query(
      `UPDATE plan_revisions
       SET status = 'approved', content = NULL, decided_by = $2, updated_at = $3
       WHERE id = $1`,
      [id, reviewerId, now],
    );
  }

  async markRejected(
    transaction: Queryable,
    id: string,
    reviewerId: string,
    reason: string,
    now: Date,
  ): Promise<void> {
    await transaction.query(
      `UPDATE plan_revisions
       SET status = 'rejected', decided_by = $2, reject_reason = $3, updated_at = $4
       WHERE id = $1`,
      [id, reviewerId, reason, now],
    );
  }
}
