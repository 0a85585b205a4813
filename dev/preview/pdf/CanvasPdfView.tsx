import {
  type CSSProperties,
  type PointerEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type {PdfViewProps} from '@core/platform';

import {
  openPdfDocument,
  type PdfDocument,
  readOutline,
  renderPage,
} from './pdfDocument';

const CANVAS_WIDTH = 1600;
const CANVAS_CSS = 'display:block;width:100%;height:100%;object-fit:contain';
const MIN_SWIPE_DISTANCE = 40;
const DOUBLE_TAP_TIMEOUT_MS = 250;

function getStyles(isZoomed: boolean) {
  const size = isZoomed ? '250%' : '100%';
  return {
    viewport: {
      flex: 1,
      position: 'relative',
      overflow: 'auto',
      touchAction: isZoomed ? 'pan-x pan-y' : 'none',
      userSelect: 'none',
    },
    page: {position: 'absolute', width: size, height: size},
  } satisfies Record<string, CSSProperties>;
}

/** A swipe turns the page, and a double tap zooms. */
export function CanvasPdfView({path, password, ...props}: PdfViewProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const gestureRef = useRef({startX: 0, tapTimer: 0});
  const [pdf, setPdf] = useState<PdfDocument | null>(null);
  const [page, setPage] = useState(props.initialPage);
  const [isZoomed, setIsZoomed] = useState(false);
  const reportLoad = useEffectEvent(props.onLoad);
  const reportError = useEffectEvent((error: Error, signal: AbortSignal) => {
    if (!signal.aborted) {
      const isLocked = error.name === 'PasswordException';
      props.onError(isLocked ? 'passwordRejected' : 'unreadable');
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    openPdfDocument(path, password, controller.signal)
      .then(async openedPdf => {
        const outline = await readOutline(openedPdf);
        setPdf(openedPdf);
        reportLoad({pageCount: openedPdf.numPages, outline});
      })
      .catch(error => reportError(error, controller.signal));
    return () => controller.abort();
  }, [path, password]);

  useEffect(() => {
    if (!pdf) {
      return;
    }
    const controller = new AbortController();
    renderPage(pdf, page, CANVAS_WIDTH)
      .then(canvas => {
        controller.signal.throwIfAborted();
        canvas.style.cssText = CANVAS_CSS;
        canvas.dataset.testid = `pdf-page-${page}`;
        pageRef.current?.replaceChildren(canvas);
      })
      .catch(error => reportError(error, controller.signal));
    return () => controller.abort();
  }, [pdf, page]);

  function handleTap(): void {
    const gesture = gestureRef.current;
    if (gesture.tapTimer) {
      clearTimeout(gesture.tapTimer);
      gesture.tapTimer = 0;
      setIsZoomed(!isZoomed);
    } else {
      gesture.tapTimer = window.setTimeout(() => {
        gesture.tapTimer = 0;
        props.onTap();
      }, DOUBLE_TAP_TIMEOUT_MS);
    }
  }

  function handlePointerUp({clientX}: PointerEvent): void {
    const distance = gestureRef.current.startX - clientX;
    const nextPage = page + Math.sign(distance);
    if (Math.abs(distance) < MIN_SWIPE_DISTANCE) {
      handleTap();
    } else if (pdf && nextPage >= 1 && nextPage <= pdf.numPages) {
      setPage(nextPage);
      props.onPageChange(nextPage);
    }
  }

  const styles = getStyles(isZoomed);
  return (
    <div
      style={styles.viewport}
      onPointerDown={({clientX}) => {
        gestureRef.current.startX = clientX;
      }}
      onPointerUp={handlePointerUp}
    >
      <div ref={pageRef} style={styles.page} />
    </div>
  );
}
