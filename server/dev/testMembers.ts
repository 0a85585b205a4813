import type {Database} from '../src/database/database';

const MEMBERSHIP_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

/** Gives a year of membership to each new account named demo@example.com or member*@example.com. */
export function enableTestMembers(database: Database): void {
  // A temporary trigger belongs to the connection, so the database file never has it.
  database.modify(
    `CREATE TEMP TRIGGER grant_test_membership AFTER INSERT ON main.users
     WHEN NEW.email = 'demo@example.com' OR NEW.email GLOB 'member*@example.com' BEGIN
       UPDATE users SET member_until = created_at + ${MEMBERSHIP_DURATION_MS} WHERE id = NEW.id;
     END`,
  );
}
