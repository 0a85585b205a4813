import {NativeModules} from 'react-native';
import Config from 'react-native-config';

jest.mock('react-native-config', () => ({}));

/** Replaces the native half of the real SDK, which would send what `captureEnvelope` receives. */
export const nativeModule = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  fetchNativeRelease: async () => ({
    id: 'app.phrasetrail',
    version: '1.2.0',
    build: '7',
  }),
  fetchNativeDeviceContexts: jest.fn(async () => ({
    user: {id: 'installation-id'},
    contexts: {
      app: {device_app_hash: 'installation-id'},
      device: {id: 'installation-id', model: 'iPhone16,1'},
      os: {name: 'iOS', version: '18.2'},
    },
  })),
};

const enablePromiseRejectionTracker = jest.fn();

// The SDK reads these when it loads.
NativeModules.RNSentry = nativeModule;
global.HermesInternal = {hasPromise: () => true, enablePromiseRejectionTracker};
ErrorUtils.setGlobalHandler(() => {});

export const Sentry = require('@sentry/react-native');

export function startReporter(dsn, isEnabled = true) {
  Config.SENTRY_DSN = dsn;
  const crashReporter = require('../crashReporter').createCrashReporter();
  crashReporter.setEnabled(isEnabled);
  return crashReporter;
}

export function throwUncaught(error) {
  return ErrorUtils.getGlobalHandler()(error, true);
}

export function rejectUnhandled(reason) {
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, reason);
}

/** Returns the text and the event of each envelope that `action` causes. */
export async function collectReports(action) {
  nativeModule.captureEnvelope.mockClear();
  await action();
  await Sentry.flush();
  return nativeModule.captureEnvelope.mock.calls.map(([base64]) => {
    const envelope = atob(base64);
    return {envelope, event: JSON.parse(envelope.split('\n')[2])};
  });
}
