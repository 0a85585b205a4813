import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, ListGroup, SectionTitle, StatTiles} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Phrase, ReviewResults} from '@core/corpus';

import {PhraseLink} from './PhraseLink';

const MISSED_PAGE_SIZE = 10;

export function ResultFigures({results}: {results: ReviewResults}) {
  const {t} = useTranslation('review');
  const {cardCount, startedCount, missedPhrases} = results;
  const recallPercent = Math.floor(
    (100 * (cardCount - missedPhrases.length)) / cardCount,
  );
  return (
    <StatTiles
      tiles={[
        {
          name: 'cards',
          label: t('results.cards'),
          value: cardCount,
          color: 'text',
        },
        {
          name: 'started',
          label: t('results.started'),
          value: startedCount,
          color: 'coral-text',
        },
        {
          name: 'recalled',
          label: t('results.recalled'),
          value: `${recallPercent}%`,
          color: 'primary',
        },
      ]}
    />
  );
}

export function MissedPhrases({phrases}: {phrases: Phrase[]}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const [visibleCount, setVisibleCount] = useState(MISSED_PAGE_SIZE);
  if (phrases.length === 0) {
    return null;
  }
  return (
    <View testID="missed-phrases" style={tw`gap-2`}>
      <SectionTitle title={t('results.missed')} />
      <ListGroup>
        {phrases.slice(0, visibleCount).map(phrase => (
          <PhraseLink key={phrase.id} phrase={phrase} />
        ))}
        {phrases.length > visibleCount && (
          <Button
            variant="text"
            label={t('results.showMore')}
            onPress={() => setVisibleCount(visibleCount + MISSED_PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </View>
  );
}
