import {
  adaptFillColor,
  adaptTextColor,
  type Color,
  formatColor,
  mixColors,
  parseColor,
} from './colors';

const ATTRIBUTE = 'data-color-rules';
const PSEUDO_ELEMENTS = ['::before', '::after'];

function adaptStyle(
  style: CSSStyleDeclaration,
  parentBackground: Color,
  surface: Color,
) {
  const fill = parseColor(style.backgroundColor);
  const background = mixColors(
    parentBackground,
    adaptFillColor(fill.color, surface),
    fill.alpha,
  );
  const color = adaptTextColor(parseColor(style.color).color, background);
  const declarations = [
    `color:${formatColor(color)}`,
    fill.alpha > 0 && `background-color:${formatColor(background)}`,
    // The contrast on a gradient is unknown.
    style.backgroundImage.includes('gradient(') && 'background-image:none',
  ]
    .filter(Boolean)
    .map(declaration => `${declaration}!important`);
  return {background, block: `{${declarations.join(';')}}`};
}

/** Marks `root` and its descendants, and returns the CSS that makes their text readable on `surface`. */
export function createColorRules(root: Element, surface: Color): string {
  const ruleIndexes = new Map<string, number>();
  const elementRules = new Map<Element, string[]>();

  function readElement(element: Element, parentBackground: Color): void {
    const {background, block} = adaptStyle(
      getComputedStyle(element),
      parentBackground,
      surface,
    );
    const rules = [block];
    for (const name of PSEUDO_ELEMENTS) {
      const style = getComputedStyle(element, name);
      if (style.content !== 'none') {
        rules.push(name + adaptStyle(style, background, surface).block);
      }
    }
    elementRules.set(element, rules);
    for (const child of element.children) {
      // A picture's colors cannot adapt, so it keeps the fill behind it.
      if (!(child instanceof HTMLImageElement)) {
        readElement(child, background);
      }
    }
  }

  function getRuleIndex(rule: string): number {
    const index = ruleIndexes.get(rule) ?? ruleIndexes.size;
    ruleIndexes.set(rule, index);
    return index;
  }

  // All reads precede all writes, so that styles are computed once.
  readElement(root, surface);
  elementRules.forEach((rules, element) =>
    element.setAttribute(ATTRIBUTE, rules.map(getRuleIndex).join(' ')),
  );
  // `:not(#_)` has the specificity of an id, which outranks the dictionary's classes.
  return Array.from(
    ruleIndexes,
    ([rule, index]) => `[${ATTRIBUTE}~="${index}"]:not(#_)${rule}`,
  ).join('');
}
