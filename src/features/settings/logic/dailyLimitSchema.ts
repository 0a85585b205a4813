import {MAX_DAILY_NEW_LIMIT, MIN_DAILY_NEW_LIMIT} from '@phrasetrail/corpus';
import {z} from 'zod';

function isValidLimit(text: string): boolean {
  const limit = Number(text);
  return (
    /^\d+$/.test(text) &&
    limit >= MIN_DAILY_NEW_LIMIT &&
    limit <= MAX_DAILY_NEW_LIMIT
  );
}

export function createDailyLimitSchema(errorMessage: string) {
  // NFKC converts the full-width digits that Chinese keyboards type.
  const typedText = z.string().normalize('NFKC').trim();
  return z.object({limit: typedText.refine(isValidLimit, errorMessage)});
}
