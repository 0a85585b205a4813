import {ident, string, tokenize, tokenTypes, url} from 'css-tree';

/** These functions take a URL as a plain string. */
const LOADING_FUNCTION = /^(-\w+-)?(image-set|image|src)\($/;
/** CSS without any of these characters has no URL, at-rule or end tag. */
const SIGNIFICANT_CHARACTER = /[(@<]/;

interface Token {
  type: number;
  text: string;
}

/** Returns the lowercase text of a function or an at-keyword, without escapes. */
function getKeyword({type, text}: Token): string {
  return type === tokenTypes.Function || type === tokenTypes.AtKeyword
    ? ident.decode(text).toLowerCase()
    : '';
}

/**
 * Removes imports, and passes each URL to `rewriteUrl`, which drops it with null.
 * It works on tokens, so that invalid CSS keeps the meaning that browsers give it.
 */
export function sanitizeCss(
  css: string,
  rewriteUrl: (url: string) => string | null,
): string {
  if (!SIGNIFICANT_CHARACTER.test(css)) {
    return css;
  }
  let output = '';
  let state: 'default' | 'droppedRule' | 'quotedUrl' = 'default';

  function formatUrl(value: string): string {
    const rewrittenUrl = rewriteUrl(value.trim());
    return rewrittenUrl ? ` url("${rewrittenUrl}")` : ' none ';
  }

  function convertToken(token: Token): string {
    const {type, text} = token;
    if (state === 'droppedRule') {
      state = type === tokenTypes.Semicolon ? 'default' : state;
      return '';
    }
    if (state === 'quotedUrl') {
      state = type === tokenTypes.RightParenthesis ? 'default' : state;
      return type === tokenTypes.String ? formatUrl(string.decode(text)) : '';
    }
    const keyword = getKeyword(token);
    // A space replaces whatever is dropped, so that its neighbors cannot form a new token.
    if (['@import', '@charset', '@namespace', 'url('].includes(keyword)) {
      state = keyword === 'url(' ? 'quotedUrl' : 'droppedRule';
      return ' ';
    }
    if (type === tokenTypes.Comment || type === tokenTypes.BadUrl) {
      return ' ';
    }
    if (LOADING_FUNCTION.test(keyword)) {
      return 'unsupported(';
    }
    return type === tokenTypes.Url ? formatUrl(url.decode(text)) : text;
  }

  tokenize(css, (type, start, end) => {
    output += convertToken({type, text: css.slice(start, end)});
  });
  return output.replaceAll('<', '\\3c ');
}
