import type {ArticleInput} from './documents/article/page';
import {parseArticle} from './documents/article/parseArticle';
import {captureDocumentError} from './documents/documentError';
import {createTaskHandler} from './jobs/workerTask';

const functions = {
  parseArticle: (input: ArticleInput) =>
    captureDocumentError(parseArticle(input)),
};

export type ArticleFunctions = typeof functions;

export default createTaskHandler(functions);
