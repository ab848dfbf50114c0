-- Up Migration

CREATE TABLE photos (
  photo_key uuid PRIMARY KEY,
  -- NULL after the owner's account is deleted. The row outlives the account until its files are
  -- removed, so an interrupted removal is retried.
  owner_id uuid REFERENCES users (id) ON DELETE SET NULL,
  -- Pixel dimensions of the largest variant.
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  -- Base64.
  thumbhash text NOT NULL,
  -- The upload, or the latest instant at which a plan or revision is known to have referenced it.
  last_used_at timestamptz NOT NULL
);

CREATE INDEX photos_owner_id_index ON photos (owner_id);

-- Down Migration

DROP TABLE photos;
