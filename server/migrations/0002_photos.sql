-- Up Migration

CREATE TABLE photos (
  photo_key uuid PRIMARY KEY,
  -- NULL marks the photo for deletion. The row is deleted after its files, so an interrupted
  -- deletion is retried.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  -- Pixel dimensions of the largest variant.
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  -- Base64.
  thumbhash text NOT NULL,
  -- NULL while a plan or a revision references the photo.
  unused_since timestamptz
);

CREATE INDEX photos_owner_id_idx ON photos (owner_id);

-- Down Migration

DROP TABLE photos;
