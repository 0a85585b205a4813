const NOTE = /（.*?）|\(.*?\)|〈.*?〉|\[.*?\]/g;
const HAN_RUN = /[\u3400-\u9fff…]+/g;
/** Slots, and the affixes that only mark a part of speech. */
const AFFIX = /^[使把对]…+|…|某人|某事|^(?:使人?|令人)(?=..)|(?<=.)[的地了]$/g;
const MAX_SEGMENT_LENGTH = 4;
const MIN_SEGMENT_LENGTH = 2;

/** Lists the Chinese glosses of `text` without their notes and affixes. */
export function listGlossStems(text: string): string[] {
  return (text.replace(NOTE, '').match(HAN_RUN) ?? [])
    .map(gloss => gloss.replace(AFFIX, ''))
    .filter(Boolean);
}

/** Returns `stem` if it is known, or else its known parts, by longest match. */
export function segmentGloss(
  stem: string,
  isKnown: (gloss: string) => boolean,
): string[] {
  if (isKnown(stem)) {
    return [stem];
  }
  const segments: string[] = [];
  let start = 0;
  while (start < stem.length) {
    let segment = stem.slice(start, start + MAX_SEGMENT_LENGTH);
    while (segment.length >= MIN_SEGMENT_LENGTH && !isKnown(segment)) {
      segment = segment.slice(0, -1);
    }
    if (segment.length >= MIN_SEGMENT_LENGTH) {
      segments.push(segment);
    }
    start += segment.length;
  }
  return segments;
}
