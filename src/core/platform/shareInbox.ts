import {createStore} from 'zustand/vanilla';

import type {PickedFile} from './files';

/** The FileStore directory that holds picked and shared files until the next start. */
export const RECEIVED_FILES_DIRECTORY = 'received';

export interface SharedText {
  text: string;
  /** Empty if the sending app gives none. */
  title: string;
}

interface InboxState {
  /** The files to offer now. Those of successive shares accumulate. */
  files: PickedFile[];
  /** The files to offer again after `resumeFiles`. */
  postponedFiles: PickedFile[];
  texts: SharedText[];
}

function isSameFile(first: PickedFile, second: PickedFile): boolean {
  return first.name === second.name && first.size === second.size;
}

/** Holds what other apps have sent until a screen takes it, which can be after sign-in. */
export function createShareInbox() {
  const store = createStore<InboxState>(() => ({
    files: [],
    postponedFiles: [],
    texts: [],
  }));
  const filesByHandle: PickedFile[][] = [];

  function addFiles(newFiles: PickedFile[]): void {
    const otherFiles = store
      .getState()
      .files.filter(file => !newFiles.some(other => isSameFile(file, other)));
    store.setState({files: [...otherFiles, ...newFiles]});
  }

  return {
    store,
    addFiles,
    clearFiles: () => store.setState({files: []}),
    postponeFiles: (files: PickedFile[]) =>
      store.setState(({postponedFiles}) => ({
        postponedFiles: [...postponedFiles, ...files],
      })),
    resumeFiles(): void {
      const {postponedFiles} = store.getState();
      if (postponedFiles.length > 0) {
        store.setState({postponedFiles: []});
        addFiles(postponedFiles);
      }
    },
    /** Returns a handle for a route's params, which cannot hold `files` because they are not serializable. */
    registerFiles(files: PickedFile[]): number {
      filesByHandle.push(files);
      return filesByHandle.length - 1;
    },
    findFiles: (filesHandle: number | undefined) =>
      filesHandle === undefined ? undefined : filesByHandle[filesHandle],
    addText: (sharedText: SharedText) =>
      store.setState(({texts}) => ({
        texts: [
          ...texts.filter(({text}) => text !== sharedText.text),
          sharedText,
        ],
      })),
    removeText: (sharedText: SharedText) =>
      store.setState(({texts}) => ({
        texts: texts.filter(other => other !== sharedText),
      })),
  };
}

export type ShareInbox = ReturnType<typeof createShareInbox>;
