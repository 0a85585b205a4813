import type {Change, SourceRecord} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import type {SyncResponse} from '../../src/sync/schemas';
import {buildSourceRecord, describeFile} from './libraryRecords';
import type {TestServer} from './startTestServer';

function buildPdfSource(bytes: Uint8Array): SourceRecord {
  return buildSourceRecord({
    type: 'pdf',
    file: describeFile('Untitled.pdf', bytes),
  });
}

/** Signs in a new user, who imports PDFs with the requests that a phone sends. */
export async function createPdfAccount(server: TestServer) {
  const {accessToken} = await server.signIn(`${createId()}@phrasetrail.test`);

  function sendRequest(
    method: string,
    path: string,
    type: string,
    body: string | Uint8Array,
  ) {
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': type,
    };
    return fetch(server.url + path, {method, headers, body: Buffer.from(body)});
  }

  const postJson = (path: string, body: object) =>
    sendRequest('POST', path, 'application/json', JSON.stringify(body));

  /** Returns the first page of a new device's pull. */
  async function syncChanges(...changes: Change[]) {
    const response = await postJson('/sync', {
      cursor: null,
      shouldPull: true,
      changes: changes.map(change => ({changeId: createId(), change})),
    });
    return (await response.json()) as SyncResponse;
  }

  async function createSource(
    bytes: Uint8Array,
    fields: Partial<SourceRecord> = {},
  ): Promise<string> {
    const source = {...buildPdfSource(bytes), ...fields};
    await syncChanges({
      operation: 'insert',
      entity: 'source',
      records: [source],
    });
    return source.id;
  }

  const uploadFile = (sourceId: string, bytes: Uint8Array) =>
    sendRequest(
      'PUT',
      `/sources/${sourceId}/file`,
      'application/octet-stream',
      bytes,
    );

  return {accessToken, postJson, syncChanges, createSource, uploadFile};
}
