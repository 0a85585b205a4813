import {createHash} from 'node:crypto';
import {open} from 'node:fs/promises';

export async function flushAndHashFile(path: string) {
  const file = await open(path, 'r+');
  try {
    await file.sync();
    const {size} = await file.stat();
    const hash = createHash('sha256');
    for await (const chunk of file.createReadStream({autoClose: false})) {
      hash.update(chunk);
    }
    return {size, sha256: hash.digest('hex')};
  } finally {
    await file.close();
  }
}
