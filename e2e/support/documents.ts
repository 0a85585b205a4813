/** Model-written PDFs and web pages. */

import {buildPdf, layOutLines} from '../../server/dev/testing/buildPdf';

const CHAPTERS = {
  Departure: [
    'We set off before dawn with bread,',
    'two maps and a borrowed compass.',
    'Nobody in the village was awake.',
  ],
  'The Storm': [
    'By noon the wind had picked up.',
    'We took turns at the pump and',
    'tried not to think about the rocks.',
  ],
  Arrival: [
    'The harbor was calm. An old man',
    'caught our rope and asked us how',
    'we had put up with such weather.',
  ],
  Home: [
    'We sold the boat that autumn, but',
    'I could never give up the compass.',
  ],
};

/** Has one chapter and one bookmark for each of its four pages. */
export function buildVoyagePdf(password?: string) {
  const chapters = Object.entries(CHAPTERS);
  return buildPdf({
    pages: chapters.map(([title, lines]) => [
      ...layOutLines([title], {y: 170, size: 34, isBold: true}),
      ...layOutLines(lines, {y: 240, size: 22}),
    ]),
    outline: chapters.map(([title], index) => ({title, page: index + 1})),
    password,
  });
}

export const buildScanPdf = () => buildPdf({pages: [[], [], []]});

/** Has a PDF's first and last lines, so only a parser finds the damage. */
export const DAMAGED_PDF = '%PDF-1.7\nlost in transfer\nstartxref\n9\n%%EOF';

export const ARTICLE_TITLE = 'Why the Morning Ferry Runs Late';
export const ARTICLE_PARAGRAPHS = [
  'The morning ferry has not left on time since the spring, and nobody at the café on the pier seems to mind.',
  'Its captain puts the delay down to the tide, which now uncovers a sandbank that the old charts leave out.',
  'Commuters have come up with their own timetable, and they pass it on to every newcomer who turns up early.',
  'The council has promised to look into the matter, although dredging would use up the budget of three years.',
  'Until then the island will carry on as it always has, a quarter of an hour behind the rest of the country.',
];
export const ARTICLE_HTML = `<!doctype html><html lang="en"><head><title>${ARTICLE_TITLE}</title></head>
<body><nav><a href="/">Home</a> <a href="/subscribe">Subscribe</a></nav>
<article><p>${ARTICLE_PARAGRAPHS.join('</p><p>')}</p></article>
<footer>All rights reserved</footer></body></html>`;
