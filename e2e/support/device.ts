import type {Locator, Page} from '@playwright/test';

/** Blocks the device's requests and tells the app. The page cannot reload meanwhile. */
export function goOffline(page: Page) {
  return page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

export function pressAndroidBack(page: Page) {
  return page.locator('body').dispatchEvent('keydown', {key: 'Escape'});
}

/** Taps `trigger`, which opens the file picker, and picks `files` together. */
export async function pickFile(
  trigger: Locator,
  ...files: {name: string; content: string | Uint8Array}[]
) {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.tap(),
  ]);
  await fileChooser.setFiles(
    files.map(({name, content}) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Returns the content of the WebView on the visible screen. */
export function getWebView(page: Page) {
  return page.locator('iframe:visible').contentFrame();
}
