/** A failure to read or build a document that the user can correct. `message` is shown as it is. */
export class DocumentError extends Error {}

/** A PDF that cannot be used. `message` completes a sentence that starts with the file's name. */
export class PdfRefusal extends Error {}

export const DAMAGED_CAUSE = 'is damaged or isn’t a PDF. Download or scan it again.';
export const TOO_COMPLEX_CAUSE =
  'is too complex to add. Print it to a new PDF, then choose that copy.';
