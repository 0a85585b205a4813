import {normalizeText} from '@phrasetrail/text';

import {
  hasSameBaseline,
  mergeBoxes,
  splitAtBoundaries,
  type TextBox,
} from './textBox';

const MIN_SPACE_EM = 0.15;
/** A wider gap may be the gutter between two columns. */
const MAX_SPACE_EM = 0.8;
const MAX_OVERPRINT_OFFSET_EM = 0.1;
const MIN_DROP_CAP_SCALE = 1.8;
const MAX_SUPERSCRIPT_SCALE = 0.85;
const MIN_SUPERSCRIPT_RISE_EM = 0.15;

const NOTE_MARK = /^[\d,–*†‡[\] ]+$/;
const PROSE_END = /(?:\p{L}{3}|[.,;:!?"'”’)]) ?$/u;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** TeX draws an accent as a separate glyph before its letter. */
const SPACING_ACCENT = /([´ˆ˜¨¸]|(?<=[a-z-])`)([a-z])/gi;
const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¨': '\u0308',
  '¸': '\u0327',
};
/** Symbol fonts map their bullets to the Private Use Area. */
const SYMBOL_BULLET = /^\p{Co}(?= |$)/u;
const UNMAPPED_GLYPHS = /[\p{Co}\uFFFD]/gu;

/** Some producers simulate bold type by drawing the text twice. */
function isOverprint(run: TextBox, previous: TextBox | undefined): boolean {
  return (
    previous?.text.trim() === run.text.trim() &&
    Math.hypot(run.left - previous.left, run.baseline - previous.baseline) <
      MAX_OVERPRINT_OFFSET_EM * run.fontSize
  );
}

/** Moves a drop cap to the line that it begins. */
function alignDropCap(run: TextBox, next: TextBox | undefined): TextBox {
  const isDropCap =
    next &&
    run.fontSize >= MIN_DROP_CAP_SCALE * next.fontSize &&
    /^["“‘]?\p{Lu} ?$/u.test(run.text) &&
    Math.abs(next.left - run.right) < next.fontSize &&
    Math.abs(next.baseline - run.baseline) < run.fontSize;
  return isDropCap
    ? {...next, text: run.text, left: run.left, right: next.left}
    : run;
}

function areAdjacent(previous: TextBox, next: TextBox): boolean {
  const fontSize = Math.max(previous.fontSize, next.fontSize);
  return (
    hasSameBaseline(previous, next) &&
    Math.abs(next.left - previous.right) < MAX_SPACE_EM * fontSize
  );
}

function isRaisedMark(run: TextBox, {fontSize, baseline}: TextBox): boolean {
  return (
    run.fontSize < MAX_SUPERSCRIPT_SCALE * fontSize &&
    baseline - run.baseline > MIN_SUPERSCRIPT_RISE_EM * fontSize &&
    NOTE_MARK.test(run.text)
  );
}

/** Omits a note reference, and keeps an exponent or a footnote's own number raised. */
function formatRun(run: TextBox, previous?: TextBox, next?: TextBox): string {
  if (isRaisedMark(run, previous ?? next ?? run)) {
    return PROSE_END.test(previous?.text ?? '')
      ? run.text.replace(/\S/g, '')
      : run.text.replace(/\d/g, digit =>
          SUPERSCRIPT_DIGITS.charAt(Number(digit)),
        );
  }
  const hasSpace =
    previous && run.left - previous.right > MIN_SPACE_EM * previous.fontSize;
  return hasSpace ? ` ${run.text}` : run.text;
}

function joinRuns(runs: TextBox[]): string {
  const text = runs
    .map((run, index) => formatRun(run, runs[index - 1], runs[index + 1]))
    .join('')
    .replace(
      SPACING_ACCENT,
      (_match, accent: string, letter: string) =>
        letter + COMBINING_ACCENTS[accent],
    )
    .replace(SYMBOL_BULLET, '•')
    .replace(UNMAPPED_GLYPHS, '')
    .replace(/\u00AD\s*$/, '-');
  return normalizeText(text);
}

/** Joins `runs`, given in drawing order, into fragments that cross no gutter. */
export function createFragments(runs: TextBox[]): TextBox[] {
  const alignedRuns = runs
    .filter((run, index) => !isOverprint(run, runs[index - 1]))
    .map((run, index, uniqueRuns) => alignDropCap(run, uniqueRuns[index + 1]));
  return splitAtBoundaries(alignedRuns, (a, b) => !areAdjacent(a, b))
    .map(group => mergeBoxes(group, joinRuns(group)))
    .filter(fragment => fragment.text !== '');
}
