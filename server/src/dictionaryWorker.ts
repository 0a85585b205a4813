import {
  type ConversionInput,
  convertDictionary,
} from './dictionaries/convertDictionary';
import {DictionaryError} from './dictionaries/dictionaryError';
import type {JobControls} from './jobs/types';
import {createTaskHandler} from './jobs/workerTask';

const functions = {
  /** Returns a DictionaryError as a value, because its class does not cross threads. */
  convertDictionary: (input: ConversionInput, controls: JobControls) =>
    convertDictionary(input, controls).catch(error => {
      if (error instanceof DictionaryError) {
        return {errorCode: error.code, message: error.message};
      }
      throw error;
    }),
};

export type DictionaryFunctions = typeof functions;

export default createTaskHandler(functions);
