import {attachSubtitles, createFolder, createImporter} from '@core/corpus';
import type {Database} from '@core/db';
import {createSourceFormats, listWords, readWordTable} from '@core/formats';
import {DAY_MS} from '@core/scheduler';
import {importWordList} from '@core/wordLists';

import type {TestPlatform} from '../testing/platform';
import type {DemoSource} from './library';
import {WORD_LIST} from './material/wordList';

const WORD_LIST_DAYS_AGO = 60;

export interface ImportedSource extends DemoSource {
  id: string;
}

export async function importDemoWordList(database: Database, now: number) {
  const table = readWordTable(WORD_LIST.text);
  // The server adds the readings at the next sync.
  const emptyLexicon = {findEntries: async () => []};
  await importWordList(database, emptyLexicon, {
    ...(await listWords(table, table.likelyColumns)),
    name: WORD_LIST.name,
    state: 'saved',
    explanationLanguage: 'zh',
    now: now - WORD_LIST_DAYS_AGO * DAY_MS,
  });
}

/** Imports each Source into its Folder, dated to its first day of study. */
export async function importLibrary(
  platform: TestPlatform,
  database: Database,
  library: DemoSource[],
  now: number,
): Promise<ImportedSource[]> {
  const folderIds = new Map<string, string>();
  const importedSources: ImportedSource[] = [];
  for (const source of library) {
    const {title, folderName, file, subtitles} = source;
    const createdAt = now - source.firstDaysAgo * DAY_MS;
    const folderId =
      folderIds.get(folderName) ??
      (await createFolder(database, folderName, createdAt));
    folderIds.set(folderName, folderId);

    const importer = createImporter({
      database,
      files: platform.files,
      formats: createSourceFormats(platform),
      getTime: () => createdAt,
    });
    platform.filePicker.setFile(file);
    const input = await platform.filePicker.pickFile('media');
    if (!input) {
      throw new Error(`The file picker did not return ${file.name}.`);
    }
    const id = await importer.importSource({input, title, folderId});
    await importer.waitUntilIdle();
    if (subtitles) {
      await attachSubtitles(database, id, subtitles);
    }
    importedSources.push({...source, id});
  }
  return importedSources;
}
