/** Holds picked files and extracted resources, and is deleted whenever an account opens. */
export const TEMPORARY_DIRECTORY = 'dictionaries/temporary';

export function getDictionaryDirectory(userId: string | null): string {
  return `dictionaries/${userId ?? 'guest'}`;
}

export function getDictionaryFileName(id: string): string {
  return `${id}.sqlite`;
}

export function getUploadDirectory(id: string): string {
  return `${TEMPORARY_DIRECTORY}/uploads/${id}`;
}

export function getResourceDirectory(id: string): string {
  return `${TEMPORARY_DIRECTORY}/resources/${id}`;
}

export function getArticlePagePath(hash: string): string {
  return `${TEMPORARY_DIRECTORY}/${hash}.html`;
}
