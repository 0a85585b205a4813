import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {build} from 'esbuild';

import packageJson from '../package.json';
import {SERVER_DIRECTORY} from '../src/paths';
import {assertProductionInputs} from './productionInputs';

const outputDirectory = join(SERVER_DIRECTORY, 'dist');

const {metafile, outputFiles} = await build({
  absWorkingDir: SERVER_DIRECTORY,
  // The output must be flat, because src/paths.ts resolves paths from its own location.
  entryPoints: {
    main: 'src/main.ts',
    worker: 'src/worker.ts',
    pdfWorker: 'src/pdfWorker.ts',
    articleWorker: 'src/articleWorker.ts',
    dictionaryWorker: 'src/dictionaryWorker.ts',
    speechProcess: 'src/speechProcess.ts',
    transcriptionWorker: 'src/transcriptionWorker.ts',
    backup: 'src/backup.ts',
    restore: 'src/restore.ts',
    rotateEpoch: 'src/rotateEpoch.ts',
  },
  outdir: outputDirectory,
  bundle: true,
  // The shared packages are TypeScript sources, so they go into the bundle.
  external: Object.keys(packageJson.dependencies).filter(
    name => !name.startsWith('@phrasetrail/'),
  ),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  metafile: true,
  write: false,
});
assertProductionInputs(Object.keys(metafile.inputs));

rmSync(outputDirectory, {recursive: true, force: true});
mkdirSync(outputDirectory);
for (const {path, contents} of outputFiles) {
  writeFileSync(path, contents);
}
console.log(`Wrote ${outputFiles.length} files to ${outputDirectory}`);
