import type {EntityName} from '@phrasetrail/corpus';

import {CARD_RULES} from './cards';
import {FEED_RULES} from './feeds';
import {OCCURRENCE_RULES} from './occurrences';
import {PHRASE_RULES} from './phrases';
import {ARCHIVED_REVIEW_LOG_RULES, REVIEW_LOG_RULES} from './reviewLogs';
import {SENTENCE_RULES} from './sentences';
import {FOLDER_RULES, SOURCE_RULES} from './sources';
import type {EntityRules} from './types';

export const ENTITY_RULES: {[Entity in EntityName]: EntityRules<Entity>} = {
  folder: FOLDER_RULES,
  feed: FEED_RULES,
  source: SOURCE_RULES,
  phrase: PHRASE_RULES,
  card: CARD_RULES,
  reviewLog: REVIEW_LOG_RULES,
  archivedReviewLog: ARCHIVED_REVIEW_LOG_RULES,
  activity: {},
  sentence: SENTENCE_RULES,
  occurrence: OCCURRENCE_RULES,
};
