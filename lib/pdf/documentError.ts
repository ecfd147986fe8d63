/** A failure to read or build a document that the user can correct. `message` is shown as it is. */
export class DocumentError extends Error {}
