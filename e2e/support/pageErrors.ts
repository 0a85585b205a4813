import type {BrowserContext, ConsoleMessage} from '@playwright/test';

/** Chromium logs every offline request and 4xx response, also those that the app handles. */
function isHandledApiFailure(message: ConsoleMessage) {
  return (
    /\/(api\/|pdfjs\/|public-url)/.test(message.location().url) &&
    /^Failed to load resource: (net::|.* status of 4\d\d)/.test(message.text())
  );
}

/** Appends the uncaught errors and console errors of `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError => {
    errors.push(webError.error().stack || webError.error().message);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !isHandledApiFailure(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
