/** The cues that name a word's construction rather than a neighboring word. */
export const GRAMMAR_CUES = [
  '<intransitive>',
  '<object>',
  '<person>',
  '<twoObjects>',
  '<objectAdjective>',
  '<objectInfinitive>',
  '<passive>',
  '<adjective>',
  '<gerund>',
  '<infinitive>',
  '<clause>',
  '<quotation>',
  '<plural>',
  '<number>',
  '<noDeterminer>',
  '<alone>',
] as const;

export type GrammarCue = (typeof GRAMMAR_CUES)[number];
