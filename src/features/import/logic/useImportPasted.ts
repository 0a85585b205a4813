import {useState} from 'react';

import {extractLink, importLink, type LinkProgress} from '@core/links';
import {useAccount, useServices} from '@core/services';

import {useImportSource} from './useImportSource';

/** Imports `text` itself, or what it links to if it is a link or share text. */
export function useImportPasted(folderId: string | null, text: string) {
  const {platform, api} = useServices();
  const {importer} = useAccount();
  const {startTask, ...importState} = useImportSource(folderId);
  const [linkProgress, setLinkProgress] = useState<LinkProgress | null>(null);
  const [ignoredUrl, setIgnoredUrl] = useState<string | null>(null);
  const foundUrl = extractLink(text);
  const url = foundUrl === ignoredUrl ? null : foundUrl;

  function startImport(title: string): void {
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
    url,
    linkProgress,
    startImport,
    ignoreLink: () => setIgnoredUrl(url),
  };
}
