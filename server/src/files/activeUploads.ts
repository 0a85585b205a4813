import type {FileRole} from './paths';

interface ActiveUpload {
  userId: string;
  sourceId: string;
  role: FileRole;
  size: number;
}

export type ActiveUploads = ReturnType<typeof createActiveUploads>;

export function createActiveUploads() {
  const controllers = new Map<ActiveUpload, AbortController>();
  const listUploads = (userId: string) =>
    [...controllers.keys()].filter(upload => upload.userId === userId);

  return {
    async runUpload(
      upload: ActiveUpload,
      work: (signal: AbortSignal) => Promise<void>,
    ): Promise<void> {
      const controller = new AbortController();
      controllers.set(upload, controller);
      try {
        await work(controller.signal);
      } finally {
        controllers.delete(upload);
      }
    },
    getReservedBytes: (userId: string) =>
      listUploads(userId).reduce((sum, {size}) => sum + size, 0),
    /** Without `role`, it aborts the file and the cover. */
    abortUploads(userId: string, sourceId: string, role?: FileRole): void {
      listUploads(userId)
        .filter(upload => upload.sourceId === sourceId)
        .filter(upload => !role || upload.role === role)
        .forEach(upload => controllers.get(upload)?.abort());
    },
  };
}
