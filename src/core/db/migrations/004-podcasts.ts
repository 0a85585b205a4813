export const CREATE_PODCASTS = [
  // url_key is not unique: an unsent Feed can share it with a pulled one until the server merges them.
  `CREATE TABLE feeds (
    id TEXT PRIMARY KEY,
    url TEXT NOT NULL,
    url_key TEXT NOT NULL,
    title TEXT NOT NULL,
    author TEXT,
    description TEXT NOT NULL,
    artwork_url TEXT,
    created_at INTEGER NOT NULL
  )`,
  // The JSON in `episodes` is last, so that reading the other columns does not load it.
  `CREATE TABLE episode_lists (
    url_key TEXT PRIMARY KEY,
    refreshed_at INTEGER NOT NULL,
    episode_count INTEGER NOT NULL,
    last_published_at INTEGER,
    cached_artwork_url TEXT,
    artwork_path TEXT,
    episodes TEXT NOT NULL
  )`,
  `CREATE TABLE transcript_requests (
    source_id TEXT PRIMARY KEY REFERENCES sources (id) ON DELETE CASCADE,
    urls TEXT NOT NULL,
    has_failed INTEGER NOT NULL DEFAULT 0
  )`,
];
