import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

export async function readFont(fileName: string): Promise<Uint8Array> {
  const assetPath = join(__dirname, '../../assets/fonts', fileName);
  const generatedPath = join(__dirname, '../../generated/fonts', fileName);
  return new Uint8Array(
    await readFile(existsSync(assetPath) ? assetPath : generatedPath),
  );
}
