ALTER TABLE users ADD COLUMN reminder_time TEXT;
