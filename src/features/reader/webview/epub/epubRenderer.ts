import {resolveHref} from '@core/formats/epub/href';

import {
  type BookDescription,
  EXTERNAL_URL,
  type PageEvent,
  type PageSection,
} from '../../bridge';
import {getDistances, type Point} from '../document/geometry';
import {openBook} from './book';
import {createBookFiles} from './bookFiles';
import {loadSection} from './loadSection';
import {isNoteReference, readNote} from './notes';
import {findFragmentSectionIndex, getLeafRange} from './sectionRange';

/** How far from a link a tap still hits it. A note's reference is tiny. */
const LINK_HIT_SLOP = 2;
const NOTE_HIT_SLOP = 10;

export type EpubRenderer = ReturnType<typeof createEpubRenderer>;

interface Dependencies {
  postEvent(event: PageEvent): void;
  showFragment(sectionIndex: number, fragment: string): void;
}

function listCurrentElements(selector: string): HTMLElement[] {
  const host = document.querySelector('section[aria-hidden="false"] .book');
  return Array.from(
    host?.shadowRoot?.querySelectorAll<HTMLElement>(selector) ?? [],
  );
}

function isHit(element: Element, point: Point, maxDistance: number): boolean {
  return Array.from(element.getClientRects()).some(rect => {
    const {x, y} = getDistances(rect, point);
    return Math.max(x, y) <= maxDistance;
  });
}

/** Loads the Sections of an unpacked book, and handles taps on its links and images. */
export function createEpubRenderer(
  {directoryUri, sections}: BookDescription,
  {postEvent, showFragment}: Dependencies,
) {
  const files = createBookFiles(directoryUri);
  const bookPromise = openBook(files, sections);

  async function loadSectionDocument(sectionIndex: number) {
    return (await bookPromise).loadDocument(
      sections[sectionIndex]?.spineIndex ?? 0,
    );
  }

  async function followLink(
    link: HTMLElement,
    sectionIndex: number,
  ): Promise<void> {
    const href = link.dataset.href?.trim() ?? '';
    if (EXTERNAL_URL.test(href)) {
      return postEvent({
        type: 'popupRequested',
        popup: {kind: 'externalLink', url: href},
      });
    }
    const book = await bookPromise;
    const target = resolveHref(
      (await loadSectionDocument(sectionIndex)).path,
      href,
    );
    const spineIndex = target ? book.spinePaths.indexOf(target.path) : -1;
    if (spineIndex < 0) {
      return;
    }
    const fragment = target?.fragment ?? '';
    const targetDocument = await book.loadDocument(spineIndex);
    const anchor = targetDocument.anchors.get(fragment);
    const paragraphs = anchor ? readNote(link, anchor.element) : [];
    if (paragraphs.length > 0) {
      return postEvent({
        type: 'popupRequested',
        popup: {kind: 'note', paragraphs},
      });
    }
    const targetIndex = findFragmentSectionIndex(targetDocument, sections, {
      spineIndex,
      fragment,
    });
    if (targetIndex >= 0) {
      postEvent({type: 'linkFollowed'});
      showFragment(targetIndex, fragment);
    }
  }

  return {
    async loadSection(section: PageSection) {
      const spineDocument = await loadSectionDocument(section.sectionIndex);
      const leafRange = getLeafRange(spineDocument, sections, section);
      return loadSection(files, spineDocument, leafRange, section.sentences);
    },

    /** Returns false if the current Section, `sectionIndex`, has no link at `point`. */
    openLinkAt(point: Point, sectionIndex: number): boolean {
      const link = listCurrentElements('[data-href]').find(element =>
        isHit(
          element,
          point,
          isNoteReference(element) ? NOTE_HIT_SLOP : LINK_HIT_SLOP,
        ),
      );
      if (link) {
        void followLink(link, sectionIndex);
      }
      return link !== undefined;
    },

    openImageAt(point: Point): void {
      const image = listCurrentElements('img').find(element =>
        isHit(element, point, 0),
      );
      const path = image?.dataset.path;
      if (path) {
        const description = image.getAttribute('alt') ?? '';
        postEvent({
          type: 'popupRequested',
          popup: {kind: 'image', path, description},
        });
      }
    },
  };
}
