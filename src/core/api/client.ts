import {createAuthorizer} from './authorizer';
import {createTransport, sendTransfer, type UntypedRequest} from './transport';
import type {
  ApiClient,
  ApiPlatform,
  CredentialStore,
  Method,
  SendRequest,
} from './types';

export function createApiClient(
  platform: ApiPlatform,
  credentials: CredentialStore,
): ApiClient {
  const sendRequest = createTransport(platform);
  // The casts apply the generated types. Responses are not validated at run time.
  const requestPublic = sendRequest as SendRequest;
  const sendAsUser = createAuthorizer(credentials, requestPublic);

  function createClient(getUserId: () => string | null): ApiClient {
    const request = (method: Method, path: string, options?: UntypedRequest) =>
      sendAsUser(getUserId(), accessToken =>
        sendRequest(method, path, options, accessToken),
      );
    return {
      request: request as SendRequest,
      requestPublic,
      transferFile: options =>
        sendAsUser(getUserId(), accessToken =>
          sendTransfer(platform, options, accessToken),
        ),
      forUser: userId => createClient(() => userId),
    };
  }

  return createClient(credentials.getUserId);
}
