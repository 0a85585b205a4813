import {constants, existsSync, mkdtempSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/**
 * Stands in for react-native-fs on a temporary directory. As on iOS, `unlink`
 * rejects for a missing path and `moveFile` for an existing target.
 */
export function createFakeReactNativeFs() {
  return {
    DocumentDirectoryPath: mkdtempSync(join(tmpdir(), 'phrasetrail-fs-')),
    exists: async (path: string) => existsSync(path),
    mkdir: (path: string) => fs.mkdir(path, {recursive: true}),
    async moveFile(sourcePath: string, targetPath: string) {
      await fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL);
      await fs.rm(sourcePath);
    },
    readdir: fs.readdir,
    readFile: fs.readFile,
    stat: fs.stat,
    unlink: (path: string) => fs.rm(path, {recursive: true}),
    writeFile: fs.writeFile,
  };
}
