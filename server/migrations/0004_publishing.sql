-- Up Migration

CREATE TABLE creator_applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders applications that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  links text[] NOT NULL,
  pitch text NOT NULL,
  area_focus text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reason text CHECK ((reason IS NOT NULL) = (status = 'rejected')),
  created_at timestamptz NOT NULL,
  decided_at timestamptz CHECK ((decided_at IS NULL) = (status = 'pending')),
  decided_by uuid REFERENCES users ON DELETE SET NULL
);

CREATE INDEX creator_applications_user_id_idx ON creator_applications (user_id);
CREATE UNIQUE INDEX creator_applications_pending_key ON creator_applications (user_id)
  WHERE status = 'pending';

-- Content that is not live. No public query reads this table.
CREATE TABLE plan_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Not a foreign key: plans has no row before the plan's first approval.
  plan_id uuid NOT NULL,
  creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn')),
  -- A PlanDraft. Only the plan's current revision has content; the row of an earlier submission
  -- remains so that a late decision on it is refused.
  content jsonb,
  reject_reason text CHECK ((reject_reason IS NOT NULL) = (status = 'rejected')),
  -- The latest save, the submission or the decision, according to status.
  updated_at timestamptz NOT NULL,
  decided_by uuid REFERENCES users ON DELETE SET NULL,
  CONSTRAINT plan_revisions_content_check
    CHECK (status = 'rejected' OR (content IS NOT NULL) = (status IN ('draft', 'pending')))
);

CREATE UNIQUE INDEX plan_revisions_current_key ON plan_revisions (plan_id)
  WHERE content IS NOT NULL;
CREATE INDEX plan_revisions_plan_id_idx ON plan_revisions (plan_id);
CREATE INDEX plan_revisions_creator_id_idx ON plan_revisions (creator_id);
CREATE INDEX plan_revisions_pending_idx ON plan_revisions (updated_at) WHERE status = 'pending';

-- The latest archiving of each plan. It applies while plans.status is 'archived'.
CREATE TABLE plan_archivals (
  plan_id uuid PRIMARY KEY REFERENCES plans,
  -- NULL if the creator archived the plan.
  reason text,
  archived_by uuid REFERENCES users ON DELETE SET NULL,
  archived_at timestamptz NOT NULL
);

-- The photos that the clean-up keeps.
CREATE VIEW photo_references AS
  SELECT unnest(photo_keys) AS photo_key FROM plans
  UNION ALL
  SELECT jsonb_array_elements_text(content -> 'photoKeys')::uuid FROM plan_revisions;

-- Down Migration

DROP VIEW photo_references;
DROP TABLE plan_archivals, plan_revisions, creator_applications;
