import {type TurboModule, TurboModuleRegistry} from 'react-native';
import Config from 'react-native-config';

const DEVELOPMENT_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** Returns the developer's machine as this device addresses it, such as 10.0.2.2 on an emulator. */
function getMetroHostname(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  // A bundle that is loaded from a file has no host.
  return new URL(scriptURL).hostname || 'localhost';
}

export function getApiBaseUrl(): string {
  const configuredUrl = (Config.API_BASE_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return (
      configuredUrl || `http://${getMetroHostname()}:${DEVELOPMENT_SERVER_PORT}`
    );
  }
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL in .env.production must be an https:// URL, but is "${configuredUrl}"`,
    );
  }
  return configuredUrl;
}
