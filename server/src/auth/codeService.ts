import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';

import {SIGN_IN_CODE_LENGTH} from '@phrasetrail/corpus';

import type {Dependencies} from '../dependencies';
import {ApiError, RateLimitError} from '../http/apiError';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../time';
import type {Language} from '../users/schemas';
import {createCodeMail} from './codeMail';
import {
  deleteCodesOfEmail,
  deleteCodesUpTo,
  deleteUnattemptedCode,
  insertCode,
  listCodes,
  recordFailedAttempt,
  type StoredCode,
} from './codeRepository';

const CODE_LIFETIME_MINUTES = 10;
const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_CODES_PER_DAY = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** The hash is keyed because all unkeyed hashes of six digits can be computed in a second. */
function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret)
    .update(`sign-in-code:${email}:${code}`)
    .digest('hex');
}

/** `codes` are those of one address from the last 24 hours, newest first. */
function getResendWaitSeconds(codes: StoredCode[], now: number): number {
  const [newestCode] = codes;
  const codeAtDailyLimit = codes[MAX_CODES_PER_DAY - 1];
  const allowedAt = Math.max(
    now,
    newestCode ? newestCode.createdAt + RESEND_INTERVAL_MS : 0,
    codeAtDailyLimit ? codeAtDailyLimit.createdAt + DAY_MS : 0,
  );
  return Math.ceil((allowedAt - now) / SECOND_MS);
}

function checkRequestLimits(codes: StoredCode[], now: number): void {
  const waitSeconds = getResendWaitSeconds(codes, now);
  if (waitSeconds > 0) {
    throw new RateLimitError(
      codes.length < MAX_CODES_PER_DAY ? 'resend_too_soon' : 'too_many_codes',
      `Next code for this email is allowed in ${waitSeconds} s`,
      waitSeconds,
    );
  }
}

/** Mails a new code to `email`, which replaces any earlier one. */
export async function sendCode(
  {config, database, logger, mailer, getTime}: Dependencies,
  email: string,
  language: Language,
): Promise<{resendAfterSeconds: number}> {
  const now = getTime();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const codeHash = hashCode(config.authSecret, email, code);
  // The code is stored before it is sent, so that concurrent requests count it.
  database.write(() => {
    deleteCodesUpTo(database, now - DAY_MS);
    checkRequestLimits(listCodes(database, email), now);
    insertCode(database, email, codeHash, now);
  });

  try {
    await mailer.send({
      to: email,
      ...createCodeMail(code, CODE_LIFETIME_MINUTES, language),
    });
  } catch (error) {
    deleteUnattemptedCode(database, email, codeHash);
    logger.error(
      {reason: String(error).replaceAll(email, '[email]')},
      'Sending a sign-in code failed',
    );
    throw new ApiError(503, 'mail_not_sent', 'SMTP delivery failed');
  }
  return {
    resendAfterSeconds: getResendWaitSeconds(listCodes(database, email), now),
  };
}

/** Invalidates `code` if it is the current code of `email`, and throws otherwise. */
export function consumeCode(
  {config, database, getTime}: Dependencies,
  email: string,
  code: string,
): void {
  const [storedCode] = listCodes(database, email);
  if (
    !storedCode ||
    getTime() >= storedCode.createdAt + CODE_LIFETIME_MINUTES * MINUTE_MS
  ) {
    throw new ApiError(400, 'code_expired', 'Code is expired or already used');
  }

  const attemptNumber = storedCode.failedAttemptCount + 1;
  const isMatch = timingSafeEqual(
    Buffer.from(storedCode.codeHash),
    Buffer.from(hashCode(config.authSecret, email, code)),
  );
  if (isMatch && attemptNumber <= MAX_ATTEMPTS_PER_CODE) {
    deleteCodesOfEmail(database, email);
    return;
  }

  recordFailedAttempt(database, storedCode.id);
  throw attemptNumber < MAX_ATTEMPTS_PER_CODE
    ? new ApiError(400, 'code_incorrect', 'Code is incorrect')
    : new ApiError(400, 'too_many_attempts', 'Code has no attempts left');
}
