import Config from 'react-native-config';

import {getApiBaseUrl} from '../apiBaseUrl';

let mockScriptUrl;

jest.mock('react-native-config', () => ({}));
jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({getConstants: () => ({scriptURL: mockScriptUrl})}),
  },
}));

describe('a debug build', () => {
  beforeEach(() => {
    globalThis.__DEV__ = true;
    delete Config.API_BASE_URL;
  });

  test.each([
    [
      'http://localhost:8081/index.bundle?platform=ios',
      'http://localhost:3000',
    ],
    ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:3000'],
    ['file:///Phrasetrail.app/main.jsbundle', 'http://localhost:3000'],
  ])('that is loaded from %s uses %s', (scriptUrl, expectedUrl) => {
    mockScriptUrl = scriptUrl;

    expect(getApiBaseUrl()).toBe(expectedUrl);
  });

  test('prefers API_BASE_URL', () => {
    Config.API_BASE_URL = 'http://staging.test:4000';

    expect(getApiBaseUrl()).toBe('http://staging.test:4000');
  });
});

describe('a release build', () => {
  beforeEach(() => {
    globalThis.__DEV__ = false;
  });

  test('uses API_BASE_URL without its trailing slash', () => {
    Config.API_BASE_URL = 'https://api.test/';

    expect(getApiBaseUrl()).toBe('https://api.test');
  });

  test.each([undefined, '', 'http://api.test'])(
    'refuses the API_BASE_URL %j',
    url => {
      Config.API_BASE_URL = url;

      expect(getApiBaseUrl).toThrow('must be an https:// URL');
    },
  );
});
