ALTER TABLE sign_in_codes ADD COLUMN is_long INTEGER NOT NULL DEFAULT 0;

CREATE TABLE identities (
  provider TEXT NOT NULL,
  subject TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- Apple's, kept to revoke it. It works only with the private key, which is not in this database.
  refresh_token TEXT,
  PRIMARY KEY (provider, subject)
) STRICT, WITHOUT ROWID;
CREATE INDEX identities_by_user ON identities (user_id);

-- A deleted user's row stays until their other rows and their files are purged.
ALTER TABLE users ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0;
CREATE INDEX users_to_purge ON users (id) WHERE is_deleted;

-- Lets a device learn that it must erase its copy of an account.
CREATE TABLE deleted_users (id_hash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- The tokens of deleted users that Apple has not yet revoked.
CREATE TABLE apple_revocations (refresh_token TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
