import {
  createMarkupParser,
  normalizeLineEndings,
} from '@core/formats/epub/markup';

const VALID_NAME = /^[a-z][\w-]*$/i;

/**
 * Parses with the importer's parser, so that the offsets of Sentences hold. The
 * elements have no namespace, so none loads or runs anything. An attribute's
 * prefix is joined with a hyphen, as in `epub-type`.
 */
export function parseMarkup(markup: string): Document {
  const inertDocument = document.implementation.createDocument(null, 'root');
  let parent: Element = inertDocument.documentElement;
  createMarkupParser({
    onOpenTag(name, attributes) {
      const localName = name.slice(name.indexOf(':') + 1);
      parent = parent.appendChild(
        inertDocument.createElement(
          VALID_NAME.test(localName) ? localName : 'span',
        ),
      );
      for (const [qualifiedName, value] of Object.entries(attributes)) {
        const attributeName = qualifiedName.replace(':', '-');
        if (VALID_NAME.test(attributeName) && !attributeName.startsWith('on')) {
          parent.setAttribute(attributeName, value);
        }
      }
    },
    onText: text => parent.append(text),
    onCloseTag() {
      parent = parent.parentElement ?? parent;
    },
  }).end(normalizeLineEndings(markup));
  inertDocument.normalize();
  return inertDocument;
}
