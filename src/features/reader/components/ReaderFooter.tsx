import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, ProgressBar, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {PageLocation} from '../bridge';

/** Fixed, because a change of the page's height would paginate it again. */
export const FOOTER_HEIGHT = 48;
const MAX_FONT_SCALE = 1.3;

interface Props {
  location: PageLocation;
  chapterTitle: string | null;
  /** Of the whole Source, from 0 to 1. */
  progress: number;
  /** Replaces the progress bar with a button. */
  onReadFromHere?(): void;
}

export function ReaderFooter({
  location: {pageIndex, pageCount},
  chapterTitle,
  progress,
  onReadFromHere,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const progressText =
    progress === 1 ? t('finished') : `${Math.round(progress * 100)}%`;
  const textProps = {
    variant: 'caption',
    color: 'text-muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View
      testID="reader-footer"
      style={tw`flex-1 flex-row items-center gap-2.5 px-6`}
    >
      <Text {...textProps} style={onReadFromHere ? tw`flex-1` : tw`max-w-1/2`}>
        {chapterTitle ?? (onReadFromHere ? '' : progressText)}
      </Text>
      {onReadFromHere ? (
        <Button
          variant="text"
          label={t('readFromHere')}
          style={tw`px-0 py-0`}
          onPress={onReadFromHere}
        />
      ) : (
        <ProgressBar
          progress={progress}
          label={t('progress')}
          style={tw`flex-1`}
        />
      )}
      <Text
        {...textProps}
        testID="page-number"
        aria-label={t('pageOfPages', {page: pageIndex + 1, total: pageCount})}
        style={onReadFromHere && tw`min-w-14 flex-1 text-right`}
      >
        {pageIndex + 1} / {pageCount}
      </Text>
    </View>
  );
}
