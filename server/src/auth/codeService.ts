import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';

import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@phrasetrail/corpus';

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

const MAX_SHORT_CODES_PER_DAY = 10;

const SHORT_CODE_POLICY = {
  codeLength: SIGN_IN_CODE_LENGTH,
  lifetimeMinutes: 10,
  resendIntervalMs: MINUTE_MS,
  maxAttemptCount: 5,
};

/**
 * Anyone can request codes and use up their attempts, so a refusal at the daily
 * limit would lock the owner out. A long code needs no attempt limit and
 * outlives its resend interval, so the owner always has or can get a valid one.
 */
const LONG_CODE_POLICY = {
  codeLength: LONG_SIGN_IN_CODE_LENGTH,
  lifetimeMinutes: 40,
  resendIntervalMs: 30 * MINUTE_MS,
  maxAttemptCount: Infinity,
};

function getPolicy({isLong}: Pick<StoredCode, 'isLong'>) {
  return isLong ? LONG_CODE_POLICY : SHORT_CODE_POLICY;
}

/** The hash is keyed because all unkeyed hashes of six digits can be computed in a second. */
function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret)
    .update(`sign-in-code:${email}:${code}`)
    .digest('hex');
}

function checkResendInterval(newestCode: StoredCode, now: number): void {
  const allowedAt =
    newestCode.createdAt + getPolicy(newestCode).resendIntervalMs;
  const waitSeconds = Math.ceil((allowedAt - now) / SECOND_MS);
  if (waitSeconds > 0) {
    throw new RateLimitError(
      newestCode.isLong ? 'too_many_codes' : 'resend_too_soon',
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
): Promise<{resendAfterSeconds: number; codeLength: number}> {
  const now = getTime();
  deleteCodesUpTo(database, now - DAY_MS);
  const earlierCodes = listCodes(database, email);
  if (earlierCodes[0]) {
    checkResendInterval(earlierCodes[0], now);
  }

  const isLong = earlierCodes.length < MAX_SHORT_CODES_PER_DAY ? 0 : 1;
  const {codeLength, lifetimeMinutes, resendIntervalMs} = getPolicy({isLong});
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const codeHash = hashCode(config.authSecret, email, code);
  // The code is stored before it is sent, so that concurrent requests count it.
  insertCode(database, email, {codeHash, isLong, createdAt: now});

  try {
    await mailer.send({
      to: email,
      ...createCodeMail(code, lifetimeMinutes, language),
    });
  } catch (error) {
    deleteUnattemptedCode(database, email, codeHash);
    logger.error(
      {
        reason: String(error)
          .replaceAll(email, '[email]')
          .replaceAll(code, '[code]'),
      },
      'Sending a sign-in code failed',
    );
    throw new ApiError(503, 'mail_not_sent', 'SMTP delivery failed');
  }
  return {resendAfterSeconds: resendIntervalMs / SECOND_MS, codeLength};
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
    getTime() >=
      storedCode.createdAt + getPolicy(storedCode).lifetimeMinutes * MINUTE_MS
  ) {
    throw new ApiError(400, 'code_expired', 'Code is expired or already used');
  }

  const {maxAttemptCount} = getPolicy(storedCode);
  const attemptNumber = storedCode.failedAttemptCount + 1;
  const isMatch = timingSafeEqual(
    Buffer.from(storedCode.codeHash),
    Buffer.from(hashCode(config.authSecret, email, code)),
  );
  if (isMatch && attemptNumber <= maxAttemptCount) {
    deleteCodesOfEmail(database, email);
    return;
  }

  recordFailedAttempt(database, storedCode.id);
  throw attemptNumber < maxAttemptCount
    ? new ApiError(400, 'code_incorrect', 'Code is incorrect')
    : new ApiError(400, 'too_many_attempts', 'Code has no attempts left');
}
