import {detectLanguage} from '@phrasetrail/text';

import type {PageSentence} from '../../bridge';
import {appendElement} from '../appendElement';
import type {MappedSentence} from '../document/textMap';
import type {SectionContent} from '../pagination/sectionContent';

const CHINESE_LANGUAGE_TAG = 'zh-Hans';

function groupByParagraph(sentences: PageSentence[]): PageSentence[][] {
  const paragraphs = new Map<number, PageSentence[]>();
  for (const sentence of sentences) {
    const paragraph = paragraphs.get(sentence.paragraphIndex) ?? [];
    paragraph.push(sentence);
    paragraphs.set(sentence.paragraphIndex, paragraph);
  }
  return [...paragraphs.values()];
}

/** Every text has its own span, which can be hidden from screen readers. */
function appendText(block: HTMLElement, text: string): Text {
  const element = appendElement(block, 'span');
  if (detectLanguage(text) === 'chinese') {
    element.lang = CHINESE_LANGUAGE_TAG;
  } else {
    block.append(' ');
  }
  return element.appendChild(document.createTextNode(text));
}

function renderParagraph(
  container: HTMLElement,
  sentences: PageSentence[],
): MappedSentence[] {
  const block = appendElement(container, sentences[0]?.isHeading ? 'h2' : 'p');
  const translations = sentences.flatMap(({translation}) => translation ?? []);
  if (translations.length > 0) {
    const translationBlock = appendElement(container, 'p', 'translation');
    translations.forEach(text => appendText(translationBlock, text));
  }
  return sentences.map(sentence => ({
    ...sentence,
    runs: [
      {
        span: [0, sentence.text.length],
        node: appendText(block, sentence.text),
        nodeSpan: [0, sentence.text.length],
      },
    ],
  }));
}

/** Appends `sentences` to `container`, with each paragraph's translation below it. */
export function renderSentences(
  container: HTMLElement,
  sentences: PageSentence[],
): SectionContent {
  return {
    sentences: groupByParagraph(sentences).flatMap(paragraph =>
      renderParagraph(container, paragraph),
    ),
    leaves: Array.from(container.querySelectorAll('span')),
  };
}
