// On Node 20, `--import tsx` gives a worker thread only the hooks for `require`.
// Piscina discards an error from `require` and retries with `import()`, which
// without these hooks replaces that error with ERR_UNKNOWN_FILE_EXTENSION.
import {register} from 'tsx/esm/api';

register();
