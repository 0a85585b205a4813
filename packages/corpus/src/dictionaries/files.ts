import type {DictionaryErrorCode} from './format';

export type DictionaryFiles<File> =
  | {format: 'mdx'; mdx: File; mdds: File[]}
  | {format: 'starDict'; ifo: File; idx: File; dict: File; syn?: File}
  | {format: 'csv'; csv: File}
  | {format: 'zip'; zip: File};

/** Finds, by name, the files of exactly one dictionary. Any other file may be a resource. */
export function classifyDictionaryFiles<File extends {name: string}>(
  files: readonly File[],
): DictionaryFiles<File> | {errorCode: DictionaryErrorCode} {
  const filterFiles = (pattern: RegExp) =>
    files.filter(({name}) => pattern.test(name));
  const mdxs = filterFiles(/\.mdx$/i);
  const mdds = filterFiles(/\.mdd$/i);
  const ifos = filterFiles(/\.ifo$/i);
  const [idx] = filterFiles(/\.idx(\.gz)?$/i);
  const [dict] = filterFiles(/\.dict(\.[dg]z)?$/i);
  const [syn] = filterFiles(/\.syn(\.[dg]z)?$/i);
  const zips = filterFiles(/\.zip$/i);
  const tables = filterFiles(/\.(csv|tsv|tab)$/i);
  // Beside another format, a text file is a read-me.
  const csvs = tables.length > 0 ? tables : filterFiles(/\.txt$/i);

  const mainFiles = [[...mdxs, ...ifos], zips, csvs].find(
    candidates => candidates.length > 0,
  );
  if (mainFiles && mainFiles.length > 1) {
    return {errorCode: 'multipleDictionaries'};
  }
  if (mdxs[0]) {
    return {format: 'mdx', mdx: mdxs[0], mdds};
  }
  if (ifos[0] && idx && dict) {
    return {format: 'starDict', ifo: ifos[0], idx, dict, syn};
  }
  if (zips[0]) {
    return {format: 'zip', zip: zips[0]};
  }
  if (ifos[0] || idx || dict || syn) {
    return {errorCode: 'missingStarDictFile'};
  }
  if (csvs[0] && mdds.length === 0) {
    return {format: 'csv', csv: csvs[0]};
  }
  const hasMdxCompanion = filterFiles(/\.(mdd|css)$/i).length > 0;
  return {errorCode: hasMdxCompanion ? 'missingMdx' : 'unsupportedFormat'};
}
