export interface ActiveUpload {
  userId: string;
  /** The id of a Source or a Dictionary. */
  subjectId: string;
  /** Tells the subject's files apart. */
  role: string;
  reservedBytes: number;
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
      listUploads(userId).reduce(
        (sum, upload) => sum + upload.reservedBytes,
        0,
      ),
    /** An omitted `subjectId` or `role` matches every upload. */
    abortUploads(userId: string, subjectId?: string, role?: string): void {
      listUploads(userId)
        .filter(upload => !subjectId || upload.subjectId === subjectId)
        .filter(upload => !role || upload.role === role)
        .forEach(upload => controllers.get(upload)?.abort());
    },
  };
}
