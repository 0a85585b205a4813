import type {PhraseKind} from '@phrasetrail/corpus';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Text, useScaledWindowSize} from '@ui/components';
import {useTheme} from '@ui/theme';

import {PronounceButton} from './PronounceButton';

/** A longer headword takes the smaller type size. */
const MAX_TITLE_LENGTH = 16;
const TITLE_LETTER_WIDTH = 16;
/** The margins of a card, and the pronounce button. */
const RESERVED_WIDTH = 130;
/** The window width, divided by the font scale, below which the reading and the kind would wrap. */
const MIN_WIDTH_FOR_BODY_DETAILS = 300;

/** A word that is wider than its line would break in the middle. */
function useFitsAsTitle(headword: string): boolean {
  const {width, fontScale} = useWindowDimensions();
  const maxWordLength =
    (width - RESERVED_WIDTH) / (TITLE_LETTER_WIDTH * fontScale);
  return (
    headword.length <= MAX_TITLE_LENGTH &&
    headword.split(' ').every(word => word.length <= maxWordLength)
  );
}

interface Props {
  headword: string;
  /** IPA, without slashes. */
  reading?: string | null;
  kind?: PhraseKind;
}

/** `children` are further actions. */
export function Headword({
  headword,
  reading,
  kind,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const fitsAsTitle = useFitsAsTitle(headword);
  const isNarrow = useScaledWindowSize().width < MIN_WIDTH_FOR_BODY_DETAILS;
  const details = [reading && `/${reading}/`, kind && t(`phraseKind.${kind}`)];
  return (
    <View style={tw`flex-row items-start gap-2`}>
      <View
        style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`}
      >
        <View style={tw`shrink`}>
          <Text
            testID="headword"
            role="heading"
            variant={fitsAsTitle ? 'title' : 'heading'}
          >
            {headword}
          </Text>
          <Text
            variant={isNarrow ? 'caption' : 'body'}
            color="text-secondary"
            style={tw`min-h-5.5`}
          >
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {children}
      </View>
      <View style={tw`mt-1.25`}>
        <PronounceButton text={headword} />
      </View>
    </View>
  );
}
