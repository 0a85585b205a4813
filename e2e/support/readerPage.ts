import type {Page} from '@playwright/test';

import {getWebView} from './device';

type Layer =
  'highlight' | 'saved' | 'suggested' | 'lookup' | 'selection' | 'spoken';

/** Returns each word and punctuation mark on the visible page, and the layers drawn behind it. */
function measureTokens(page: Page) {
  return getWebView(page)
    .locator('main')
    .evaluate(async main => {
      await Promise.allSettled(
        document.getAnimations().map(animation => animation.finished),
      );
      const isOnPage = rect => rect.left >= 0 && rect.left < innerWidth;
      const boxes = [...main.querySelectorAll('[data-layer] > div')]
        .map(box => ({
          layer: box.parentElement!.dataset.layer,
          rect: box.getBoundingClientRect(),
        }))
        .filter(box => isOnPage(box.rect));
      const listTextNodes = (node): Text[] =>
        node instanceof Text
          ? [node]
          : [...(node.shadowRoot ?? node).childNodes].flatMap(listTextNodes);
      const textNodes = listTextNodes(main).filter(node =>
        [...node.parentElement!.getClientRects()].some(isOnPage),
      );
      return textNodes.flatMap(node =>
        [...node.data.matchAll(/\w+|\S/g)].flatMap(match => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          const bounds = range.getBoundingClientRect();
          if (!isOnPage(bounds)) {
            return [];
          }
          const x = bounds.left + bounds.width / 2;
          const y = bounds.top + bounds.height / 2;
          const layers = boxes
            .filter(({rect}) => rect.left < x && x < rect.right)
            .filter(({rect}) => rect.top < y && y < rect.bottom)
            .map(box => box.layer);
          const prefix = /\S/.test(match.input[match.index - 1] ?? '')
            ? ''
            : ' ';
          return [{text: match[0], prefix, x, y, layers}];
        }),
      );
    });
}

export async function getVisibleText(page: Page): Promise<string> {
  const tokens = await measureTokens(page);
  return tokens
    .map(token => token.prefix + token.text)
    .join('')
    .trim();
}

/** Returns each run of text on the visible page that `layer` marks. Use it with `expect.poll`. */
export async function getMarkedTexts(page: Page, layer: Layer) {
  const tokens = await measureTokens(page);
  return tokens
    .map(({prefix, text, layers}) =>
      layers.includes(layer) ? prefix + text : '\n',
    )
    .join('')
    .split('\n')
    .map(text => text.trim())
    .filter(Boolean);
}

/** Returns the center, on the screen, of the first `word` of the visible page. */
export async function locateWord(page: Page, word: string) {
  const frame = page.locator('iframe:visible');
  // A trial waits until no sheet covers the page.
  await frame.hover({trial: true, position: {x: 1, y: 1}});
  const token = (await measureTokens(page)).find(({text}) => text === word);
  if (!token) {
    throw new Error(`The word "${word}" is not on the visible page`);
  }
  const {x, y} = (await frame.boundingBox())!;
  return {x: x + token.x, y: y + token.y};
}
