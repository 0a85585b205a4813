import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';

import type {PageLocation, PageTarget} from '../bridge';
import {
  computeProgress,
  findChapterTitle,
  formatPercent,
  getProgressTarget,
  listChapters,
} from '../logic/positions';
import {ProgressSlider} from './ProgressSlider';

/** Fixed, because a change of the page's height would paginate it again. */
export const FOOTER_HEIGHT = 48;
const MAX_FONT_SCALE = 1.3;

interface Props {
  source: Source;
  location: PageLocation;
  onSeek(target: PageTarget): void;
  /** Adds a button that undoes a jump. */
  onReturn?(): void;
  /** Replaces the slider with a button. */
  onReadFromHere?(): void;
}

export function ReaderFooter({
  source,
  location,
  onSeek,
  onReturn,
  onReadFromHere,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const {sections} = source;
  const {pageIndex, pageCount} = location;
  const progress = computeProgress(source, location);
  const progressText = progress === 1 ? t('finished') : formatPercent(progress);
  const textProps = {
    variant: 'caption',
    color: 'text-muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  function getChapterTitle({sectionIndex}: PageTarget): string | null {
    return (
      findChapterTitle(sections, sectionIndex) ??
      (listChapters(sections).length > 1 ? t('contents.beginning') : null)
    );
  }

  return (
    <View
      testID="reader-footer"
      style={tw`flex-1 flex-row items-center gap-2.5 px-6`}
    >
      {onReturn && (
        <RoundButton
          icon={Undo2}
          tone="accent"
          label={t('returnToPage')}
          style={tw`-ml-2 -mr-1`}
          onPress={onReturn}
        />
      )}
      <Text {...textProps} style={onReadFromHere ? tw`flex-1` : tw`max-w-1/3`}>
        {getChapterTitle(location) ?? (onReadFromHere ? '' : progressText)}
      </Text>
      {onReadFromHere ? (
        <Button
          variant="text"
          label={t('readFromHere')}
          style={tw`px-0 py-0`}
          onPress={onReadFromHere}
        />
      ) : (
        <ProgressSlider
          progress={progress}
          getChapterTitle={value =>
            getChapterTitle(getProgressTarget(source, value))
          }
          onSeek={value => onSeek(getProgressTarget(source, value))}
        />
      )}
      <Text
        {...textProps}
        testID="page-number"
        aria-label={t('pageOfPages', {page: pageIndex + 1, total: pageCount})}
        style={onReadFromHere && tw`min-w-14 flex-1 text-right`}
      >
        {onReadFromHere
          ? formatPercent(progress)
          : `${pageIndex + 1} / ${pageCount}`}
      </Text>
    </View>
  );
}
