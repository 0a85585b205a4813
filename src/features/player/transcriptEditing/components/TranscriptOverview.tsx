import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Captions from 'lucide-react-native/icons/captions';
import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  IconBadge,
  ListGroup,
  ListRow,
  SectionTitle,
  Tag,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {TranscriptSummary} from '@core/corpus';

import {TimedRow} from './TimedRow';

export function TranscriptOverview({summary}: {summary: TranscriptSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcript', {keyPrefix: 'subtitles'});
  const {title, sentenceCount, translatedCount, cardCount} = summary;
  return (
    <>
      <Card contentStyle={tw`flex-row items-center gap-3`}>
        <IconBadge icon={Captions} tone="accent" />
        <View style={tw`flex-1 gap-2`}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <View style={tw`flex-row flex-wrap gap-1.5`}>
            <Tag label={t('sentenceCount', {count: sentenceCount})} />
            <Tag label={t(translatedCount > 0 ? 'bilingual' : 'englishOnly')} />
            {cardCount > 0 && (
              <Tag tone="yellow" label={t('cardCount', {count: cardCount})} />
            )}
          </View>
        </View>
      </Card>
      <SectionTitle title={t('excerpt')} />
      <ListGroup>
        {summary.firstSentences.map(({id, startMs, text, translation}) => (
          <TimedRow key={id} startMs={startMs}>
            <Text variant="study" numberOfLines={3}>
              {text}
            </Text>
            {translation !== null && (
              <Text variant="caption" color="text-muted" numberOfLines={2}>
                {translation}
              </Text>
            )}
          </TimedRow>
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={BookmarkCheck}
          label={t('keepsCards.title')}
          description={t('keepsCards.message')}
        />
        {translatedCount === 0 && (
          <ListRow
            icon={Languages}
            label={t('addsTranslation.title')}
            description={t('addsTranslation.message')}
          />
        )}
      </ListGroup>
    </>
  );
}
