-- The size of the user's rows in all tables. See src/database/rowBytes.ts.
ALTER TABLE users ADD COLUMN row_bytes INTEGER NOT NULL DEFAULT 0;

ALTER TABLE applied_changes ADD COLUMN applied_at INTEGER NOT NULL DEFAULT 0;
UPDATE applied_changes SET applied_at = unixepoch() * 1000;
CREATE INDEX applied_changes_by_applied_at ON applied_changes (applied_at);

-- Derives the id of a new user from their email. It is stored here so that every backup has it.
CREATE TABLE user_id_key (key TEXT NOT NULL) STRICT;
INSERT INTO user_id_key VALUES (lower(hex(randomblob(32))));
