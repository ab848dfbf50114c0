-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- NULL until the user's first review or creator application.
  display_name text CHECK (display_name <> ''),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'creator', 'reviewer')),
  locale text NOT NULL DEFAULT 'es' CHECK (locale IN ('es', 'en', 'ca')),
  reminders_on boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);

CREATE TABLE creators (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  bio text NOT NULL DEFAULT '',
  social_links text[] NOT NULL DEFAULT '{}',
  area_focus text NOT NULL DEFAULT '',
  -- Maintained by the trigger on follows.
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0)
);

-- The latest code of each email. The email and the code are stored as keyed hashes.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  -- The locale of the account, if this code creates one.
  locale text NOT NULL CHECK (locale IN ('es', 'en', 'ca')),
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The sliding-window log of the sign-in rate limits.
CREATE TABLE sign_in_limit_hits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A keyed hash of the limit's name and its subject, which is an email or a client address.
  key_hash bytea NOT NULL,
  hit_at timestamptz NOT NULL
);

CREATE INDEX sign_in_limit_hits_key_hash_hit_at_idx ON sign_in_limit_hits (key_hash, hit_at);

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL,
  -- Accepted until the current token is first used, so a client can retry after a lost response.
  previous_refresh_token_hash bytea,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL
);

CREATE INDEX device_tokens_user_id_idx ON device_tokens (user_id);

-- Down Migration

DROP TABLE device_tokens, sessions, sign_in_limit_hits, sign_in_codes, creators, users;
