/** In points. `inset` is the width of a node that its label cannot use. */
export const NODE_METRICS = {
  center: {fontSize: 19, lineHeight: 25, inset: 48, minHeight: 60},
  neighbor: {fontSize: 14, lineHeight: 18, inset: 54, minHeight: 48},
  maxLineCount: 3,
  maxFontScale: 1.3,
} as const;

const VERTICAL_INSET = 14;

/** Upper bounds for Lexend SemiBold, in em. */
function getCharacterWidth(character: string): number {
  if (/[ijl '.,]/.test(character)) {
    return 0.35;
  }
  if (/[frt-]/.test(character)) {
    return 0.47;
  }
  return /[a-ln-vx-z\d]/.test(character) ? 0.67 : 1;
}

function countLines(
  wordWidths: number[],
  spaceWidth: number,
  lineWidth: number,
): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.ceil(wordWidth / lineWidth) - 1;
    usedWidth += wordWidth + spaceWidth;
  }
  return Math.min(lineCount, NODE_METRICS.maxLineCount);
}

/** Wraps `label` at `wrapWidth`, which grows with the text. A single word widens the node up to `maxWidth` before it breaks. */
export function measureNode(
  label: string,
  kind: 'center' | 'neighbor',
  limits: {wrapWidth: number; maxWidth: number; fontScale: number},
) {
  const {fontSize, lineHeight, inset, minHeight} = NODE_METRICS[kind];
  const fontScale = Math.min(limits.fontScale, NODE_METRICS.maxFontScale);
  const measureText = (text: string) =>
    [...text].reduce(
      (sum, character) => sum + getCharacterWidth(character),
      0,
    ) *
    fontSize *
    fontScale;
  const wordWidths = label.split(' ').map(measureText);
  const wrappedWidth = Math.max(
    Math.min(measureText(label), limits.wrapWidth * fontScale - inset),
    ...wordWidths,
  );
  const lineWidth = Math.min(
    Math.floor(wrappedWidth) + 1,
    limits.maxWidth - inset,
  );
  const lineCount = countLines(wordWidths, measureText(' '), lineWidth);
  return {
    width: lineWidth + inset,
    height: Math.max(
      minHeight,
      Math.ceil(lineCount * lineHeight * fontScale) + VERTICAL_INSET,
    ),
  };
}
