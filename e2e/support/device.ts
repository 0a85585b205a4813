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

/** Sends `files` to the app, as another app would. */
export function shareFiles(
  page: Page,
  ...files: Parameters<typeof pickFile>[1][]
) {
  return page.evaluate(
    entries => {
      const dataTransfer = new DataTransfer();
      for (const {name, bytes} of entries) {
        dataTransfer.items.add(new File([bytes], name));
      }
      window.dispatchEvent(new DragEvent('drop', {dataTransfer}));
    },
    files.map(({name, content}) => ({
      name,
      bytes: new Uint8Array(Buffer.from(content)),
    })),
  );
}

export function shareText(page: Page, text: string) {
  return page.evaluate(data => {
    const dataTransfer = new DataTransfer();
    dataTransfer.setData('text/plain', data);
    window.dispatchEvent(new DragEvent('drop', {dataTransfer}));
  }, text);
}

/** Returns the content of the WebView on the visible screen. */
export function getWebView(page: Page) {
  return page.locator('iframe:visible').contentFrame();
}
