import {Parser} from 'htmlparser2';

import {FeedError} from './feedError';
import {assertFeedLimit} from './limits';

export interface FeedElement {
  attributes: Record<string, string | undefined>;
  text: string;
}

/** The descendants of a channel or an item, by lowercase name. */
export type FeedElements = Map<string, FeedElement[]>;

const ROOT_NAMES = new Set(['rss', 'feed', 'rdf:rdf', 'channel']);
const MAX_ROOT_DEPTH = 50;
const ITEM_NAMES = new Set(['item', 'entry']);
/** These have a title or an enclosure that is not their parent's. */
const SKIPPED_NAMES = new Set(['podcast:liveitem', 'source', 'textinput']);
const TEXT_NAMES = new Set([
  'content',
  'content:encoded',
  'dc:date',
  'description',
  'guid',
  'id',
  'image/url',
  'itunes:author',
  'itunes:duration',
  'itunes:summary',
  'itunes:title',
  'logo',
  'name',
  'pubdate',
  'published',
  'subtitle',
  'summary',
  'title',
  'updated',
]);

/**
 * Reads RSS or Atom in chunks. Elements are collected at any depth, because an
 * unclosed tag turns its siblings into children.
 */
export function createFeedReader(onItem: (item: FeedElements) => void) {
  const channel: FeedElements = new Map();
  let item: FeedElements | null = null;
  /** The open element whose descendants count only as its text. */
  let leaf: {element: FeedElement; depth: number} | null = null;
  let depth = 0;
  let isInImage = false;
  let hasRoot = false;
  let isComplete = false;

  function assertRoot(): void {
    if (!hasRoot) {
      throw new FeedError('notFeed', 'The root element is not RSS or Atom.');
    }
  }

  function closeItem(): void {
    if (item) {
      onItem(item);
      item = null;
    }
  }

  function appendText(text: string): void {
    if (leaf) {
      leaf.element.text += text;
    }
  }

  function addElement(name: string, attributes: FeedElement['attributes']) {
    const key = isInImage ? `image/${name}` : name;
    const parent = item ?? channel;
    const element = {attributes, text: ''};
    const siblings = parent.get(key) ?? [];
    siblings.push(element);
    parent.set(key, siblings);
    if (TEXT_NAMES.has(key) || SKIPPED_NAMES.has(key)) {
      leaf = {element, depth};
    }
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        depth += 1;
        assertFeedLimit('nestingDepth', depth);
        if (!hasRoot) {
          // A script's warnings, with their markup, can precede the root.
          hasRoot = ROOT_NAMES.has(name);
          if (name === 'html' || depth > MAX_ROOT_DEPTH) {
            assertRoot();
          }
        } else if (leaf) {
          appendText(' ');
        } else if (ITEM_NAMES.has(name)) {
          closeItem();
          item = new Map();
          isInImage = false;
        } else if (name === 'image') {
          isInImage = true;
        } else {
          addElement(name, attributes);
        }
      },
      ontext: appendText,
      onclosetag(name, isImplied) {
        if (leaf) {
          leaf = leaf.depth === depth ? null : leaf;
        } else if (ITEM_NAMES.has(name)) {
          closeItem();
        } else if (name === 'image') {
          isInImage = false;
        } else if (ROOT_NAMES.has(name) && !isImplied) {
          isComplete = true;
        }
        depth -= 1;
      },
    },
    {xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true},
  );

  return {
    writeChunk: (chunk: string) => parser.write(chunk),
    /** Returns the channel's own elements. */
    endDocument(): FeedElements {
      parser.end();
      assertRoot();
      if (!isComplete) {
        throw new FeedError('truncated', 'The root element has no end tag.');
      }
      return channel;
    },
  };
}

/** Returns the first text that is not blank, trying `names` in order. */
export function findText(elements: FeedElements, ...names: string[]): string {
  return (
    names
      .flatMap(name => elements.get(name) ?? [])
      .map(element => element.text.trim())
      .find(Boolean) ?? ''
  );
}

export function listAttributes(elements: FeedElements, name: string) {
  return elements.get(name)?.map(element => element.attributes) ?? [];
}
