import type {DictionaryEntry} from '@phrasetrail/corpus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tag} from '@ui/components';
import {useTheme} from '@ui/theme';

/** In display order, the easiest exam first. */
const EXAM_TAGS = [
  'zk',
  'gk',
  'cet4',
  'cet6',
  'ky',
  'ielts',
  'toefl',
  'gre',
] as const;

/** An entry's register unless it is neutral, and the exams that list it. */
export function EntryTags({entry}: {entry: DictionaryEntry}) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  const register = entry.register === 'neutral' ? null : entry.register;
  const examTags = EXAM_TAGS.filter(tag => entry.examTags?.includes(tag));
  if (!register && examTags.length === 0) {
    return null;
  }
  return (
    <View testID="entry-tags" style={tw`flex-row flex-wrap gap-1.5`}>
      {register && <Tag tone="accent" label={t(`register.${register}`)} />}
      {examTags.map(tag => (
        <Tag key={tag} label={t(`examTag.${tag}`)} />
      ))}
    </View>
  );
}
