import {isUtf8} from 'node:buffer';

import {Readability} from '@mozilla/readability';
import {type Block, countWords} from '@phrasetrail/text';

import {DocumentError} from '../documentError';
import {
  buildContent,
  normalizeMetadata,
  type ParsedDocument,
} from '../parsedDocument';
import {createBlocks} from './blocks';
import {removeBoilerplate} from './boilerplate';
import {type ArticleInput, parsePage} from './page';

/** Sign-in forms, error pages and empty application shells have fewer. */
const MIN_PROSE_WORD_COUNT = 40;
const MAX_LINK_TEXT_RATIO = 0.5;

/** Readability returns its best candidate even for a page without an article. */
function isArticle(body: Element, blocks: Block[]): boolean {
  const countAllWords = (texts: string[]) => countWords(texts.join(' '));
  const texts = blocks.map(({text}) => text);
  const linkTexts = [...body.querySelectorAll('a')].map(
    link => link.textContent,
  );
  return (
    countAllWords(texts.filter(text => /[.,!?]/.test(text))) >=
      MIN_PROSE_WORD_COUNT &&
    countAllWords(linkTexts) <= MAX_LINK_TEXT_RATIO * countAllWords(texts)
  );
}

/** In valid UTF-8, a replacement character is the page's own text. */
function assertDecoded({bytes}: ArticleInput, blocks: Block[]): void {
  if (blocks.some(({text}) => text.includes('\uFFFD')) && !isUtf8(bytes)) {
    throw new DocumentError(
      'unknownEncoding',
      'The article is not valid in the encoding of its page',
    );
  }
}

async function extractArticle(input: ArticleInput): Promise<ParsedDocument> {
  const document = parsePage(input);
  removeBoilerplate(document);
  const headlines = [...document.querySelectorAll('h1')].flatMap(
    element => normalizeMetadata(element.textContent) ?? [],
  );
  const article = new Readability(document, {
    serializer: node => node as Element,
  }).parse();
  const blocks = article?.content ? createBlocks(article.content) : [];
  if (!article?.content || !isArticle(article.content, blocks)) {
    throw new DocumentError('noArticle', 'The page has no English article');
  }
  assertDecoded(input, blocks);
  // Readability leaves the site's name after a short headline.
  const pageTitle = normalizeMetadata(article.title);
  const [firstTitlePart] = pageTitle?.split(/ [|–—·-] /) ?? [];
  const title =
    headlines.at(-1) === firstTitlePart ? firstTitlePart : pageTitle;
  return {
    title: title ?? headlines[0] ?? null,
    author: normalizeMetadata(article.byline?.replace(/^\s*by\s/i, '')),
    ...(await buildContent(blocks)),
  };
}

/** Reduces a web page to its article. Throws DocumentError. */
export async function parseArticle(
  input: ArticleInput,
): Promise<ParsedDocument> {
  try {
    return await extractArticle(input);
  } catch (error) {
    // linkedom overflows the stack on a deep or wide tree while it builds the DOM.
    throw error instanceof RangeError
      ? new DocumentError('pageTooComplex', error.message)
      : error;
  }
}
