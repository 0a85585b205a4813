export * from './transcriptEditing';
