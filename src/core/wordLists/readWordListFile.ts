import {readPickedText} from '@core/corpus';
import {readWordTable, type WordTable} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

const TEMPORARY_PATH = 'wordLists/picked';

export async function readWordListFile(
  files: FileStore,
  file: PickedFile,
): Promise<WordTable> {
  return readWordTable(await readPickedText(files, file, TEMPORARY_PATH));
}
