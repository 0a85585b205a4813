import {filterInlineStyle} from './styles';

/** None of these runs, loads, submits or navigates with only `KEPT_ATTRIBUTES`. */
const KEPT_TAGS = new Set(
  `a abbr address article aside b bdi big blockquote body br caption center cite code col colgroup
  dd del dfn div dl dt em figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup hr html i ins kbd
  li nav ol p pre q rp rt ruby s samp section small span strike strong sub sup table tbody td tfoot
  th thead tr tt u ul var wbr`.split(/\s+/),
);
/** The text of these is a fallback or a control's value, and not part of the book. */
const HIDDEN_TAGS =
  /^(annotation|audio|canvas|iframe|noscript|select|template|textarea|title|video)$/;
const KEPT_ATTRIBUTES = [
  'alt',
  'class',
  'colspan',
  'dir',
  'epub-type',
  'hidden',
  'id',
  'lang',
  'rowspan',
  'start',
];

/** Copies the allowed attributes of `source` to `copy`, by default a new element. Any other tag becomes a `span`. */
export function copyElement(
  source: Element,
  copy = document.createElement(
    KEPT_TAGS.has(source.localName) ? source.localName : 'span',
  ),
): HTMLElement {
  for (const {name, value} of source.attributes) {
    if (KEPT_ATTRIBUTES.includes(name)) {
      copy.setAttribute(name, value);
    } else if (name === 'role') {
      copy.dataset.role = value;
    } else if (name === 'style') {
      copy.style.cssText = filterInlineStyle(value);
    } else if (name === 'href' && source.localName === 'a') {
      copy.dataset.href = value;
      copy.setAttribute('role', 'link');
    }
  }
  copy.hidden ||= HIDDEN_TAGS.test(source.localName);
  return copy;
}
