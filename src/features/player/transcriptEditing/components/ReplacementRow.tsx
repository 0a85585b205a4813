import {Fragment} from 'react';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SentenceReplacement} from '@core/corpus';

import {TimedRow} from './TimedRow';

export function ReplacementRow({change}: {change: SentenceReplacement}) {
  const {tw} = useTheme();
  const {sentence, matches, newText} = change;
  return (
    <TimedRow startMs={sentence.startMs}>
      <Text variant="study" testID="replacement-row" aria-label={newText}>
        {matches.map(({span, replacementText}, index) => (
          <Fragment key={span[0]}>
            {sentence.text.slice(matches[index - 1]?.span[1], span[0])}
            <Text
              variant="study"
              color="coral-text"
              style={tw`bg-coral-soft line-through`}
            >
              {sentence.text.slice(...span)}
            </Text>
            <Text variant="study" color="primary" style={tw`bg-accent-soft`}>
              {replacementText}
            </Text>
          </Fragment>
        ))}
        {sentence.text.slice(matches.at(-1)?.span[1])}
      </Text>
    </TimedRow>
  );
}
