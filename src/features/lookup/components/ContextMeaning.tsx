import {splitLikelyMeanings} from '@phrasetrail/corpus';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';

interface Props {
  meaning: string | null;
  /** Shown while `meaning` is null. */
  placeholder?: string;
  /** A control beside the box's label. */
  action?: ReactNode;
}

/** The yellow box with a Phrase's meaning in one sentence. */
export function ContextMeaning({
  meaning,
  placeholder,
  action,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  const likelyMeanings = splitLikelyMeanings(meaning ?? '');
  const isAmbiguous = likelyMeanings.length > 1;
  return (
    <View style={tw`gap-1 rounded-md bg-yellow-soft px-3.5 py-3`}>
      <Text variant="captionStrong" color="yellow-text" style={tw`max-w-[62%]`}>
        {t(isAmbiguous ? 'meaning.unsureTitle' : 'meaning.title')}
      </Text>
      {meaning ? (
        <Text
          testID="context-meaning"
          variant="label"
          style={tw`text-study leading-6`}
        >
          {isAmbiguous
            ? likelyMeanings
                .map((text, index) => `${index + 1}. ${text}`)
                .join('\n')
            : meaning}
        </Text>
      ) : (
        <Text color="yellow-text" style={tw`leading-6`}>
          {placeholder}
        </Text>
      )}
      <View style={tw`absolute right-0 top-0`}>{action}</View>
      {children}
    </View>
  );
}
