import type {Span} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TextVariant} from '@ui/components';
import {MenuSheet} from '@ui/overlays';
import {type ColorName, useTheme} from '@ui/theme';

import type {LookupTarget} from '../logic/candidates';
import {type Mark, splitByMarks, splitIntoChunks} from '../logic/textChunks';
import {CoveredSentence} from './CoveredSentence';
import {LookupSheet} from './LookupSheet';
import {SentenceChunk} from './SentenceChunk';

interface Props extends Pick<LookupTarget, 'text' | 'sentenceId'> {
  highlightedSpans?: readonly Span[];
  underlinedSpans?: readonly Span[];
  /** The text outside it is muted, such as the sentences around an Occurrence. */
  focusSpan?: Span;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  longPressAction?: {label: string; onPress(): void};
}

/**
 * English text whose words open the Lookup sheet. A screen reader reads it as
 * one element, and activating that lists the words.
 */
export function TappableSentence({
  text,
  sentenceId,
  highlightedSpans = [],
  underlinedSpans = [],
  focusSpan: [focusStart, focusEnd] = [0, text.length],
  variant = 'study',
  color = 'text',
  isCentered = false,
  longPressAction,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  const chunks = useMemo(() => splitIntoChunks(text), [text]);
  const sentenceRef = useRef<View>(null);
  const [sentenceBottom, setSentenceBottom] = useState(0);
  const [target, setTarget] = useState<LookupTarget | null>(null);
  const [selectedSpans, setSelectedSpans] = useState<Span[]>([]);
  const [isWordListOpen, setIsWordListOpen] = useState(false);

  function openLookup(word: Pick<LookupTarget, 'span' | 'offset'>): void {
    setTarget({text, sentenceId, ...word});
    setSelectedSpans([word.span]);
    sentenceRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setSentenceBottom(pageY + height),
    );
  }

  // A list can recycle this component for another text while the sheet is open.
  const visibleSelection = target?.text === text ? selectedSpans : [];
  const marks = [
    ...visibleSelection.map((span): Mark => ({kind: 'selection', span})),
    ...highlightedSpans.map((span): Mark => ({kind: 'highlight', span})),
    ...underlinedSpans.map((span): Mark => ({kind: 'underline', span})),
  ];
  const accessibilityActions = [
    {name: 'activate', label: t('wordList')},
    ...(longPressAction
      ? [{name: 'longpress', label: longPressAction.label}]
      : []),
  ];
  return (
    <>
      <View
        ref={sentenceRef}
        accessible
        testID="tappable-sentence"
        aria-label={text}
        accessibilityHint={t('sentenceHint')}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'longpress'
            ? longPressAction?.onPress()
            : setIsWordListOpen(true)
        }
        onAccessibilityTap={() => setIsWordListOpen(true)}
      >
        <View
          aria-hidden
          style={tw.style('flex-row flex-wrap', isCentered && 'justify-center')}
        >
          {chunks.map(({span, word}) =>
            text[span[0]] === '\n' ? (
              <View key={span[0]} style={tw`h-1 w-full`} />
            ) : (
              <SentenceChunk
                key={span[0]}
                text={text}
                segments={splitByMarks(span, marks)}
                variant={variant}
                color={
                  focusStart < span[1] && span[0] < focusEnd
                    ? color
                    : 'text-muted'
                }
                onPress={word ? () => openLookup(word) : undefined}
                onLongPress={longPressAction?.onPress}
              />
            ),
          )}
        </View>
      </View>
      {isWordListOpen && (
        <MenuSheet
          title={t('wordList')}
          items={tokenize(text).map(token => ({
            label: token.text,
            onPress: () => openLookup({span: [token.start, token.end]}),
          }))}
          onClose={() => setIsWordListOpen(false)}
        />
      )}
      {target && (
        <LookupSheet
          target={target}
          accessory={
            <CoveredSentence
              target={target}
              selectedSpans={selectedSpans}
              sentenceBottom={sentenceBottom}
            />
          }
          onSpansChange={setSelectedSpans}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}
