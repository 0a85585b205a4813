import {ImportError} from '@core/formats';
import type {FileStore} from '@core/platform';

/** Stays free for the database. */
const RESERVED_BYTES = 10 * 1024 * 1024;

export function assertCapacity(freeBytes: number, requiredBytes: number): void {
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new ImportError(
      'diskFull',
      `The disk has ${freeBytes} free bytes, and ${requiredBytes + RESERVED_BYTES} are required.`,
    );
  }
}

export async function assertFreeSpace(
  files: FileStore,
  requiredBytes: number,
): Promise<void> {
  assertCapacity(await files.getFreeBytes(), requiredBytes);
}

/**
 * Reports any failure of `work` on a full disk as `diskFull`. The free space
 * decides, because each native library has its own error for this cause.
 */
export async function detectFullDisk<Result>(
  files: FileStore,
  work: Promise<Result>,
): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    await assertFreeSpace(files, 0);
    throw error;
  }
}
