import {DEFAULT_DAILY_NEW_LIMIT} from '@phrasetrail/corpus';

import type {Database} from '../database/database';
import type {StudySettings, User} from './schemas';
import {deriveUserId} from './userId';

type Account = Pick<User, 'id' | 'email'> & StudySettings;
type AccountRow = Omit<Account, 'autoPronounce'> & {autoPronounce: number};

/** Throws if there is no user with `userId`. */
export function getAccount(database: Database, userId: string): Account {
  const row = database.selectOne<AccountRow>(
    `SELECT id, email, explanation_lang AS explanationLang,
       auto_pronounce AS autoPronounce, voice, daily_new_limit AS dailyNewLimit,
       transcription_model AS transcriptionModel, level, reminder_time AS reminderTime
     FROM users WHERE id = ?`,
    [userId],
  );
  if (!row) {
    throw new Error(`No user with id ${userId}`);
  }
  return {...row, autoPronounce: row.autoPronounce === 1};
}

export function findOrCreateUser(
  database: Database,
  email: string,
  now: number,
): Account {
  const existingUser = database.selectOne<{id: string}>(
    'SELECT id FROM users WHERE email = ?',
    [email],
  );
  if (existingUser) {
    return getAccount(database, existingUser.id);
  }
  const userId = deriveUserId(database, email);
  database.modify(
    `INSERT INTO users
       (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, created_at)
     VALUES (?, ?, 'zh', 0, 'en-US', ?, ?)`,
    [userId, email, DEFAULT_DAILY_NEW_LIMIT, now],
  );
  return getAccount(database, userId);
}

export function updateSettings(
  database: Database,
  userId: string,
  changes: Partial<StudySettings>,
): void {
  const user = {...getAccount(database, userId), ...changes};
  database.modify(
    `UPDATE users
     SET explanation_lang = ?, auto_pronounce = ?, voice = ?, daily_new_limit = ?,
       transcription_model = ?, level = ?, reminder_time = ?
     WHERE id = ?`,
    [
      user.explanationLang,
      Number(user.autoPronounce),
      user.voice,
      user.dailyNewLimit,
      user.transcriptionModel,
      user.level,
      user.reminderTime,
      userId,
    ],
  );
}
