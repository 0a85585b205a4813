import type {ByteRange} from '@core/platform';

/** The directory of the origin private file system (OPFS) that holds the FileStore. */
const DOCUMENT_DIRECTORY = 'documents';

type HandleOptions = {create: boolean};

export function splitPath(path: string) {
  const segments = path.split('/').filter(Boolean);
  const name = segments.pop() ?? '';
  return {parentPath: segments.join('/'), name};
}

export async function getDirectoryHandle(
  path: string,
  options?: HandleOptions,
) {
  let directory = await navigator.storage.getDirectory();
  for (const name of [DOCUMENT_DIRECTORY, ...path.split('/').filter(Boolean)]) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function getFileHandle(path: string, options?: HandleOptions) {
  const {parentPath, name} = splitPath(path);
  const directory = await getDirectoryHandle(parentPath, options);
  return directory.getFileHandle(name, options);
}

export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function readFileBytes(
  path: string,
  range?: ByteRange,
): Promise<Uint8Array> {
  const file = await getFile(path);
  const blob = range
    ? file.slice(range.offset, range.offset + range.length)
    : file;
  return new Uint8Array(await blob.arrayBuffer());
}

export async function openWritableFile(path: string) {
  return (await getFileHandle(path, {create: true})).createWritable();
}

export async function writeFile(path: string, content: Blob): Promise<void> {
  await content.stream().pipeTo(await openWritableFile(path));
}

/** Resolves with null if `operation` finds no entry of the kind that it expects. */
export async function ignoreMissingEntry<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (
      error instanceof DOMException &&
      ['NotFoundError', 'TypeMismatchError'].includes(error.name)
    ) {
      return null;
    }
    throw error;
  }
}
