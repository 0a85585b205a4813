import {memoize} from './memoize';

const createNameSet = (names: string) => new Set(names.split(/\s+/));

/** Dropped with their content. */
const DROPPED_ELEMENTS = createNameSet(
  `applet canvas datalist fencedframe frameset iframe noembed noframes script
   select style svg template textarea title video`,
);

/**
 * Replaced by their content. Any other element stays, because dictionaries style
 * tags of their own, and no other element is active with only KEPT_ATTRIBUTES.
 */
const UNWRAPPED_ELEMENTS = createNameSet(
  `area audio base basefont bgsound body button dialog embed form frame head html
   image input isindex keygen link listing marquee math meta noscript object param
   plaintext portal source track xmp`,
);

export const KEPT_ATTRIBUTES = createNameSet(
  `align alt bgcolor border cellpadding cellspacing class color colspan dir face
   height hidden id lang name open rowspan size start title type valign value width`,
);

const VOID_ELEMENTS = createNameSet('br col hr img wbr');

const BLOCK_ELEMENTS = createNameSet(
  `article blockquote br dd details div dl dt h1 h2 h3 h4 h5 h6 hr li ol p pre
   section summary table td th tr ul`,
);

const ELEMENT_NAME = /^[a-z][\w:-]*$/;

export type ElementRules = ReturnType<typeof getElementRules>;

export const getElementRules = memoize(name => {
  const isUnwrapped = UNWRAPPED_ELEMENTS.has(name) || !ELEMENT_NAME.test(name);
  return {
    name,
    isUnwrapped,
    isDropped: DROPPED_ELEMENTS.has(name),
    isBlock: BLOCK_ELEMENTS.has(name),
    endTag: isUnwrapped || VOID_ELEMENTS.has(name) ? '' : `</${name}>`,
  };
});
