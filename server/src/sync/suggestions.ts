/** An SQL condition on `phrases`: the Phrase was extracted and holds no work of the learner. */
export const IS_SUGGESTION = `origin = 'auto' AND state = 'suggested' AND NOT EXISTS (
  SELECT 1 FROM cards WHERE cards.user_id = phrases.user_id AND cards.phrase_id = phrases.id)`;
