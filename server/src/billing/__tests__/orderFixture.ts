import {openDatabase} from '../../database/openDatabase';
import {findOrCreateUser} from '../../users/repository';
import {findEntitlement} from '../entitlement';
import {listPermutations} from './billingFixture';

export const database = openDatabase(':memory:');
export const userId = findOrCreateUser(database, 'first@example.com', 0).id;

/**
 * Runs `deliveries` in every order, each time on empty tables, and then repeats
 * the first of them. Returns the distinct subscriptions that the user ends with.
 */
export async function listOutcomes(deliveries, now) {
  const outcomes = new Map();
  for (const permutation of listPermutations(deliveries)) {
    database.modify('DELETE FROM subscription_transactions');
    database.modify('DELETE FROM subscriptions');
    for (const batch of [permutation, permutation.slice(0, 1)]) {
      for (const deliver of batch) {
        await deliver();
      }
      const outcome = findEntitlement({database, userId}, now)?.subscription;
      outcomes.set(JSON.stringify(outcome), outcome);
    }
  }
  return [...outcomes.values()];
}
