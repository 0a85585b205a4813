export * from './pages';
export {createPdfPasswords, type PdfPasswords} from './passwords';
export {getPasswordsKey} from './passwordStorage';
export {findRefusedPdf, isUnextractable} from './refusal';
