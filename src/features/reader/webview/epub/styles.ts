import {resolveHref} from '@core/formats/epub/href';

import type {BookFiles} from './bookFiles';
import type {SpineDocument} from './spineDocument';

/** None of these takes a URL, a color or a font, or positions an element. */
const KEPT_PROPERTIES =
  /^(font-(style|weight|variant-caps)|text-(indent|transform|decoration(-line)?)|letter-spacing|vertical-align|display|float|clear|list-style-type|(margin|padding)-(top|bottom)|border-(collapse|(top|right|bottom|left)-(style|width))|break-inside)$/;
const INDENT_PROPERTIES = /^(margin|padding)-(left|right)$/;
const FONT_SIZE_KEYWORDS = new Map([
  ['xx-small', '0.65rem'],
  ['x-small', '0.75rem'],
  ['small', '0.85rem'],
  ['medium', '1rem'],
  ['large', '1.15rem'],
  ['x-large', '1.3rem'],
  ['xx-large', '1.5rem'],
]);

/** Has no window, so its style sheets neither apply nor load their imports. */
const scratchDocument = document.implementation.createHTMLDocument();

/** Returns the values to declare. A WebView uses the last one that it supports. */
function adaptValue(name: string, value: string, isFloated: boolean): string[] {
  if (INDENT_PROPERTIES.test(name)) {
    // Indents that suit a desktop leave no room on a phone.
    return [value, `min(${value}, 15vw)`];
  }
  switch (name) {
    case 'font-size':
      return /(em|%|smaller|larger)$/.test(value)
        ? [value]
        : [FONT_SIZE_KEYWORDS.get(value) ?? ''];
    case 'line-height':
      // A drop capital needs its own line height.
      return isFloated ? [value] : [];
    case 'text-align':
      return [value === 'justify' ? 'start' : value];
    case 'width':
      return [value];
    default:
      return KEPT_PROPERTIES.test(name) ? [value] : [];
  }
}

function filterDeclarations(style: CSSStyleDeclaration): string {
  return Array.from(style)
    .flatMap(name =>
      adaptValue(
        name,
        style.getPropertyValue(name),
        style.cssFloat === 'left',
      ).map(value => `${name}:${value};`),
    )
    .join('');
}

export function filterInlineStyle(cssText: string): string {
  const {style} = scratchDocument.body;
  style.cssText = cssText;
  return filterDeclarations(style);
}

function parseRules(cssText: string): CSSRule[] {
  const element = scratchDocument.createElement('style');
  element.textContent = cssText.replace(/epub\|type/g, 'epub-type');
  scratchDocument.head.append(element);
  const rules = Array.from(element.sheet?.cssRules ?? []);
  element.remove();
  return rules;
}

function filterRule(rule: CSSRule): string {
  if (rule instanceof CSSMediaRule) {
    return `@media ${rule.media.mediaText}{${Array.from(rule.cssRules, filterRule).join('')}}`;
  }
  return rule instanceof CSSStyleRule
    ? `${rule.selectorText}{${filterDeclarations(rule.style)}}`
    : '';
}

/** Resolves with the part of a document's CSS that describes emphasis and structure. */
export async function loadStyles(
  files: BookFiles,
  {root, path}: SpineDocument,
): Promise<string> {
  const loadedPaths = new Set<string>();

  async function loadSheet(basePath: string, href: string): Promise<string> {
    const sheetPath = resolveHref(basePath, href)?.path;
    if (!sheetPath || loadedPaths.has(sheetPath)) {
      return '';
    }
    loadedPaths.add(sheetPath);
    return filterSheet(sheetPath, await files.readText(sheetPath));
  }

  async function filterSheet(
    sheetPath: string,
    cssText: string,
  ): Promise<string> {
    const rules = parseRules(cssText).map(rule =>
      rule instanceof CSSImportRule
        ? loadSheet(sheetPath, rule.href)
        : filterRule(rule),
    );
    return (await Promise.all(rules)).join('');
  }

  const sheets = Array.from(
    root.querySelectorAll('style, link[rel="stylesheet" i]'),
    element =>
      element.localName === 'style'
        ? filterSheet(path, element.textContent)
        : loadSheet(path, element.getAttribute('href') ?? ''),
  );
  return (await Promise.all(sheets)).join('');
}
