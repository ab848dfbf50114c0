-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;

-- Splits text into lower-case words without accents. The dot of the Valencian "l·l" (also typed
-- "l.l") is dropped; every other punctuation mark, the apostrophe included, separates two words.
CREATE FUNCTION split_search_words(source_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  -- A lexeme is limited to 2 kB, and no search text is longer than 100 characters.
  SELECT left(word[1], 100)
  FROM public.unaccent('public.unaccent', source_text) AS unaccented_text,
    regexp_replace(unaccented_text, '([lL])[·•∙.]\1', 'll', 'g') AS undotted_text,
    regexp_matches(lower(undotted_text), '[[:alnum:]]+', 'g') AS word
);

CREATE INDEX users_display_name_search_idx
  ON users USING gin (array_to_tsvector(split_search_words(display_name)));

-- An equirectangular projection in meters, centered on València.
CREATE FUNCTION project_position(lat double precision, lon double precision) RETURNS point
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN point((lon + 0.375) * 111195 * cosd(lat), (lat - 39.47) * 111195);

-- The format of JavaScript's toISOString, whatever the session's time zone.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN to_char(instant AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Live content. A plan has a row from its first approval on, and the row is never deleted.
CREATE TABLE plans (
  id uuid PRIMARY KEY,
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN 39.25 AND 39.60),
  lon double precision NOT NULL CHECK (lon BETWEEN -0.50 AND -0.25),
  projected_position point NOT NULL GENERATED ALWAYS AS (project_position(lat, lon)) STORED,
  -- The first approval.
  published_at timestamptz(3) NOT NULL,
  -- Derived: the latest effective end of the uncancelled occurrences. It is infinity for a venue,
  -- and -infinity when every occurrence is cancelled.
  last_ends_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  -- Maintained by the trigger on reviews.
  rating_sum integer NOT NULL DEFAULT 0 CHECK (rating_sum >= 0),
  review_count integer NOT NULL DEFAULT 0 CHECK (review_count >= 0),
  status text NOT NULL CHECK (status IN ('published', 'archived')),
  category text NOT NULL
    CHECK (category IN ('restaurant', 'event', 'market', 'beach', 'kids', 'activity')),
  area text NOT NULL,
  price_min numeric(6, 2) NOT NULL CHECK (price_min >= 0),
  price_max numeric(6, 2) CHECK (price_max >= price_min),
  -- Derived from opening_hours, and NULL for a dated plan: the open wall-clock minutes since
  -- Monday 00:00, and the weekdays on which a row starts.
  open_minutes int4multirange,
  open_weekdays smallint[],
  language text NOT NULL CHECK (language IN ('es', 'en', 'ca')),
  title text NOT NULL,
  venue_name text,
  photo_keys uuid[] NOT NULL,
  -- Derived: the immutable rows of photos that photo_keys names, in the same order.
  photos jsonb NOT NULL,
  recommendation text NOT NULL,
  address text NOT NULL,
  website_url text,
  body text NOT NULL,
  -- Derived: the opening hours and the uncancelled occurrences, in the API's order and format.
  opening_hours_json json NOT NULL DEFAULT '[]',
  occurrences_json json NOT NULL DEFAULT '[]',
  CONSTRAINT plans_published_creator_check CHECK (status = 'archived' OR creator_id IS NOT NULL)
);

CREATE INDEX plans_creator_id_idx ON plans (creator_id);
CREATE INDEX plans_projected_position_idx ON plans USING gist (projected_position)
  WHERE status = 'published';
CREATE INDEX plans_venue_order_idx ON plans (published_at, id)
  WHERE status = 'published' AND open_minutes IS NOT NULL;
-- Covers the pins and the area totals.
CREATE INDEX plans_pins_idx ON plans (lat, id)
  INCLUDE (lon, last_ends_at, category, area, price_min, price_max)
  WHERE status = 'published';

CREATE TABLE occurrences (
  id uuid PRIMARY KEY,
  plan_id uuid NOT NULL REFERENCES plans,
  starts_at timestamptz(3) NOT NULL,
  -- Derived: ends_at, or two hours after starts_at.
  effective_ends_at timestamptz(3) NOT NULL,
  -- Derived: the latest effective end among the plan's earlier uncancelled occurrences. The plan's
  -- next occurrence at an instant is the one row with
  -- previous_ends_at <= instant AND effective_ends_at > instant.
  previous_ends_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  -- Derived: the first and last day in Europe/Madrid that the occurrence overlaps.
  first_day date NOT NULL,
  last_day date NOT NULL CHECK (last_day >= first_day),
  is_cancelled boolean NOT NULL DEFAULT false,
  ends_at timestamptz(3) CHECK (ends_at > starts_at),
  UNIQUE (plan_id, id)
);

-- Covers the list's columns, so that the planner prefers its order to a bitmap scan and a sort.
CREATE INDEX occurrences_start_order_idx
  ON occurrences (starts_at, plan_id, previous_ends_at, effective_ends_at) INCLUDE (id, ends_at)
  WHERE NOT is_cancelled;
CREATE INDEX occurrences_effective_ends_at_idx ON occurrences (effective_ends_at, starts_at)
  WHERE NOT is_cancelled;

CREATE TABLE opening_hours (
  plan_id uuid NOT NULL REFERENCES plans,
  -- 0 is Sunday.
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  opens time NOT NULL,
  -- closes <= opens means that the interval ends on the next day.
  closes time NOT NULL,
  PRIMARY KEY (plan_id, weekday, opens, closes)
);

-- Derived. It is a table of its own so that scans of plans do not read the vectors.
CREATE TABLE plan_search_vectors (
  plan_id uuid PRIMARY KEY REFERENCES plans,
  -- The plan's words, and the lexeme '@' || creator_id.
  search_vector tsvector NOT NULL
);

CREATE INDEX plan_search_vectors_search_vector_idx
  ON plan_search_vectors USING gin (search_vector);

-- Requires each word of search_text to be a prefix of a word of the plan or of its creator's
-- current name. The letter of an elision or possessive (l', d', 's) is not required. Returns NULL,
-- which matches nothing, if search_text has no word.
CREATE FUNCTION build_plan_search_query(search_text text) RETURNS tsquery
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN (
  SELECT string_agg(format('(%s)', concat_ws(' | ', prefix, creator_lexemes)), ' & ')::tsquery
  FROM regexp_replace(search_text, '\m\w[''’´`](?=\w)|(?<=\w)[''’´`]s\M', ' ', 'gi') AS stem_text,
    unnest(split_search_words(stem_text)) AS word,
    format('%L:*', word) AS prefix,
    LATERAL (
      SELECT string_agg(quote_literal('@' || users.id), ' | ') AS creator_lexemes
      FROM users
      WHERE array_to_tsvector(split_search_words(display_name)) @@ prefix::tsquery
        AND EXISTS (SELECT FROM plans WHERE plans.creator_id = users.id)
    ) AS matching_creators
);

-- Down Migration

DROP FUNCTION build_plan_search_query;
DROP TABLE plan_search_vectors, opening_hours, occurrences, plans;
DROP INDEX users_display_name_search_idx;
DROP FUNCTION format_instant, project_position, split_search_words;
