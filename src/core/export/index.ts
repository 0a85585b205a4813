export {
  type ExportedFile,
  exportPhrases,
  type ExportRequest,
} from './exportPhrases';
export {
  CSV_FORMATS,
  type ExportFormat,
  isPdfFormat,
  PDF_FORMATS,
} from './types';
