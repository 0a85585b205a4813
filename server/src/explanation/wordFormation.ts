import type {ContextMeaning} from '@phrasetrail/corpus';

import {resolveEntries} from '../lexicon/service';
import type {Lexicon} from '../lexicon/types';

/** A word or an affix of a text that has no entry of its own. */
export interface Component extends Omit<ContextMeaning, 'partOfSpeech'> {
  label: string;
}

const MIN_ROOT_LENGTH = 4;

const AFFIXES: Component[] = (
  [
    ['anti-', '反', 'against'],
    ['mis-', '错误地', 'wrongly'],
    ['multi-', '多', 'many'],
    ['non-', '非', 'not'],
    ['over-', '过度', 'too much'],
    ['pre-', '预先', 'before'],
    ['re-', '重新', 'again'],
    ['semi-', '半', 'half'],
    ['sub-', '下级的', 'below'],
    ['super-', '超', 'beyond'],
    ['under-', '不足', 'too little'],
    ['un-', '不，相反', 'not, or the reverse'],
    ['-able', '可…的', 'able to be'],
    ['-ful', '充满…的', 'full of'],
    ['-ish', '有点…的', 'somewhat'],
    ['-ize', '使…化', 'to make'],
    ['-less', '没有…的', 'without'],
    ['-like', '像…的', 'similar to'],
    ['-ly', '…地', 'in that way'],
    ['-ness', '…的性质', 'the quality of'],
  ] as const
).map(([label, meaningZh, meaningEn]) => ({label, meaningZh, meaningEn}));

function listRootSpellings(word: string, label: string): string[] {
  const letters = label.replace('-', '');
  if (label.endsWith('-')) {
    return word.startsWith(letters) ? [word.slice(letters.length)] : [];
  }
  const stem = word.slice(0, -letters.length);
  return word.endsWith(letters) ? [stem.replace(/i$/, 'y'), `${stem}e`] : [];
}

/** Splits `word` into an affix and a common word, or returns no components. */
export function splitAffix(
  lexicon: Lexicon,
  word: string,
  describeRoot: (lemma: string) => Component,
): Component[] {
  for (const affix of AFFIXES) {
    const root = listRootSpellings(word, affix.label)
      .filter(spelling => spelling.length >= MIN_ROOT_LENGTH)
      .flatMap(spelling => resolveEntries(lexicon, spelling))
      .find(entry => entry.frequencyRank !== null);
    if (root) {
      const component = describeRoot(root.lemma);
      return affix.label.endsWith('-')
        ? [affix, component]
        : [component, affix];
    }
  }
  return [];
}

/** Returns a meaning such as "moss（苔藓）+ green（绿色）". */
export function joinComponents(components: Component[]): ContextMeaning {
  return {
    partOfSpeech: null,
    meaningZh: components
      .map(({label, meaningZh}) =>
        meaningZh ? `${label}（${meaningZh}）` : label,
      )
      .join('+ '),
    meaningEn: components
      .map(({label, meaningEn}) =>
        meaningEn ? `${label} (${meaningEn})` : label,
      )
      .join(' + '),
  };
}
