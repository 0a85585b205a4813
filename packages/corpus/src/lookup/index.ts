export * from './entry';
export * from './entryRow';
export * from './lemmaCandidates';
export * from './lookupForms';
export * from './meanings';
