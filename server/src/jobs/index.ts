export {
  createJobQueue,
  enqueueExtraction,
  enqueueLemmaSearch,
  type JobQueue,
} from './jobQueue';
