import type {Dependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {findOrCreateUser} from '../users/repository';
import {
  findLinkedUserId,
  isEmailRegistered,
  upsertIdentity,
} from './identityRepository';
import type {Identity} from './providers/types';

function resolveUserIdByEmail(
  {database, getTime}: Dependencies,
  {email, isEmailAuthoritative}: Identity,
): string {
  if (email === null) {
    throw new ApiError(
      403,
      'email_not_verified',
      'Identity has no verified email',
    );
  }
  if (!isEmailAuthoritative && isEmailRegistered(database, email)) {
    throw new ApiError(
      403,
      'email_code_required',
      'Email has an account, and the provider does not host its mailbox',
    );
  }
  return findOrCreateUser(database, email, getTime()).id;
}

/** Returns the id of the user of `identity`. A new identity joins or creates the account of its email. */
export function linkIdentity(
  dependencies: Dependencies,
  identity: Identity,
): string {
  const {database} = dependencies;
  return database.write(() => {
    const userId =
      findLinkedUserId(database, identity) ??
      resolveUserIdByEmail(dependencies, identity);
    upsertIdentity(database, identity, userId);
    return userId;
  });
}
