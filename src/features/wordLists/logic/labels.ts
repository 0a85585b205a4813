import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import CheckCheck from 'lucide-react-native/icons/check-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import {ImportError, MAX_TEXT_BYTES, MAX_WORD_LIST_ROWS} from '@core/formats';
import type {WordList} from '@core/wordLists';

type Translate = TFunction<'wordLists'>;

const ERROR_CODES = [
  'empty',
  'noEnglish',
  'notText',
  'unsupportedFormat',
  'unknownEncoding',
  'tooLarge',
] as const;

export const STATE_BADGES = {
  saved: {icon: GraduationCap, tone: 'yellow'},
  known: {icon: CheckCheck, tone: 'accent'},
} as const;

export function getErrorMessage(t: Translate, error: unknown): string {
  const code = ERROR_CODES.find(
    candidate => error instanceof ImportError && error.code === candidate,
  );
  return t(`errors.${code ?? 'storage'}`, {
    maxMegabytes: MAX_TEXT_BYTES / 1024 ** 2,
    maxRowCount: MAX_WORD_LIST_ROWS,
  });
}

export function describeWordList(t: Translate, list: WordList): string {
  const date = dayjs(list.createdAt).format(t('dateFormat'));
  return `${t(`states.${list.state}.title`)} · ${date}`;
}
