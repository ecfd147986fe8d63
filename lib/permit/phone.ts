const PHONE_PATTERN = /^(?:001|1)?([2-9]\d{2})(\d{3})(\d{4})(?:(?:extension|ext|x|#)(\d{1,6}))?$/;

/** A word after the number that says which phone it is. */
const KIND_PATTERN = /[\s,(-]*\b(cell|mobile|home|work|office|day|evening|text|[chmow])\)?\s*$/i;

/** Formats a US number as "(313) 555-0100" or "(313) 555-0100 ext. 2". Null if `text` is not one. */
export function parsePhone(text: string): string | null {
  const kind = KIND_PATTERN.exec(text)?.[1].toLowerCase();
  const characters = text
    .replace(KIND_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*tel:|[^a-z\d#]/g, '');
  const match = PHONE_PATTERN.exec(characters);
  if (!match || /\+\s*[2-9]/.test(text)) return null;
  const [, areaCode, exchange, lineNumber, extension] = match;
  const parts = [
    `(${areaCode}) ${exchange}-${lineNumber}`,
    extension && `ext. ${extension}`,
    kind && `(${kind})`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Whether `text` is a US number, or a number with another country's code. */
export function isValidPhone(text: string): boolean {
  return parsePhone(text) !== null || /^\+[2-9]\d{6,14}$/.test(text.replace(/[^a-z\d+]/gi, ''));
}
