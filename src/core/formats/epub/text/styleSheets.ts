import type {BookFiles} from '../bookFiles';
import {
  findElements,
  type MarkupDocument,
  type MarkupElement,
} from '../elements';
import {resolveHref} from '../href';

/** The `display` value by selector, for selectors such as `.note`, `span.note` and `#note`. */
export type DisplayRules = Map<string, string>;

/** Of one document. Each costs several native calls. */
const MAX_STYLE_SHEET_COUNT = 100;
const COMMENT_OR_STATEMENT =
  /\/\*[^]*?(?:\*\/|$)|@(?:charset|import|namespace)[^;{}]*;?/g;
const DISPLAY_VALUE = /(?:^|[;\s])display\s*:\s*([a-z-]+)/i;
const SIMPLE_SELECTOR = /^(?:[a-z\d]*\.|#)[\w-]+$/i;

/** Rules inside `@media` and other at-rules are conditional, and are ignored. */
async function parseDisplayRules(
  css: string,
  yieldIfDue: BookFiles['yieldIfDue'],
) {
  const rules: DisplayRules = new Map();
  const parts = css.replace(COMMENT_OR_STATEMENT, '').split(/([{}])/);
  let depth = 0;
  for (let index = 1; index < parts.length; index += 2) {
    depth = parts[index] === '{' ? depth + 1 : Math.max(depth - 1, 0);
    const isTopLevelRule =
      depth === 1 && parts[index] === '{' && parts[index + 2] === '}';
    const display =
      isTopLevelRule && DISPLAY_VALUE.exec(parts[index + 1] ?? '')?.[1];
    if (display) {
      const selectors = (parts[index - 1] ?? '')
        .split(',')
        .map(text => text.trim());
      for (const selector of selectors.filter(text =>
        SIMPLE_SELECTOR.test(text),
      )) {
        rules.set(selector, display.toLowerCase());
      }
    }
    await yieldIfDue();
  }
  return rules;
}

/** Returns a function that loads the rules of a document's linked style sheets. */
export function createStyleLoader(book: BookFiles) {
  const rulesByPaths = new Map<string, DisplayRules>();

  async function readRules(paths: string[]) {
    let css = '';
    for (const path of paths.slice(0, MAX_STYLE_SHEET_COUNT)) {
      if (await book.hasFile(path)) {
        css += await book.readText(path);
      }
    }
    return parseDisplayRules(css, book.yieldIfDue);
  }

  return async function loadDisplayRules(
    document: MarkupDocument,
  ): Promise<DisplayRules> {
    const paths = findElements(document, 'link')
      .filter(
        ({attributes: {rel, media = 'all'}}) =>
          rel?.toLowerCase() === 'stylesheet' && /^(?:all|screen)$/.test(media),
      )
      .flatMap(
        ({attributes}) =>
          resolveHref(document.path, attributes.href)?.path ?? [],
      );
    const key = paths.join('\n');
    const rules = rulesByPaths.get(key) ?? (await readRules(paths));
    rulesByPaths.set(key, rules);
    return rules;
  };
}

/** Returns the `display` value that the book sets for `element`, if any. */
export function getDisplay(
  {name, attributes}: MarkupElement,
  rules: DisplayRules,
): string | undefined {
  const {id, style, class: classList} = attributes;
  const classDisplays = classList
    ?.split(/\s+/)
    .map(
      className =>
        rules.get(`${name}.${className}`) ?? rules.get(`.${className}`),
    );
  return (
    (style && DISPLAY_VALUE.exec(style)?.[1]?.toLowerCase()) ||
    (id && rules.get(`#${id}`)) ||
    classDisplays?.filter(Boolean).pop()
  );
}
