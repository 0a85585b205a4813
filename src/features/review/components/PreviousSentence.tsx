import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TappableSentence} from '@features/lookup';
import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

const MAX_UNCOLLAPSED_LENGTH = 120;
const COLLAPSED_LENGTH = 64;

function truncateStart(text: string): string {
  return text.length > MAX_UNCOLLAPSED_LENGTH
    ? text.slice(text.indexOf(' ', text.length - COLLAPSED_LENGTH) + 1)
    : text;
}

interface Props {
  text: string;
  sentenceId: string | undefined;
  /** Hides all of `text` until it is expanded. */
  isCompact: boolean;
}

/** Shows only the end of a long sentence, so that the original sentence below stays in view. */
export function PreviousSentence({text, sentenceId, isCompact}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedText = isCompact ? '' : truncateStart(text);
  const visibleText = isExpanded ? text : collapsedText;
  return (
    <View>
      {visibleText !== text && (
        <Touchable
          role="button"
          style={tw.style(
            '-mt-3 min-h-12 flex-row items-center gap-1 self-start',
            isCompact && '-mb-3',
          )}
          onPress={() => setIsExpanded(true)}
        >
          <Icon icon={ChevronUp} size={16} color="primary" />
          <Text variant="captionStrong" color="primary">
            {t('expandPreviousSentence')}
          </Text>
        </Touchable>
      )}
      {visibleText !== '' && (
        <TappableSentence
          text={visibleText}
          sentenceId={sentenceId}
          color="text-muted"
        />
      )}
    </View>
  );
}
