import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TappableSentence} from '@features/lookup';
import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

const MAX_UNCOLLAPSED_LENGTH = 120;
const COLLAPSED_LENGTH = 64;

interface Props {
  text: string;
  sentenceId: string | undefined;
}

/** Shows only the end of a long sentence, so that the original sentence below stays in view. */
export function PreviousSentence({text, sentenceId}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const [isCollapsed, setIsCollapsed] = useState(
    text.length > MAX_UNCOLLAPSED_LENGTH,
  );
  const startIndex = isCollapsed
    ? text.indexOf(' ', text.length - COLLAPSED_LENGTH) + 1
    : 0;
  return (
    <View>
      {startIndex > 0 && (
        <Touchable
          role="button"
          style={tw`-mt-3 min-h-12 flex-row items-center gap-1 self-start`}
          onPress={() => setIsCollapsed(false)}
        >
          <Icon icon={ChevronUp} size={16} color="primary" />
          <Text variant="captionStrong" color="primary">
            {t('expandPreviousSentence')}
          </Text>
        </Touchable>
      )}
      <TappableSentence
        text={text.slice(startIndex)}
        sentenceId={sentenceId}
        color="text-muted"
      />
    </View>
  );
}
