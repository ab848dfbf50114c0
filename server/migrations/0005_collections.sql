-- Up Migration

CREATE TABLE collections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  -- The case-folded name. The server computes it, because lower() depends on the database's locale.
  name_key text NOT NULL,
  -- The target of "Add to app plans".
  is_default boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CONSTRAINT collections_name_unique UNIQUE (user_id, name_key)
);

CREATE UNIQUE INDEX collections_default_idx ON collections (user_id) WHERE is_default;

CREATE TABLE saved_plans (
  collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
  plan_id uuid NOT NULL REFERENCES plans,
  -- NULL means "Any date".
  occurrence_id uuid,
  reminder_id text,
  saved_at timestamptz NOT NULL,
  -- The day of plan_stats that counts this save. All of a user's rows of one plan share it.
  -- NULL if the save is not counted, as for the creator's own plan.
  counted_on date,
  UNIQUE NULLS NOT DISTINCT (collection_id, plan_id, occurrence_id),
  FOREIGN KEY (plan_id, occurrence_id) REFERENCES occurrences (plan_id, id)
);

-- Down Migration

DROP TABLE saved_plans, collections;
