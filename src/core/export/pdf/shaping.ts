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
      const {font} = cluster;
      if (previousBox?.cluster.font === font && !isChineseFont(font)) {
        previousBox.advance +=
          font.getKerning(previousBox.cluster.text, cluster.text) * scale;
      }
      previousBox = {cluster, style, offset, advance: cluster.width * scale};
      boxes.push(previousBox);
    }
  }
  return boxes;
}
