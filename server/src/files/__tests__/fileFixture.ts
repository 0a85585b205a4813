import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdirSync, statSync} from 'node:fs';
import {request as createRequest} from 'node:http';
import {join} from 'node:path';

import {
  buildSourceRecord,
  describeFile,
} from '../../../dev/testing/libraryRecords';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {findRecord} from '../../records/repository';
import {getStoredFilePath} from '../paths';

export const CONTENT = Buffer.from('0123456789'.repeat(500));

function buildSource(id, fields) {
  return buildSourceRecord({
    id,
    type: 'epub',
    title: 'Tides',
    file: describeFile('Tides.epub', CONTENT),
    ...fields,
  });
}

/** Starts a server whose user has one Source, with CONTENT as its file that is not uploaded yet. */
export async function startFileFixture(config = {}) {
  const server = await startTestServer({startJobs: false, config});
  onTestFinished(server.close);
  const {accessToken, user} = await server.signIn('mei@example.com');
  const {
    database,
    config: {dataDirectory},
  } = server.dependencies;
  const authorization = {Authorization: `Bearer ${accessToken}`};

  function sendRequest(method, path, {headers, body}: any = {}) {
    return fetch(server.url + path, {
      method,
      headers: {...authorization, ...headers},
      body,
    });
  }

  function pushChange(change) {
    return sendRequest('POST', '/sync', {
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({
        cursor: null,
        shouldPull: false,
        changes: [
          {changeId: randomUUID(), change: {entity: 'source', ...change}},
        ],
      }),
    });
  }

  async function addSource(fields = {}) {
    const id = randomUUID();
    await pushChange({operation: 'insert', records: [buildSource(id, fields)]});
    return id;
  }

  /** Lists the stored and the partial files. */
  function listFiles() {
    return readdirSync(dataDirectory, {
      recursive: true,
      encoding: 'utf8',
    }).filter(
      path =>
        /^(files|uploads)/.test(path) &&
        statSync(join(dataDirectory, path), {throwIfNoEntry: false})?.isFile(),
    );
  }

  const sourceId = await addSource();
  const filePath = `/sources/${sourceId}/file`;

  /** Sends the first 100 bytes and leaves the request open. */
  function beginUpload(headers = {}) {
    const request = createRequest(server.url + filePath, {
      method: 'PUT',
      headers: {...authorization, ...headers},
    });
    const statusCode = once(request, 'response').then(
      ([response]) => response.resume().statusCode,
      () => null,
    );
    request.write(CONTENT.subarray(0, 100));
    onTestFinished(() => {
      request.destroy();
    });
    return {request, statusCode};
  }

  return {
    server,
    sourceId,
    filePath,
    storedPath: getStoredFilePath(dataDirectory, user.id, sourceId, 'file'),
    sendRequest,
    pushChange,
    addSource,
    listFiles,
    beginUpload,
    waitForPartialFile: () => expect.poll(listFiles).toHaveLength(1),
    uploadFile: (body = CONTENT, id = sourceId) =>
      sendRequest('PUT', `/sources/${id}/file`, {body}),
    readSource: (id = sourceId) =>
      findRecord({database, userId: user.id}, 'source', id),
  };
}
