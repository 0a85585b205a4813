import type {Database} from '@core/db';
import type {FileStore} from '@core/platform';

import type {Importer} from './importing/importer';
import {commitPhraseDeletions} from './phrases/deletion';
import {purgeDeletedSources} from './sources/deletion';

/** Continues the deletions and imports that the app's last exit interrupted. Call it once at start. */
export async function resumeInterruptedWork(
  database: Database,
  files: FileStore,
  importer: Importer,
): Promise<void> {
  await Promise.all([
    commitPhraseDeletions(database),
    importer.resumeImports(),
    purgeDeletedSources(database, files),
  ]);
}
