import type {Platform} from '@core/platform';

import type {SourceFormat} from './sourceFormat';

/** The first format that matches a file reads it. A file that has no format is plain text. */
export function createSourceFormats(
  _platform: Pick<Platform, 'files'>,
): SourceFormat[] {
  return [];
}
