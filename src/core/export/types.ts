import type {Span} from '@phrasetrail/corpus';

export const PDF_FORMATS = ['book', 'selfTest'] as const;
export const CSV_FORMATS = ['anki', 'table'] as const;
export type PdfFormat = (typeof PDF_FORMATS)[number];
export type CsvFormat = (typeof CSV_FORMATS)[number];
export type ExportFormat = PdfFormat | CsvFormat;

export function isPdfFormat(format: ExportFormat): format is PdfFormat {
  return PDF_FORMATS.some(pdfFormat => pdfFormat === format);
}

/** One Phrase as every format prints it. A missing value is an empty string. */
export interface ExportEntry {
  headword: string;
  isSnippet: boolean;
  /** IPA, between slashes. */
  pronunciation: string;
  definition: string;
  sentence: string;
  /** The Phrase's words in `sentence`. */
  spans: Span[];
  contextMeaning: string;
  translation: string;
  sourceTitle: string;
}

/** The text of a file that is not the learner's, in the interface language. */
export interface ExportLabels {
  title: string;
  /** One word for the file name. */
  formatName: string;
  brand: string;
  contextMeaning: string;
  foldHint: string;
  subtitle: string;
}

/** Hexadecimal colors with six digits. */
export type PdfColors = Record<
  | 'text'
  | 'text-secondary'
  | 'text-muted'
  | 'primary'
  | 'divider'
  | 'yellow-soft',
  string
>;

export interface FileContent {
  bytes: Uint8Array;
  /** Null for a CSV file. */
  pageCount: number | null;
  /** The distinct characters that no font has, which a PDF shows as a box. */
  missingCharacters: string[];
}

export interface EntryWriter {
  addEntry(entry: ExportEntry): Promise<void>;
  finishFile(): Promise<FileContent>;
}
