import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ListGroupItem,
  ListRow,
  Tag,
  Text,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';

import {findChapter, listChapters} from '../logic/positions';

/** How many chapters are visible above the current one when the list opens. */
const LEADING_CHAPTER_COUNT = 3;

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
          <ListRow
            label={item.title ?? t('contents.beginning')}
            accessory={
              index === currentIndex ? (
                <Tag tone="accent" label={t('contents.current')} />
              ) : (
                <Text variant="caption" color="text-muted">
                  {Math.round((item.firstSentenceIndex / sentenceCount) * 100)}%
                </Text>
              )
            }
            onPress={() => onSelect(item.sectionIndex)}
          />
        </ListGroupItem>
      )}
    />
  );
}
