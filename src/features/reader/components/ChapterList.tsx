import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ListGroupItem,
  Tag,
  Text,
  Touchable,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';

import {findChapter, formatPercent, listChapters} from '../logic/positions';

/** How many chapters are visible above the current one when the list opens. */
const LEADING_CHAPTER_COUNT = 3;
const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 4;

interface Props {
  source: Source;
  currentSectionIndex: number;
  onSelect(sectionIndex: number): void;
}

export function ChapterList({
  source: {sections, sentenceCount},
  currentSectionIndex,
  onSelect,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const paddingBottom = useBottomPadding();
  const chapters = useMemo(() => listChapters(sections), [sections]);
  const currentChapter = findChapter(chapters, currentSectionIndex);
  const currentIndex = chapters.findIndex(item => item === currentChapter);
  const isNested = chapters.some(({depth}) => depth);

  return (
    <FlashList
      data={chapters}
      keyExtractor={chapter => String(chapter.sectionIndex)}
      initialScrollIndex={Math.max(currentIndex - LEADING_CHAPTER_COUNT, 0)}
      contentContainerStyle={tw.style('px-4', {paddingBottom})}
      renderItem={({item, index}) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === chapters.length - 1}
        >
          <Touchable
            role="button"
            style={tw`min-h-13 flex-row items-center gap-3 px-3.5 py-2.5`}
            onPress={() => onSelect(item.sectionIndex)}
          >
            <Text
              variant={isNested && !item.depth ? 'label' : 'body'}
              color={index === currentIndex ? 'primary' : 'text'}
              numberOfLines={3}
              style={[
                tw`flex-1`,
                {
                  marginLeft:
                    Math.min(item.depth ?? 0, MAX_INDENT_DEPTH) * INDENT_WIDTH,
                },
              ]}
            >
              {item.title ?? t('contents.beginning')}
            </Text>
            {index === currentIndex ? (
              <Tag tone="accent" label={t('contents.current')} />
            ) : (
              <Text variant="caption" color="text-muted">
                {formatPercent(item.firstSentenceIndex / sentenceCount)}
              </Text>
            )}
          </Touchable>
        </ListGroupItem>
      )}
    />
  );
}
