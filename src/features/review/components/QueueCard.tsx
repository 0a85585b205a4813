import {CARD_MODES} from '@phrasetrail/corpus';
import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Button, Card, Pill, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ReviewSummary} from '@core/corpus';

import {formatTimeEstimate} from '../logic/labels';
import {useReviewMode} from '../logic/useReviewMode';
import {ProgressRing} from './ProgressRing';

const COUNT_TAGS = [
  {name: 'newCount', tone: 'accent'},
  {name: 'relearningCount', tone: 'coral'},
  {name: 'dueCount', tone: 'yellow'},
] as const;
/** A larger count fits the ring only in the smaller type size. */
const MAX_TITLE_COUNT = 999;
/** In a narrower window, the heading fits one line only in the smaller type size. */
const MIN_WIDTH_FOR_HEADING = 360;

function ModeChoice() {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {reviewMode, selectMode} = useReviewMode();
  return (
    <View style={tw`flex-row flex-wrap gap-x-2`}>
      {CARD_MODES.map(mode => (
        <Pill
          key={mode}
          label={t(`mode.${mode}`)}
          isSelected={mode === reviewMode}
          style={tw`max-w-full grow`}
          onPress={() => selectMode(mode)}
        />
      ))}
    </View>
  );
}

/** Today's remaining Cards, with the mode choice and Start. */
export function QueueCard({summary}: {summary: ReviewSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_HEADING;
  const {remainingCount, reviewedCount} = summary;
  const tags = COUNT_TAGS.filter(({name}) => summary[name] > 0);
  return (
    <Card contentStyle={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-4`}>
        <ProgressRing
          progress={reviewedCount / (reviewedCount + remainingCount)}
        >
          <Text
            variant={remainingCount > MAX_TITLE_COUNT ? 'subheading' : 'title'}
            allowFontScaling={false}
          >
            {remainingCount}
          </Text>
        </ProgressRing>
        <View style={tw`flex-1`}>
          <Text role="heading" variant={isNarrow ? 'subheading' : 'heading'}>
            {t('today.remaining', {count: remainingCount})}
          </Text>
          <Text variant="caption" color="text-muted">
            {formatTimeEstimate(t, summary)}
          </Text>
          <View style={tw`mt-2 flex-row flex-wrap gap-1.5`}>
            {tags.map(({name, tone}) => (
              <Tag
                key={name}
                tone={tone}
                label={t(`today.${name}`, {count: summary[name]})}
              />
            ))}
          </View>
        </View>
      </View>
      <ModeChoice />
      <Button
        testID="start-review-button"
        label={t('today.start')}
        icon={Play}
        onPress={() => navigation.navigate('ReviewSession')}
      />
    </Card>
  );
}
