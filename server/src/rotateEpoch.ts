import {existsSync} from 'node:fs';

import {openDatabase} from './database/openDatabase';
import {rotateEpoch} from './sync/epoch';

const [databasePath] = process.argv.slice(2);
if (databasePath === undefined || !existsSync(databasePath)) {
  console.error('Usage: node dist/rotateEpoch.js EXISTING_DATABASE_FILE');
  process.exit(1);
}

const database = openDatabase(databasePath);
rotateEpoch(database);
database.close();
console.log(
  'Epoch changed. Each device sends its rows again at its next sync.',
);
