/** A `userId` of null is the guest. */

export function getDatabaseName(userId: string | null): string {
  return userId === null ? 'guest.sqlite' : `account-${userId}.sqlite`;
}

export function getRequestQueueKey(userId: string | null): string {
  return `requestQueue/${userId ?? 'guest'}`;
}
