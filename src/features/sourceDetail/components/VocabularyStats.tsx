import {useTranslation} from 'react-i18next';

import {StatTiles} from '@ui/components';
import type {SourceVocabulary} from '@core/corpus';

interface Props {
  vocabulary: SourceVocabulary;
  phraseCount: number;
}

export function VocabularyStats({vocabulary, phraseCount}: Props) {
  const {t} = useTranslation('sourceDetail');
  const stats = [
    {name: 'known', value: `${vocabulary.knownPercent}%`, color: 'primary'},
    {
      name: 'expressions',
      value: t('number', {value: phraseCount}),
      color: 'text',
    },
    {
      name: 'recurring',
      value: t('number', {value: vocabulary.recurringCount}),
      color: 'coral-text',
    },
  ] as const;
  return (
    <StatTiles
      tiles={stats.map(stat => ({...stat, label: t(`stats.${stat.name}`)}))}
    />
  );
}
