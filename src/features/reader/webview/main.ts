import {type PageEvent, parseCommand} from '../bridge';
import {createReaderPage} from './readerPage';

declare global {
  interface Window {
    ReactNativeWebView: {postMessage(data: string): void};
  }
}

function postEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** A WebView can load its page before the app has laid it out. */
async function waitUntilSized(): Promise<void> {
  while (window.innerWidth === 0 || window.innerHeight === 0) {
    await new Promise(requestAnimationFrame);
  }
}

async function startPage(): Promise<void> {
  // Text that is measured in a fallback font would be paginated wrongly.
  await Promise.all([
    document.fonts.load('400 1em Literata'),
    document.fonts.load('600 1em Literata'),
    document.fonts.load('italic 400 1em Literata'),
    waitUntilSized(),
  ]);
  const {executeCommand} = createReaderPage(postEvent);
  window.addEventListener('message', ({data}) => {
    const command = parseCommand(data);
    if (command) {
      executeCommand(command);
    }
  });
  postEvent({type: 'ready'});
}

for (const type of ['error', 'unhandledrejection']) {
  window.addEventListener(type, () => postEvent({type: 'failed'}));
}
void startPage();
