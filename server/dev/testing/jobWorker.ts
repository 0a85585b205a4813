import {once} from 'node:events';

import {createTaskHandler} from '../../src/jobs/workerTask';

export default createTaskHandler({
  returnInput: async input => input,
  async printInput(input) {
    console.warn(input);
    return 'printed';
  },
  exitThread: async () => process.exit(1),
  async blockThread() {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
  async holdMemory(byteCount, {signal}) {
    const buffer = Buffer.alloc(byteCount, 1);
    await once(signal, 'abort');
    return buffer.length;
  },
  async waitForAbort(_input, {signal}) {
    await once(signal, 'abort');
    return 'aborted';
  },
});
