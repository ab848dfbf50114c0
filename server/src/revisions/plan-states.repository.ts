import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { PlanDraft } from './plan-draft';
import type { CurrentRevisionStatus, LiveStatus } from './plan-status';

export interface CurrentRevision {
  id: string;
  status: CurrentRevisionStatus;
  content: PlanDraft;
  rejectReason: string | null;
}

/** A plan's position in the publishing workflow. It has a live version, a revision, or both. */
export interface PlanState {
  planId: string;
  creatorId: string | null;
  liveStatus: LiveStatus | null;
  revision: CurrentRevision | null;
  cancelledOccurrenceIds: string[];
  archiveReason: string | null;
  updatedAt: Date;
}

const PLAN_STATE_SQL = `
  SELECT
    selected.plan_id AS "planId",
    coalesce(plans.creator_id, revision.creator_id) AS "creatorId",
    plans.status AS "liveStatus",
    CASE WHEN revision.id IS NOT NULL THEN json_build_object(
      'id', revision.id,
      'status', revision.status,
      'content', revision.content,
      'rejectReason', revision.reject_reason
    ) END AS revision,
    ARRAY(
      SELECT id FROM occurrences WHERE plan_id = selected.plan_id AND is_cancelled
    ) AS "cancelledOccurrenceIds",
    archival.reason AS "archiveReason",
    greatest(
      plans.published_at,
      archival.archived_at,
      (SELECT max(updated_at) FROM plan_revisions WHERE plan_id = selected.plan_id)
    ) AS "updatedAt"
  FROM selected
  LEFT JOIN plans ON plans.id = selected.plan_id
  LEFT JOIN plan_revisions AS revision
    ON revision.plan_id = selected.plan_id AND revision.content IS NOT NULL
  LEFT JOIN plan_archivals AS archival
    ON archival.plan_id = selected.plan_id AND plans.status = 'archived'
  WHERE plans.id IS NOT NULL OR revision.id IS NOT NULL`;

@Injectable()
export class PlanStatesRepository {
  constructor(private readonly database: Database) {}

  async findPlanState(queryable: Queryable, planId: string): Promise<PlanState | undefined> {
    const { rows } = await queryable.query<PlanState>(
      `WITH selected (plan_id) AS (VALUES ($1::uuid)) ${PLAN_STATE_SQL}`,
      [planId],
    );
    return rows[0];
  }

  async listPlanStates(creatorId: string): Promise<PlanState[]> {
    const { rows } = await this.database.query<PlanState>(
      `WITH selected (plan_id) AS (
         SELECT id FROM plans WHERE creator_id = $1
         UNION
         SELECT plan_id FROM plan_revisions WHERE creator_id = $1 AND content IS NOT NULL
       )
       ${PLAN_STATE_SQL}
       ORDER BY "updatedAt" DESC, "planId"`,
      [creatorId],
    );
    return rows;
  }

  /** Returns those of `occurrenceIds` that belong to a plan other than `planId`. */
  async listForeignOccurrenceIds(
    transaction: Queryable,
    planId: string,
    occurrenceIds: string[],
  ): Promise<string[]> {
    const { rows } = await transaction.query<{ id: string }>(
      'SELECT id FROM occurrences WHERE id = ANY ($2) AND plan_id <> $1',
      [planId, occurrenceIds],
    );
    return rows.map((row) => row.id);
  }

  async recordArchival(
    transaction: Queryable,
    archival: { planId: string; userId: string; reason: string | null },
    now: Date,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO plan_archivals (plan_id, archived_by, reason, archived_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (plan_id) DO UPDATE SET archived_by = $2, reason = $3, archived_at = $4`,
      [archival.planId, archival.userId, archival.reason, now],
    );
  }
}
