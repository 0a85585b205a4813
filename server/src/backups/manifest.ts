import {createHash} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {z} from 'zod';

import {DATABASE_FILE_NAME} from '../dataDirectory';

const MANIFEST_FILE_NAME = 'manifest.json';
/** No segment starts with a period, so the path stays inside its directory. */
const STORED_FILE_PATH = /^files(\/\w[\w.-]*)+$/;

const entrySchema = z.object({
  path: z.literal(DATABASE_FILE_NAME).or(z.string().regex(STORED_FILE_PATH)),
  size: z.int(),
  sha256: z.string(),
});

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  files: z.array(entrySchema),
  filesSha256: z.string(),
});

export type ManifestEntry = z.output<typeof entrySchema>;
export type Manifest = z.output<typeof manifestSchema>;

function hashEntries(entries: ManifestEntry[]): string {
  const lines = entries.map(({path, sha256}) => `${sha256} ${path}`);
  return createHash('sha256').update(lines.join('\n')).digest('hex');
}

export async function writeManifest(
  directory: string,
  createdAt: string,
  files: ManifestEntry[],
): Promise<Manifest> {
  const manifest = {createdAt, files, filesSha256: hashEntries(files)};
  await writeFile(
    join(directory, MANIFEST_FILE_NAME),
    JSON.stringify(manifest, null, 2),
    {flush: true},
  );
  return manifest;
}

export async function readManifest(directory: string): Promise<Manifest> {
  const path = join(directory, MANIFEST_FILE_NAME);
  const manifest = await readFile(path, 'utf8')
    .then(text => manifestSchema.parse(JSON.parse(text)))
    .catch(() => null);
  if (!manifest || manifest.filesSha256 !== hashEntries(manifest.files)) {
    throw new Error(`Backup is damaged: ${path} is unreadable or invalid`);
  }
  return manifest;
}
