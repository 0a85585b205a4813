/** Formulas of a publisher's or license notice. A text about copyright uses the bare terms too. */
const NOTICE_FORMULAS = [
  /project gutenberg|standard ebooks|librivox|transcriber['’]s notes?/,
  /all rights reserved|©|copyright (\(c\) )?\d{4}|\bisbn[ :-]+\d/,
  /\bno part of this \w+ may be\b/,
  /\b(this|these) (\w+ )?(e-?book|e-?text|edition)s?\b.{0,120}\b(public domain|copyright|licen[cs]e)/,
  /\b(this|these) (book|work|recording|file)s? (is|are)\b.{0,60}\b(public domain|copyright|licensed)/,
  /\b(believed to be in|dedicat\w+ .{0,60}to) the .{0,20}public domain/,
  /\b(provided|licensed|released|distributed) under (a|the) .{0,60}licen[cs]e/,
  /\bwarranties of (any kind|merchantability)/,
  /\bresemblance to (actual|real) (persons|events)/,
];
const NOTICE_FORMULA = new RegExp(
  NOTICE_FORMULAS.map(({source}) => source).join('|'),
  'i',
);

/** In sentences. A license has a formula only in some of its sentences. */
const MAX_FORMULA_DISTANCE = 8;

/** Returns the indexes of the `texts` that have a notice's formula, or lie between two nearby ones. */
export function findNoticeIndexes(texts: string[]): Set<number> {
  const indexes = new Set<number>();
  let previousIndex = -Infinity;
  texts.forEach((text, formulaIndex) => {
    if (!NOTICE_FORMULA.test(text)) {
      return;
    }
    const isSameNotice = formulaIndex - previousIndex <= MAX_FORMULA_DISTANCE;
    const startIndex = isSameNotice ? previousIndex : formulaIndex;
    for (let index = startIndex; index <= formulaIndex; index++) {
      indexes.add(index);
    }
    previousIndex = formulaIndex;
  });
  return indexes;
}
