import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {createOpenApiDocument} from '../src/http/openApi';
import {SERVER_DIRECTORY} from '../src/paths';
import {ROUTES} from '../src/routes';

writeFileSync(
  join(SERVER_DIRECTORY, 'openapi.json'),
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);
