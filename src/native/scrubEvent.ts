import type {
  Breadcrumb,
  ErrorEvent,
  Exception,
  StackFrame,
} from '@sentry/react-native';

import {describeError} from '@core/diagnostics';

export const JOB_CATEGORY = 'job';

const ERROR_TYPE = /^[A-Z][A-Za-z]*(Error|Exception)$/;
/** The SDK also parses lines of an error's message as frames. Those name no bundle. */
const BUNDLE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

function pickFields<Value extends object, Key extends keyof Value>(
  value: Value | undefined,
  keys: Key[],
) {
  return Object.fromEntries(keys.map(key => [key, value?.[key]])) as Pick<
    Value,
    Key
  >;
}

export function isJobBreadcrumb({category}: Breadcrumb): boolean {
  return category === JOB_CATEGORY;
}

function scrubFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({filename = ''}) => BUNDLE_NAMES.includes(filename))
    .map(frame =>
      pickFields(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']),
    );
}

function scrubException(
  {type = '', mechanism, stacktrace}: Exception,
  error: unknown,
): Exception {
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: describeError(error),
    mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
    stacktrace: {frames: scrubFrames(stacktrace?.frames)},
  };
}

/** Builds the event that is sent from an allow-list, so a field that a new SDK adds is dropped. */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const {app, device, os} = event.contexts ?? {};
  return {
    ...pickFields(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'environment',
      'release',
      'dist',
      'sdk',
      'debug_meta',
    ]),
    exception: {
      values: event.exception?.values?.map(exception =>
        scrubException(exception, error),
      ),
    },
    breadcrumbs: event.breadcrumbs?.filter(isJobBreadcrumb),
    contexts: {
      app: pickFields(app, ['in_foreground']),
      device: pickFields(device, [
        'manufacturer',
        'model',
        'memory_size',
        'free_memory',
      ]),
      os: pickFields(os, ['name', 'version']),
    },
  };
}
