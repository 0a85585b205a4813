import {useNavigation, useRoute} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import {type ReactNode, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LoadingState, RoundButton, StackHeader} from '@ui/components';
import {showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {getSourceFilePath, markSourceOpened, type Source} from '@core/corpus';
import type {ScreenProps} from '@core/navigation';
import type {PdfDocumentInfo} from '@core/platform';
import {useAccount, useServices} from '@core/services';

import {FOOTER_HEIGHT} from '../components/ReaderFooter';
import {useReadingActivity} from '../logic/useReadingActivity';
import {LoadFailure} from './LoadFailure';
import {MissingTextNotice} from './MissingTextNotice';
import {PagesFooter} from './PagesFooter';
import {usePageRangeQuery, useSectionPagesQuery} from './queries';
import {usePdfDocument} from './usePdfDocument';

interface Props {
  source: Source;
  page: number;
  toolbar: ReactNode;
  onMove(page: number, pageCount: number): void;
  /** Set while a link, and not the learner's reading, decides the page. */
  onReadFromHere?(page: number, pageCount: number): void;
}

export function PagesReader({
  source,
  page,
  toolbar,
  onMove,
  onReadFromHere,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['pdf', 'reader']);
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const {selectedPage} = useRoute<ScreenProps<'Reader'>['route']>().params;
  const insets = useSafeAreaInsets();
  const {PdfView} = useServices().platform;
  const {database} = useAccount();
  const pdf = usePdfDocument(source.id);
  const sectionPages = useSectionPagesQuery(source).data ?? [];
  const hasShownHintRef = useRef(false);
  const markOpened = useMutation({
    mutationFn: () => markSourceOpened(database, source.id, Date.now()),
  });
  const info = pdf.error ? null : pdf.info;
  const outline = info?.outline.length ? info.outline : sectionPages;
  const pageRange = usePageRangeQuery(source.id, page).data ?? null;
  const recordInteraction = useReadingActivity(
    source.id,
    info ? pageRange : null,
  );

  function handleLoad(loadedInfo: PdfDocumentInfo): void {
    pdf.handleLoad(loadedInfo);
    if (!info && !onReadFromHere) {
      markOpened.mutate();
    }
    // A single page without text has no move that could finish it.
    if (loadedInfo.pageCount === 1 && !source.isReadable) {
      onMove(1, 1);
    }
  }

  function jumpToPage(targetPage: number): void {
    if (info && targetPage !== page) {
      onMove(targetPage, info.pageCount);
      pdf.reloadView();
    }
  }

  function showLookupHint(): void {
    if (source.isReadable && !hasShownHintRef.current) {
      hasShownHintRef.current = true;
      showSnackbar({message: t('tapHint')});
    }
  }

  const applySelectedPage = useEffectEvent((targetPage: number) => {
    jumpToPage(targetPage);
    navigation.setParams({selectedPage: undefined});
  });
  useEffect(() => {
    if (selectedPage !== undefined) {
      applySelectedPage(selectedPage);
    }
  }, [selectedPage]);

  return (
    <>
      <StackHeader title={source.title}>
        {info && outline.length > 1 && (
          <RoundButton
            icon={List}
            label={t('reader:contents.title')}
            onPress={() =>
              navigation.navigate('PdfContents', {
                sourceId: source.id,
                outline,
                currentPage: page,
              })
            }
          />
        )}
      </StackHeader>
      {toolbar}
      {!source.isReadable && !pdf.error && (
        <MissingTextNotice source={source} />
      )}
      <View
        testID="pdf-pages"
        style={tw`flex-1 bg-surface-muted`}
        onTouchStart={recordInteraction}
      >
        {pdf.password !== undefined && (
          <PdfView
            key={pdf.loadCount}
            path={getSourceFilePath(source)}
            password={pdf.password}
            initialPage={page}
            onLoad={handleLoad}
            onError={pdf.handleError}
            onPageChange={newPage => info && onMove(newPage, info.pageCount)}
            onTap={showLookupHint}
          />
        )}
        {pdf.isLoading && (
          <View pointerEvents="none" style={tw`absolute inset-0`}>
            <LoadingState />
          </View>
        )}
        {pdf.error && <LoadFailure pdf={pdf} />}
      </View>
      {!pdf.error && (
        <View style={{height: FOOTER_HEIGHT, marginBottom: insets.bottom}}>
          {info && (
            <PagesFooter
              page={page}
              pageCount={info.pageCount}
              outline={outline}
              onSeek={jumpToPage}
              onReadFromHere={onReadFromHere}
            />
          )}
        </View>
      )}
    </>
  );
}
