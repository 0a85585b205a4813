import {hasSubtitleExtension} from '@core/formats';
import {pairFiles} from '@core/media';

const DICTIONARY_NAME =
  /\.(mdx|mdd|ifo|(idx|dict|syn)(\.[dg]z)?|(?<!\.epub\.)zip)$/i;
const DICTIONARY_RESOURCE_NAME =
  /\.(css|js|png|jpe?g|gif|svg|webp|[ot]tf|woff2?)$/i;
const TABLE_NAME = /\.(csv|tsv|tab)$/i;
const WORD_LIST_NAME = /\.(csv|tsv|txt|xml)$/i;
const XML_NAME = /\.xml$/i;

export type DestinationName =
  'source' | 'subtitles' | 'wordList' | 'dictionary';

export interface Destination<File> {
  name: DestinationName;
  /** The files that it imports. */
  files: File[];
}

/** Lists the ways to import `files`, the likeliest first. Each file has at least one. */
export function listDestinations<File extends {name: string}>(
  files: File[],
  {hasMediaSources}: {hasMediaSources: boolean},
): Destination<File>[] {
  const filterByName = (...patterns: RegExp[]) =>
    files.filter(({name}) => patterns.some(pattern => pattern.test(name)));
  const dictionaryFiles =
    filterByName(DICTIONARY_NAME).length > 0
      ? filterByName(DICTIONARY_NAME, DICTIONARY_RESOURCE_NAME)
      : filterByName(TABLE_NAME);
  const otherFiles = [
    ...dictionaryFiles,
    ...filterByName(TABLE_NAME, XML_NAME),
  ];
  // The importer identifies a file by its content, and explains an unsupported one.
  const sourceFiles = files.filter(file => !otherFiles.includes(file));
  const isAnyPaired = pairFiles(sourceFiles).groups.some(
    ({subtitles}) => subtitles.length > 0,
  );
  const subtitleFiles =
    hasMediaSources && !isAnyPaired
      ? files.filter(({name}) => hasSubtitleExtension(name))
      : [];

  // The screens for subtitles and word lists take one file at a time.
  const destinations: Destination<File>[] = [
    {name: 'subtitles', files: subtitleFiles.slice(0, 1)},
    {name: 'source', files: sourceFiles},
    {name: 'wordList', files: filterByName(WORD_LIST_NAME).slice(0, 1)},
    {name: 'dictionary', files: dictionaryFiles},
  ];
  return destinations.filter(destination => destination.files.length > 0);
}
