CREATE TABLE feeds (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  url TEXT NOT NULL,
  url_key TEXT NOT NULL,
  title TEXT NOT NULL,
  author TEXT,
  description TEXT NOT NULL,
  artwork_url TEXT,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX feeds_by_revision ON feeds (user_id, revision);
CREATE INDEX feeds_by_url_key ON feeds (user_id, url_key);
