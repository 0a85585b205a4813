import type {GoogleSignIn} from '@core/platform';

const CHECK_TIMEOUT_MS = 3000;

export class GoogleServicesError extends Error {
  override readonly name = 'GoogleServicesError';

  constructor() {
    super('Google Play services are missing or do not respond');
  }
}

export async function assertGoogleServices(
  google: GoogleSignIn,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<false>(resolve => {
    timer = setTimeout(() => resolve(false), CHECK_TIMEOUT_MS);
  });
  const hasServices = await Promise.race([google.hasServices(), timeout]);
  clearTimeout(timer);
  if (!hasServices) {
    throw new GoogleServicesError();
  }
}
