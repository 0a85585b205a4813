import {join} from 'node:path';

import {getUserDirectory} from '../files/paths';

/** Both ids must be validated UUIDs. No part of a path comes from a file's name. */
export function getDictionaryPaths(
  dataDirectory: string,
  userId: string,
  id: string,
) {
  const directory = join(
    getUserDirectory(dataDirectory, userId),
    'dictionaries',
    id,
  );
  const inputDirectory = join(directory, 'input');
  return {
    directory,
    inputDirectory,
    convertedPath: join(directory, 'dictionary.sqlite'),
    getInputPath: (index: number) => join(inputDirectory, String(index)),
  };
}
