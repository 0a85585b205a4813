import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {getPageAtProgress, getPageProgress} from '@core/pdf';
import type {PdfDocumentInfo} from '@core/platform';

import {ProgressSlider} from '../components/ProgressSlider';
import {findOutlineEntry} from './outline';

interface Props extends PdfDocumentInfo {
  page: number;
  onSeek(page: number): void;
  /** Replaces the slider with a button. */
  onReadFromHere?(page: number, pageCount: number): void;
}

export function PagesFooter({
  page,
  pageCount,
  outline,
  onSeek,
  onReadFromHere,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['pdf', 'reader']);

  function describeProgress(progress: number): string {
    const targetPage = getPageAtProgress(progress, pageCount);
    const title = findOutlineEntry(outline, targetPage)?.title;
    return [t('page', {page: targetPage}), title].filter(Boolean).join(' · ');
  }

  return (
    <View style={tw`flex-1 flex-row items-center justify-end gap-2.5 px-6`}>
      {onReadFromHere && (
        <Button
          variant="text"
          label={t('reader:readFromHere')}
          style={tw`mr-auto px-0 py-0`}
          onPress={() => onReadFromHere(page, pageCount)}
        />
      )}
      {!onReadFromHere && pageCount > 1 && (
        <ProgressSlider
          progress={getPageProgress(page, pageCount)}
          getChapterTitle={describeProgress}
          onSeek={progress => onSeek(getPageAtProgress(progress, pageCount))}
        />
      )}
      <Text
        testID="pdf-page-number"
        variant="caption"
        color="text-muted"
        maxFontSizeMultiplier={1.3}
        aria-label={t('reader:pageOfPages', {page, total: pageCount})}
      >
        {page} / {pageCount}
      </Text>
    </View>
  );
}
