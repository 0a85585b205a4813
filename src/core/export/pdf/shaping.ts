import type {PdfColors} from '../types';
import {type Cluster, UNITS_PER_EM} from './embeddedFont';
import {type FontSet, isChineseFont, type Typeface} from './fontSet';

export interface TextStyle {
  typeface: Typeface;
  /** In points, like every length in a layout. */
  size: number;
  color: keyof PdfColors;
  isHighlighted?: boolean;
}

export interface TextRun {
  text: string;
  style: TextStyle;
}

/** One cluster of a paragraph. */
export interface Box {
  cluster: Cluster;
  style: TextStyle;
  /** The cluster's offset in the concatenated text of the runs. */
  offset: number;
  /** The distance to the next box, with kerning and justification. */
  advance: number;
}

/** A flag, or a character with its marks, its skin tone and the emoji joined to it. */
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|\s|\S(?:[\p{M}\p{Emoji_Modifier}]|\u200d\p{Extended_Pictographic})*/gu;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const WHITE_SPACE = /\p{White_Space}/u;
const HAN_CHARACTER = /[\u3400-\u9fff]/;
/** Chinese shares these code points with English, but sets them a full em wide. */
const SHARED_PUNCTUATION = new Set('“”…—');
/** The right half of each of these glyphs is blank. */
const CLOSING_PUNCTUATION = new Set('，。、；：？！）》】”');
const OPENING_PUNCTUATION = new Set('（《【“');
/** Literata's own space is too narrow at small sizes. */
const SPACE_WIDTH = 0.27 * UNITS_PER_EM;

function getPrintedText(text: string): string {
  if (text.length === 1 && text >= ' ' && text <= '~') {
    return text;
  }
  if (WHITE_SPACE.test(text)) {
    return ' ';
  }
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '');
  return visibleText.length > 1 ? visibleText.normalize('NFC') : visibleText;
}

/** Chinese has no kerning, but two adjacent punctuation marks share one and a half em. */
function getKerning(left: Cluster, right: Cluster): number {
  if (!isChineseFont(left.font)) {
    return left.font.getKerning(left.text, right.text);
  }
  const isCompressed =
    CLOSING_PUNCTUATION.has(left.text) &&
    (CLOSING_PUNCTUATION.has(right.text) ||
      OPENING_PUNCTUATION.has(right.text));
  return isCompressed ? -left.width / 2 : 0;
}

export function shapeRuns(fonts: FontSet, runs: TextRun[]): Box[] {
  const boxes: Box[] = [];
  let nextOffset = 0;
  for (const {text: runText, style} of runs) {
    const isChinese = HAN_CHARACTER.test(runText);
    const scale = style.size / UNITS_PER_EM;
    let previousBox: Box | undefined;
    for (const clusterText of runText.match(CLUSTER) ?? []) {
      const offset = nextOffset;
      nextOffset += clusterText.length;
      const text = getPrintedText(clusterText);
      if (text === '') {
        continue;
      }
      const cluster = fonts.shapeCluster(
        text,
        isChinese && SHARED_PUNCTUATION.has(text) ? 'chinese' : style.typeface,
      );
      if (previousBox?.cluster.font === cluster.font) {
        previousBox.advance += getKerning(previousBox.cluster, cluster) * scale;
      }
      const width = text === ' ' ? SPACE_WIDTH : cluster.width;
      previousBox = {cluster, style, offset, advance: width * scale};
      boxes.push(previousBox);
    }
  }
  return boxes;
}
