import {SIGN_IN_CODE_LENGTH} from '@phrasetrail/corpus';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH},}\\b`);

export function findCode(mailText: string): string | null {
  return CODE_PATTERN.exec(mailText)?.[0] ?? null;
}
