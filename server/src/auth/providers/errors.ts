import {ApiError} from '../../http/apiError';

export function createInvalidTokenError(reason: string): ApiError {
  return new ApiError(
    400,
    'invalid_identity_token',
    `Credential is invalid: ${reason}`,
  );
}

export function createUnavailableError(reason: string): ApiError {
  return new ApiError(
    503,
    'provider_unavailable',
    `Identity provider is unavailable: ${reason}`,
  );
}

export function requireProvider<Provider>(provider: Provider | null): Provider {
  if (!provider) {
    throw new ApiError(
      503,
      'provider_not_configured',
      'Identity provider is not configured on this server',
    );
  }
  return provider;
}
