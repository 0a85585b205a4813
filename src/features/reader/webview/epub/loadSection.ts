import type {Span} from '@phrasetrail/corpus';

import type {PageSentence} from '../../bridge';
import {appendElement} from '../appendElement';
import type {MappedSentence} from '../document/textMap';
import type {RenderSection} from '../pagination/sectionContent';
import {BASE_STYLES} from './baseStyles';
import type {BookFiles} from './bookFiles';
import {loadImage} from './images';
import {mapSentence} from './mapSentence';
import {renderLeaves} from './renderLeaves';
import {getFragmentLeafIndex} from './sectionRange';
import {isImage, type SpineDocument} from './spineDocument';
import {loadStyles} from './styles';

function listAncestors(node?: Node): HTMLElement[] {
  const parent = node?.parentElement;
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** A card can link to any Sentence, also to one that the book's CSS hides. */
function revealSentences(sentences: MappedSentence[]): void {
  const ancestors = new Set(
    sentences.flatMap(({runs}) => listAncestors(runs[0]?.node)),
  );
  Array.from(ancestors)
    .filter(element => getComputedStyle(element).display === 'none')
    .forEach(element => element.style.setProperty('display', 'block'));
}

/** Reads the CSS and images of `leafRange`. The result renders it in a shadow root, which scopes that CSS. */
export async function loadSection(
  files: BookFiles,
  spineDocument: SpineDocument,
  leafRange: Span,
  sentences: PageSentence[],
): Promise<RenderSection> {
  const {path, bodyText} = spineDocument;
  if (sentences.length > 0 && bodyText === '') {
    throw new Error(`Cannot read the spine document "${path}"`);
  }
  const sourceLeaves = spineDocument.leaves.slice(...leafRange);
  const imageEntries = sourceLeaves
    .map(({node}) => node)
    .filter(isImage)
    .map(async node => [node, await loadImage(files, path, node)] as const);
  const bookStyles = await loadStyles(files, spineDocument);
  const images = new Map(await Promise.all(imageEntries));

  return columns => {
    const host = appendElement(columns, 'div', 'book');
    const root = host.attachShadow({mode: 'open'});
    appendElement(root, 'style').textContent = BASE_STYLES + bookStyles;
    const {segments, leaves} = renderLeaves(root, {
      sourceLeaves,
      sentences,
      images,
    });
    const elements = leaves.map(({element}) => element);
    const mappedSentences = sentences.map(sentence =>
      mapSentence(sentence, bodyText, segments),
    );
    host.classList.toggle(
      'plate',
      elements.length === 1 && elements[0] instanceof Image,
    );
    listAncestors(elements[0]).forEach(element =>
      element.toggleAttribute('data-first'),
    );
    revealSentences(mappedSentences);
    return {
      sentences: mappedSentences,
      leaves: elements,
      findLeaf(fragment) {
        const index =
          getFragmentLeafIndex(spineDocument, fragment) - leafRange[0];
        return leaves.find(
          ({element, sourceIndex}) =>
            sourceIndex >= index && element.getClientRects().length > 0,
        )?.element;
      },
    };
  };
}
