export const MAX_PDF_MEGABYTES = 20;
export const MAX_PDF_PAGE_COUNT = 50;
/** The decoded size of a file's object and cross-reference streams, in all. */
export const MAX_STRUCTURE_MEGABYTES = 10;
/** The decoded size of the content streams that have to be joined, in all. */
export const MAX_CONTENT_MEGABYTES = 20;
/** pdf-lib copies objects recursively, so a deeper file could overflow the stack. */
export const MAX_OBJECT_DEPTH = 200;
