import type {MarkupHandler} from './markup';

export interface MarkupElement {
  /** In lowercase, without a namespace prefix. */
  name: string;
  /** By lowercase name. */
  attributes: Record<string, string | undefined>;
  parent: MarkupElement | null;
  /** The range of the document's `text` that the element contains. */
  start: number;
  end: number;
  /** Its index in the document's `elements`. Its descendants follow it, up to `endIndex`. */
  index: number;
  endIndex: number;
}

/** A flat list, so that no depth of nesting can overflow the stack. */
export interface MarkupDocument {
  path: string;
  text: string;
  elements: MarkupElement[];
  /** The elements that a fragment can name. The first of duplicate ids counts. */
  elementsById: Map<string, MarkupElement>;
}

/** The 'body' text is the one that a `Locator` refers to. */
export type TextScope = 'all' | 'body';

export function createDocumentBuilder(path: string, textScope: TextScope) {
  const elements: MarkupElement[] = [];
  const elementsById = new Map<string, MarkupElement>();
  const textParts: string[] = [];
  let textLength = 0;
  let current: MarkupElement | null = null;
  let bodyDepth = 0;

  const handler: MarkupHandler = {
    onOpenTag(name, attributes) {
      current = {
        name: name.slice(name.indexOf(':') + 1),
        attributes,
        parent: current,
        start: textLength,
        end: textLength,
        index: elements.length,
        endIndex: elements.length + 1,
      };
      elements.push(current);
      const id = attributes.id ?? (name === 'a' ? attributes.name : undefined);
      if (id && !elementsById.has(id)) {
        elementsById.set(id, current);
      }
      bodyDepth += name === 'body' ? 1 : 0;
    },
    onText(text) {
      const isCode = current?.name === 'script' || current?.name === 'style';
      if (textScope === 'all' || (bodyDepth > 0 && !isCode)) {
        textParts.push(text);
        textLength += text.length;
      }
    },
    onCloseTag(name) {
      if (current) {
        current.end = textLength;
        current.endIndex = elements.length;
        current = current.parent;
      }
      bodyDepth -= name === 'body' ? 1 : 0;
    },
  };

  return {
    handler,
    getDocument: (): MarkupDocument => ({
      path,
      text: textParts.join(''),
      elements,
      elementsById,
    }),
  };
}

export function findElements(
  {elements}: MarkupDocument,
  name: string,
): MarkupElement[] {
  return elements.filter(element => element.name === name);
}

export function getElementText(
  {text}: MarkupDocument,
  {start, end}: MarkupElement,
): string {
  return text.slice(start, end);
}
