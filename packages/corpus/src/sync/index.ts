export * from './cardMerge';
export * from './changes';
export * from './phraseMerge';
