import { arrayAsString, PDFHexString, PDFString } from '@cantoo/pdf-lib';

/** A name is a string and a PDF string is its bytes. The elements of an array are listed flat. */
export type Operation = { name: string; operands: (number | string | Uint8Array)[] };

const TOKEN_PATTERN = new RegExp(
  [
    /%[^\r\n]*/, // Comment
    /BI[\s/][\s\S]*?(?:\sEI\s|$)/, // Inline image
    /\((?:\\[\s\S]|[^\\()]|\((?:\\[\s\S]|[^\\()])*\))*\)/, // Literal string
    /<[\dA-Fa-f\s]*>/, // Hexadecimal string
    /\/?[^\s%()<>[\]{}/]+/, // Name, number or operator
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

/**
 * Splits a content stream into operations, skipping what is malformed. pdf-lib's
 * `parseContentStream` never returns for a stray delimiter or an inline image with a Decode array.
 */
export function parseOperations(bytes: Uint8Array): Operation[] {
  const operations: Operation[] = [];
  const operands: Operation['operands'] = [];
  for (const token of arrayAsString(bytes).match(TOKEN_PATTERN) ?? []) {
    if (token[0] === '(') operands.push(PDFString.of(token.slice(1, -1)).asBytes());
    else if (token[0] === '<') operands.push(PDFHexString.of(token.replace(/\W/g, '')).asBytes());
    else if (token[0] === '/') operands.push(token.slice(1));
    else if (Number.isFinite(Number(token))) operands.push(Number(token));
    else if (token[0] !== '%') operations.push({ name: token, operands: operands.splice(0) });
  }
  return operations;
}
