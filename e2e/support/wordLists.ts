import type {Page} from '@playwright/test';

import {pickFile} from './device';
import type {Translate} from './fixtures';

export const HEADED_LIST = {
  name: '航海词汇.csv',
  content: [
    'word,definition',
    'Unit 1,',
    'quay,n. 码头',
    'keel,n. 龙骨',
    'bow,n. 船头',
    'bow,v. 鞠躬',
    ',没有单词的一行',
    'lighthouse,',
  ].join('\n'),
};

export const HEADERLESS_LIST = {
  name: 'Selected notes from my sailing deck, second year.txt',
  content: [
    'starboard\t[ˈstɑːbəd]\tn. 右舷\tTurn to starboard.',
    'quay\t[kiː]\t\tMeet me on the quay.',
    'leeway\t[ˈliːweɪ]\tn. 风压差，指船被风吹离航线的角度；回旋的余地，可以自行支配的时间或空间\tAllow for leeway.',
    'weigh anchor\t[weɪ ˈæŋkə]\t起锚\tWe weigh anchor at dawn.',
  ].join('\n'),
};

/** Opens the Word lists screen from the Library. */
export async function openWordLists(page: Page, t: Translate) {
  await page.getByTestId('import-button').tap();
  await page.getByText(t('import:formats.wordList.title'), {exact: true}).tap();
}

export function pickWordList(page: Page, file: Parameters<typeof pickFile>[1]) {
  return pickFile(page.getByTestId('pick-word-list-button'), file);
}
