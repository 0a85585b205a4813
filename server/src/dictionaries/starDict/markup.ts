import {convertLineBreaks, convertTextToHtml, escapeHtml} from '../output/html';

const PICTURE_EXTENSION = /\.(bmp|gif|ico|jpe?g|png|svg|webp)$/i;

/** The HTML element and attributes that replace each XDXF element. */
const XDXF_ELEMENTS: Record<string, [name: string, attributes: string]> = {
  k: ['b', ' class="headword"'],
  tr: ['span', ' class="transcription"'],
  ex: ['i', ' class="example"'],
  def: ['div', ''],
  abr: ['i', ''],
  abbr: ['i', ''],
  gr: ['i', ''],
  c: ['font', ''],
};
const XDXF_TAG = new RegExp(
  `<(/?)(${Object.keys(XDXF_ELEMENTS).join('|')})(\\s[^<>]*)?>`,
  'g',
);

const PANGO_PROPERTIES: Record<string, string> = {
  foreground: 'color',
  fgcolor: 'color',
  color: 'color',
  background: 'background-color',
  weight: 'font-weight',
  style: 'font-style',
  size: 'font-size',
};
const PANGO_ATTRIBUTE = new RegExp(
  `(${Object.keys(PANGO_PROPERTIES).join('|')})=["']([#\\w -]+)["']`,
  'g',
);

/** `path` must be escaped for HTML. */
export function formatResource(path: string): string {
  return PICTURE_EXTENSION.test(path)
    ? `<img src="${path}">`
    : `<audio src="${path}"></audio>`;
}

export function convertXdxf(xml: string): string {
  return convertLineBreaks(xml)
    .replace(/<kref\b[^<>]*>([^<]*)<\/kref>/g, '<a href="entry://$1">$1</a>')
    .replace(/<rref\b[^<>]*>([^<]*)<\/rref>/g, (_tag, path) =>
      formatResource(path),
    )
    .replace(XDXF_TAG, (_tag, slash, xdxfName, xdxfAttributes = '') => {
      const [name, attributes] = XDXF_ELEMENTS[xdxfName] ?? [];
      return slash
        ? `</${name}>`
        : `<${name}${attributes}${xdxfAttributes.replace(' c=', ' color=')}>`;
    });
}

export function convertPango(markup: string): string {
  return convertLineBreaks(markup).replace(/<span\s[^<>]*>/g, tag => {
    const declarations = [...tag.matchAll(PANGO_ATTRIBUTE)].map(
      ([, name = '', value]) => `${PANGO_PROPERTIES[name]}:${value}`,
    );
    return `<span style="${declarations.join(';')}">`;
  });
}

/** Keeps the text of KingSoft PowerWord's CDATA sections, without markers such as `&b{…}`. */
export function convertPowerWord(xml: string): string {
  const lines = xml
    .split('<![CDATA[')
    .slice(1)
    .map(section => section.split(']]>', 1)[0]);
  return convertTextToHtml(lines.join('\n').replace(/&[\w+-]\{|\}/g, ''));
}

export function convertMediaWiki(markup: string): string {
  return convertTextToHtml(markup)
    .replace(/'''([^'<]+)'''/g, '<b>$1</b>')
    .replace(/''([^'<]+)''/g, '<i>$1</i>')
    .replace(/<div>={2,6}([^=<]+)={2,6}/g, '<div><b>$1</b>')
    .replace(
      /\[\[([^[\]|]+)(?:\|([^[\]]+))?\]\]/g,
      (_link, word, label = word) => `<a href="entry://${word}">${label}</a>`,
    );
}

export function convertWordNet(xml: string): string {
  return xml
    .replace(/<type>([^<]*)<\/type>/g, '<i>$1</i> ')
    .replace(/<\/word>\s*<word>/g, '</word>, <word>')
    .replace(/<word>([^<]*)<\/word>/g, (_tag, lemma: string) => {
      const word = lemma.replaceAll('_', ' ');
      return `<a href="entry://${word}">${word}</a>`;
    })
    .replace(/<gloss>([^<]*)<\/gloss>/g, '<div class="definition">$1</div>');
}

/** Converts lines such as `img:a.png` and `snd:a.wav`. Videos and attachments are left out. */
export function convertResourceList(list: string): string {
  return [...list.matchAll(/^(?:img|snd):(.+)/gm)]
    .map(([, path = '']) => formatResource(escapeHtml(path)))
    .join('');
}
