import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {savePosition, type Source} from '@core/corpus';
import {
  getFirstSentenceIndex,
  getPageAtProgress,
  getPageProgress,
  getSentencePage,
} from '@core/pdf';
import {useAccount} from '@core/services';

import type {TextPosition} from '../bridge';

/** As in a stored Position, `page` is set only in the pages view. */
type PdfPosition = TextPosition & {page?: number};

function getInitialPosition({
  position,
  progress,
  pageCount,
  isReadable,
}: Source): PdfPosition {
  const {sentenceIndex = 0, charOffset = 0, page} = position ?? {};
  const estimatedPage = getPageAtProgress(progress, pageCount ?? 1);
  return {
    sentenceIndex,
    charOffset,
    page: page ?? (isReadable ? undefined : estimatedPage),
  };
}

/** Carries one position between a PDF's views. The text view stores its own moves. */
export function usePdfPosition(
  source: Source,
  linkedPosition: TextPosition | null,
) {
  const {database} = useAccount();
  const [isReading, setIsReading] = useState(linkedPosition === null);
  const [position, setPosition] = useState<PdfPosition>(
    () => linkedPosition ?? getInitialPosition(source),
  );
  const {page, ...textPosition} = position;

  const getTextPage = () =>
    getSentencePage(database, source.id, textPosition.sentenceIndex);

  /** Keeps the exact position in the text for as long as it is on `targetPage`. */
  async function getTextPosition(targetPage: number): Promise<TextPosition> {
    if ((await getTextPage()) === targetPage) {
      return textPosition;
    }
    const sentenceIndex = await getFirstSentenceIndex(
      database,
      source.id,
      targetPage,
    );
    return {sentenceIndex, charOffset: 0};
  }

  const storePosition = (target: PdfPosition, progress: number) =>
    savePosition(database, source.id, {...target, progress}, Date.now());

  const pageMutation = useMutation({
    mutationFn: async (target: {page: number; pageCount: number}) =>
      storePosition(
        {...(await getTextPosition(target.page)), page: target.page},
        getPageProgress(target.page, target.pageCount),
      ),
  });

  /** `source.progress` is stale until the last page move has been stored and read again. */
  function getCurrentProgress(): number {
    const lastMove = pageMutation.variables;
    return lastMove && lastMove.page === page
      ? getPageProgress(lastMove.page, lastMove.pageCount)
      : source.progress;
  }

  const viewMutation = useMutation({
    async mutationFn() {
      const target =
        page === undefined
          ? {...textPosition, page: await getTextPage()}
          : await getTextPosition(page);
      setPosition(target);
      if (isReading) {
        await storePosition(target, getCurrentProgress());
      }
    },
  });

  return {
    page,
    textPosition,
    isReading,
    switchView: () => viewMutation.mutate(),
    moveInText: (target: TextPosition) => setPosition(target),

    moveToPage(targetPage: number, pageCount: number): void {
      setPosition({...textPosition, page: targetPage});
      if (isReading) {
        pageMutation.mutate({page: targetPage, pageCount});
      }
    },

    startReadingText: () => setIsReading(true),

    startReadingPage(targetPage: number, pageCount: number): void {
      setIsReading(true);
      pageMutation.mutate({page: targetPage, pageCount});
    },
  };
}
