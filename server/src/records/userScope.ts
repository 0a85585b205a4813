import type {Database} from '../database/database';

/** The rows of one user. Every record query takes one. */
export interface UserScope {
  database: Database;
  userId: string;
}
