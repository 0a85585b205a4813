import {once} from 'node:events';

import {createTaskHandler} from '../../src/jobs/workerTask';

export default createTaskHandler({
  returnInput: async input => input,
  exitThread: async () => process.exit(1),
  async blockThread() {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
  async waitForAbort(_input, {signal}) {
    await once(signal, 'abort');
    return 'aborted';
  },
});
