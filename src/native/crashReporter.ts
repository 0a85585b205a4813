import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';

import type {CrashReporter} from '@core/platform';

import {isJobBreadcrumb, JOB_CATEGORY, scrubEvent} from './scrubEvent';

/**
 * The native SDKs only store and send the events from JavaScript. Their own
 * events would bypass `beforeSend`, with URLs, view labels and exception messages.
 */
const NATIVE_OPTIONS: Sentry.ReactNativeOptions = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableTombstone: false,
  enableMetricKit: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableCaptureFailedRequests: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
  enableLogs: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
};

function startSentry(dsn: string, isEnabled: () => boolean): void {
  Sentry.init({
    ...NATIVE_OPTIONS,
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.nativeReleaseIntegration(),
      Sentry.deviceContextIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.debugMetaIntegration(),
    ],
    beforeBreadcrumb: breadcrumb =>
      isEnabled() && isJobBreadcrumb(breadcrumb) ? breadcrumb : null,
    beforeSend: (event, hint) =>
      isEnabled() ? scrubEvent(event, hint.originalException) : null,
  });
}

/** Sentry starts when the reporter is first enabled, and never without `SENTRY_DSN`. */
export function createCrashReporter(): CrashReporter {
  const dsn = Config.SENTRY_DSN?.trim();
  let isEnabled = false;
  let hasStarted = false;
  return {
    setEnabled(value) {
      isEnabled = value;
      if (dsn && isEnabled && !hasStarted) {
        hasStarted = true;
        startSentry(dsn, () => isEnabled);
      }
    },
    captureError: error => Sentry.captureException(error),
    recordJobFailure: (job, cause) =>
      Sentry.addBreadcrumb({
        category: JOB_CATEGORY,
        level: 'warning',
        message: `${job}: ${cause}`,
      }),
  };
}
