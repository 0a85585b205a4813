import {SIGN_IN_CODE_LENGTH} from '@phrasetrail/corpus';

import type {Mail} from '../src/mail/mailer';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the sign-in code in the last of `mails` that is addressed to `email`. */
export function findLatestCode(
  mails: readonly Pick<Mail, 'to' | 'text'>[],
  email: string,
): string | null {
  const mail = mails.findLast(({to}) => to === email.trim().toLowerCase());
  return mail?.text.match(CODE_PATTERN)?.[0] ?? null;
}
