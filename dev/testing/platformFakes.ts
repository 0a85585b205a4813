import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import {createLatchedEvent} from '@core/async';
import type {
  Clipboard,
  Connectivity,
  FilePicker,
  HapticEffect,
  Haptics,
  KeyValueStore,
  ScreenWakeLock,
  SpeechSynthesizer,
  Voice,
} from '@core/platform';

export function createMemoryKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

interface FakeConnectivity extends Connectivity {
  /** Notifies the listeners. It does not block requests. */
  setConnected(isConnected: boolean): void;
  setMetered(isMetered: boolean): void;
}

function createObservableFlag(initialValue: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value: boolean) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export function createFakeConnectivity(): FakeConnectivity {
  const connection = createObservableFlag(true);
  const metering = createObservableFlag(false);
  return {
    subscribe: connection.subscribe,
    setConnected: connection.setValue,
    subscribeToMetering: metering.subscribe,
    setMetered: metering.setValue,
  };
}

interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** Every `speak` call. An utterance ends immediately. */
  utterances: {text: string; voice: Voice}[];
}

export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const utterances: FakeSpeechSynthesizer['utterances'] = [];
  return {
    utterances,
    async speak(text, voice) {
      utterances.push({text, voice});
    },
    stop: async () => undefined,
  };
}

export function createFakeHaptics(): Haptics & {effects: HapticEffect[]} {
  const effects: HapticEffect[] = [];
  return {effects, trigger: effect => effects.push(effect)};
}

export function createFakeScreenWakeLock(): ScreenWakeLock & {isHeld: boolean} {
  return {
    isHeld: false,
    acquire() {
      this.isHeld = true;
    },
    release() {
      this.isHeld = false;
    },
  };
}

export function createMemoryClipboard(): Clipboard {
  let currentText = '';
  return {
    getText: async () => currentText,
    setText(text) {
      currentText = text;
    },
  };
}

export interface PickableFile {
  name: string;
  content: string | Uint8Array;
  /** The size that the picker reports. It defaults to the size of `content`. */
  size?: number | null;
}

interface FakeFilePicker extends FilePicker {
  /** Sets what the learner picks. With null, the learner cancels. */
  setFile(file: PickableFile | null): void;
  setFiles(files: PickableFile[]): void;
  emitDenial(): void;
}

export function createFakeFilePicker(
  documentDirectory: string,
): FakeFilePicker {
  const denialEvent = createLatchedEvent();
  let currentFiles: PickableFile[] = [];

  async function pickFiles() {
    return currentFiles.map(
      ({name, content, size = Buffer.byteLength(content)}) => ({
        name,
        size,
        async copyTo(path: string) {
          const filePath = join(documentDirectory, path);
          await mkdir(dirname(filePath), {recursive: true});
          await writeFile(filePath, content);
        },
      }),
    );
  }

  return {
    setFile(file) {
      currentFiles = file ? [file] : [];
    },
    setFiles(files) {
      currentFiles = files;
    },
    pickFile: async () => (await pickFiles())[0] ?? null,
    pickFiles,
    subscribeToDenials: denialEvent.subscribe,
    emitDenial: denialEvent.emit,
  };
}
