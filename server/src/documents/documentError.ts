export type DocumentErrorCode =
  | 'passwordRequired'
  | 'passwordIncorrect'
  | 'drmProtected'
  | 'damaged'
  | 'tooManyPages'
  | 'tooManySentences'
  /** The parser crashed, or exceeded its time or memory limit. */
  | 'parsingFailed'
  | 'noArticle'
  | 'unknownEncoding'
  | 'pageTooComplex';

/** A document that cannot be read. Another attempt has the same result. */
export class DocumentError extends Error {
  constructor(
    readonly code: DocumentErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type ParseResult<Document> =
  {document: Document} | {errorCode: DocumentErrorCode; message: string};

/** Returns a DocumentError as a value, because its class does not cross threads. */
export async function captureDocumentError<Document>(
  parsing: Promise<Document>,
): Promise<ParseResult<Document>> {
  try {
    return {document: await parsing};
  } catch (error) {
    if (error instanceof DocumentError) {
      return {errorCode: error.code, message: error.message};
    }
    throw error;
  }
}
