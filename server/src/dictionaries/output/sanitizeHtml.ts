import {Parser} from 'htmlparser2';

import {assertWithinLimit, MAX_ELEMENT_DEPTH} from '../limits';
import {type ElementRules, getElementRules, KEPT_ATTRIBUTES} from './elements';
import {createTextCollector} from './entryText';
import {escapeHtml} from './html';
import {sanitizeCss} from './sanitizeCss';
import {
  type FindResource,
  rewriteFileUrl,
  rewriteLinkUrl,
  rewriteSoundUrl,
} from './urls';

const DATA_ATTRIBUTE = /^data-[\w-]+$/;

type Attributes = Record<string, string>;

/** Resolves and records what an entry refers to. */
export interface EntryReferences {
  findResource: FindResource;
  findRecording: FindResource;
  linkStylesheet(url: string): void;
  addInlineStyle(css: string): void;
}

function formatAttributes(attributes: Attributes): string {
  let html = '';
  for (const name in attributes) {
    const value = attributes[name] ?? '';
    if (name === 'style') {
      html += ` style="${escapeHtml(sanitizeCss(value, () => null))}"`;
    } else if (KEPT_ATTRIBUTES.has(name) || DATA_ATTRIBUTE.test(name)) {
      html += ` ${name}="${escapeHtml(value)}"`;
    }
  }
  return html;
}

/** Returns an empty string if the element is replaced by its content. */
function formatStartTag(
  {name, isUnwrapped}: ElementRules,
  attributes: Attributes,
  {findResource, findRecording}: EntryReferences,
): string {
  if (isUnwrapped) {
    return '';
  }
  const keptAttributes = formatAttributes(attributes);
  if (name === 'img') {
    const src = rewriteFileUrl(attributes.src?.trim() ?? '', findResource);
    return src ? `<img src="${escapeHtml(src)}"${keptAttributes}>` : '';
  }
  const href =
    name === 'a' &&
    rewriteLinkUrl(attributes.href?.trim() ?? '', findRecording);
  return href
    ? `<a href="${escapeHtml(href)}"${keptAttributes}>`
    : `<${name}${keptAttributes}>`;
}

/**
 * Returns a function that converts an entry to a balanced fragment, which runs
 * no script and loads nothing remote, and also extracts the entry's text.
 */
export function createHtmlSanitizer(references: EntryReferences) {
  const collector = createTextCollector();
  const openElements: ElementRules[] = [];
  let html = '';
  /** The number of open elements from the outermost dropped one inward. */
  let droppedDepth = 0;
  let droppedText = '';
  let hasAudioLink = false;

  /** The sources of one audio element are alternatives, so only the first becomes a link. */
  function appendAudioLink(name: string, {src, data}: Attributes): void {
    hasAudioLink &&= name === 'source';
    const href = rewriteSoundUrl(src ?? data ?? '', references.findRecording);
    if (href && !hasAudioLink) {
      html += `<a href="${href}">🔊</a>`;
      hasAudioLink = true;
    }
  }

  function openElement(tagName: string, attributes: Attributes): void {
    const element = getElementRules(tagName);
    const {name} = element;
    const depth = openElements.length + droppedDepth + 1;
    assertWithinLimit('Element depth', depth, MAX_ELEMENT_DEPTH);
    if (droppedDepth > 0 || element.isDropped) {
      droppedDepth++;
      droppedText = '';
      return;
    }
    if (name === 'link' && /\.css\b/i.test(attributes.href ?? '')) {
      references.linkStylesheet(attributes.href ?? '');
    } else if (name === 'audio' || name === 'source' || name === 'object') {
      appendAudioLink(name, attributes);
    }
    html += formatStartTag(element, attributes, references);
    openElements.push(element);
    collector.openElement(element, attributes);
  }

  function closeElement(name: string): void {
    if (droppedDepth === 0) {
      const element = openElements.pop();
      if (element) {
        html += element.endTag;
        collector.closeElement(element);
      }
      return;
    }
    droppedDepth--;
    if (name === 'style' && droppedDepth === 0) {
      references.addInlineStyle(droppedText);
    }
  }

  function appendText(text: string): void {
    if (droppedDepth > 0) {
      droppedText += text;
    } else {
      html += escapeHtml(text);
      collector.appendText(text);
    }
  }

  const parser = new Parser(
    {onopentag: openElement, onclosetag: closeElement, ontext: appendText},
    {recognizeSelfClosing: true},
  );
  return (source: string) => {
    html = '';
    // The parser closes all open elements at the end, so no other state remains.
    parser.parseComplete(source);
    return {html, text: collector.takeText()};
  };
}
