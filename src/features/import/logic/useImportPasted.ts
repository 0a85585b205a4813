import {useState} from 'react';

import {extractLink, importLink, type LinkProgress} from '@core/links';
import {useAccount, useServices} from '@core/services';

import {useImportSource} from './useImportSource';

export interface PastedInput {
  title: string;
  text: string;
  /** The link to import in place of `text`. */
  url: string | null;
}

/** Imports `pastedText` itself, or what it links to if it is a link or share text. */
export function useImportPasted(folderId: string | null, pastedText: string) {
  const {platform, api} = useServices();
  const {importer} = useAccount();
  const {startTask, ...importState} = useImportSource(folderId);
  const [linkProgress, setLinkProgress] = useState<LinkProgress | null>(null);
  const [ignoredUrl, setIgnoredUrl] = useState<string | null>(null);
  const foundUrl = extractLink(pastedText);

  function startImport({title, text, url}: PastedInput): void {
    setLinkProgress(null);
    startTask(options =>
      url === null
        ? importer.importSource({...options, title, input: text})
        : importLink(
            {platform, api, importer},
            {...options, title, url, onProgress: setLinkProgress},
          ),
    );
  }

  return {
    ...importState,
    url: foundUrl === ignoredUrl ? null : foundUrl,
    linkProgress,
    startImport,
    ignoreLink: () => setIgnoredUrl(foundUrl),
  };
}
