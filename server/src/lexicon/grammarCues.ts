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
  '<participle>',
  '<infinitive>',
  '<clause>',
  '<quotation>',
  '<plural>',
  '<number>',
  '<noDeterminer>',
  '<possessive>',
  '<attributive>',
  '<predicative>',
  '<inanimate>',
  '<reflexive>',
  '<negative>',
  '<start>',
  '<end>',
  '<alone>',
] as const;

/** The cues that name the topic or the period of the text, from data/topicWords.tsv. */
export const TOPIC_CUES = [
  '@math',
  '@computing',
  '@science',
  '@news',
  '@business',
  '@law',
  '@sea',
  '@classic',
] as const;

export type GrammarCue = (typeof GRAMMAR_CUES)[number];
