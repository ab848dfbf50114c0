-- Up Migration

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id uuid NOT NULL REFERENCES creators ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, creator_id),
  CHECK (user_id <> creator_id)
);

CREATE INDEX follows_creator_id_idx ON follows (creator_id);

-- The counters are kept by triggers so that cascading deletes correct them too.
CREATE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE creators SET follower_count = follower_count + 1 WHERE user_id = NEW.creator_id;
  ELSE
    UPDATE creators SET follower_count = follower_count - 1 WHERE user_id = OLD.creator_id;
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_follower_count AFTER INSERT OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION update_follower_count();

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id uuid NOT NULL REFERENCES plans,
  rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, plan_id)
);

CREATE INDEX reviews_page_order_idx ON reviews (plan_id, created_at, id);

CREATE FUNCTION update_plan_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE plans
  SET rating_sum = rating_sum + coalesce(NEW.rating, 0) - coalesce(OLD.rating, 0),
    review_count = review_count + CASE TG_OP WHEN 'INSERT' THEN 1 WHEN 'DELETE' THEN -1 ELSE 0 END
  WHERE id = coalesce(NEW.plan_id, OLD.plan_id);
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_plan_rating AFTER INSERT OR DELETE OR UPDATE OF rating ON reviews
  FOR EACH ROW EXECUTE FUNCTION update_plan_rating();

-- Open reports. Resolving a report deletes it.
CREATE TABLE review_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (review_id, reporter_id)
);

CREATE INDEX review_reports_reporter_id_idx ON review_reports (reporter_id);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);

CREATE INDEX blocks_blocked_user_id_idx ON blocks (blocked_user_id);

-- Anonymous counters per day in Europe/Madrid.
CREATE TABLE plan_stats (
  plan_id uuid NOT NULL REFERENCES plans,
  day date NOT NULL,
  views integer NOT NULL DEFAULT 0 CHECK (views >= 0),
  saves integer NOT NULL DEFAULT 0 CHECK (saves >= 0),
  calendar_adds integer NOT NULL DEFAULT 0 CHECK (calendar_adds >= 0),
  PRIMARY KEY (plan_id, day)
);

-- Down Migration

DROP TABLE plan_stats, blocks, review_reports, reviews, follows;
DROP FUNCTION update_plan_rating, update_follower_count;
