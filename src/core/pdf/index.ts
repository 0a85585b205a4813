export * from './pages';
export {createPdfPasswords, type PdfPasswords} from './passwords';
export {findRefusedPdf, isUnextractable} from './refusal';
