export * from './changes';
export * from './phraseMerge';
