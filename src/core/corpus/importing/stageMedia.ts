import {type Conversion, MAX_URI_LENGTH} from '@phrasetrail/corpus';

import {
  getExtension,
  ImportError,
  inspectMatroska,
  MATROSKA_EXTENSION,
} from '@core/formats';
import type {FileStore} from '@core/platform';

import {copyCover} from './copyCover';
import {assertNewMediaLink} from './duplicates';
import {getInputPath, INPUT_NAMES} from './inputFiles';
import type {MediaLinkInput, StagedSource, StagingContext} from './types';

async function isConversionUseful(files: FileStore, filePath: string) {
  const {hasTextSubtitles, hasLicensedAudio} = await inspectMatroska(
    files,
    filePath,
  );
  return hasTextSubtitles || hasLicensedAudio;
}

/** Rejects a file that this phone could not play afterwards. */
export async function chooseConversion(
  {files, unplayableExtensions = [], confirmConversion}: StagingContext,
  filePath: string,
): Promise<Conversion | null> {
  const extension = getExtension(filePath);
  const isRequired = unplayableExtensions.includes(extension);
  const isOffered =
    extension === MATROSKA_EXTENSION &&
    (isRequired || (await isConversionUseful(files, filePath)));
  if (isOffered && (await confirmConversion?.({isRequired}))) {
    return {state: 'requested'};
  }
  if (isRequired) {
    throw new ImportError(
      isOffered ? 'conversionRequired' : 'unplayableMedia',
      `The platform cannot play .${extension} files.`,
    );
  }
  return null;
}

export async function stageMediaLink(
  {database, files, id}: StagingContext,
  {coverPath, transcript = null, ...fields}: MediaLinkInput,
): Promise<StagedSource> {
  const {url} = fields.mediaLink;
  if (!/^https?:\/\//.test(url) || url.length > MAX_URI_LENGTH) {
    throw new ImportError(
      'unsupportedFormat',
      `mediaLink.url is not an HTTP URL of at most ${MAX_URI_LENGTH} characters.`,
    );
  }
  await assertNewMediaLink(database, url);
  if (transcript) {
    await files.writeText(
      getInputPath(id, INPUT_NAMES.parsedDocument),
      JSON.stringify(transcript),
    );
  }
  const cover = coverPath ? await copyCover(files, id, coverPath) : null;
  return {fields: {...fields, cover}, document: transcript};
}
