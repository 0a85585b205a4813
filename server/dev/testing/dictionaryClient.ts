import {randomUUID} from 'node:crypto';

import type {Dictionary} from '../../src/dictionaries/schemas';
import {describeFile} from './libraryRecords';

export type FileContents = Record<string, Buffer | string>;

/** Calls the dictionary routes as one user. */
export function createDictionaryClient(url: string, accessToken: string) {
  const sendRequest = (method: string, path: string, body?: Buffer | object) =>
    fetch(`${url}/dictionaries${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(!Buffer.isBuffer(body) && {'Content-Type': 'application/json'}),
      },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });

  const declareFiles = (files: FileContents, id: string = randomUUID()) =>
    sendRequest('PUT', `/${id}`, {
      files: Object.entries(files).map(([name, content]) =>
        describeFile(name, content),
      ),
    });

  const uploadFile = (id: string, index: number, content: Buffer | string) =>
    sendRequest('PUT', `/${id}/files/${index}`, Buffer.from(content));

  async function readJson<Body>(request: Promise<Response>): Promise<Body> {
    const response = await request;
    if (!response.ok) {
      throw new Error(`${response.url} failed: ${await response.text()}`);
    }
    return (await response.json()) as Body;
  }

  return {
    sendRequest,
    declareFiles,
    uploadFile,
    /** Declares `files`, uploads them unless the server has them, and returns the id. */
    async importFiles(files: FileContents): Promise<string> {
      const {id, state} = await readJson<Dictionary>(declareFiles(files));
      if (state === 'uploading') {
        for (const [index, content] of Object.values(files).entries()) {
          await readJson(uploadFile(id, index, content));
        }
      }
      return id;
    },
    getDictionary: (id: string) =>
      readJson<Dictionary>(sendRequest('GET', `/${id}`)),
    async listDictionaries(): Promise<Dictionary[]> {
      const request = sendRequest('GET', '');
      return (await readJson<{dictionaries: Dictionary[]}>(request))
        .dictionaries;
    },
  };
}
