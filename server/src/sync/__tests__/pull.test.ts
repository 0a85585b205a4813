import {BATCH_SIZE, ENTITY_NAMES} from '@phrasetrail/corpus';

import {
  buildSentenceRecord,
  buildSourceRecord,
} from '../../../dev/testing/libraryRecords';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {insertRecords} from '../../records/repository';
import {applyChange} from '../applyChange';
import {createInitialCursor} from '../epoch';
import {pullPage} from '../pull';
import {createSyncContext} from '../service';

test('a Source that is deleted during a page sends no Sentence', async () => {
  const server = await startTestServer({startJobs: false});
  onTestFinished(server.close);
  const {user} = await server.signIn('mei@example.com');
  const context = createSyncContext(server.dependencies, user.id);
  // A full batch of Folders makes the page yield before it reads the Sources.
  const folders = Array.from({length: BATCH_SIZE}, (_, index) => ({
    id: crypto.randomUUID(),
    name: `Folder ${index}`,
    sortMode: 'title',
    createdAt: 0,
  }));
  const source = buildSourceRecord({});
  insertRecords(context, 'folder', folders);
  insertRecords(context, 'source', [source]);
  insertRecords(context, 'sentence', [
    buildSentenceRecord({sourceId: source.id, text: 'The tide rose.'}),
  ]);

  const cursor = createInitialCursor(context.database);
  const page = pullPage(context, cursor, ENTITY_NAMES);
  applyChange(context, {
    operation: 'delete',
    entity: 'source',
    ids: [source.id],
  });

  const {changes} = await page;
  expect(changes.filter(({entity}) => entity !== 'folder')).toEqual([
    {operation: 'delete', entity: 'source', ids: [source.id]},
  ]);
});
