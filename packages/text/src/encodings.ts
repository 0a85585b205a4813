/** The WHATWG label of each supported encoding, by its name in jschardet. */
export const ENCODING_LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'UTF-8-SIG': 'utf-8',
  'UTF-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  GB18030: 'gb18030',
  Big5: 'big5',
  'Windows-1252': 'windows-1252',
};
