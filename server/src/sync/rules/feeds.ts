import {findRecords, insertRecords} from '../../records/repository';
import {replaceWithTombstone} from '../../records/tombstones';
import type {EntityRules} from './types';

/** A Feed that two devices add merges into the stored one. */
export const FEED_RULES: EntityRules<'feed'> = {
  insert(context, feed) {
    const [stored] = findRecords(context, 'feed', {urlKey: feed.urlKey});
    if (stored) {
      replaceWithTombstone(context, 'feed', feed.id, {
        cause: 'merged',
        targetId: stored.id,
      });
    } else {
      insertRecords(context, 'feed', [feed]);
    }
  },
};
