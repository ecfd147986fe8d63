import { PDFHexString, PDFString } from '@cantoo/pdf-lib';

/** A name is a string and a PDF string is its bytes. The elements of an array are listed flat. */
export type Operand = number | string | Uint8Array;

/** Longer content is a detailed drawing, whose paths would take seconds to interpret. */
const MAX_DETAILED_LENGTH = 150_000;

const CHUNK_LENGTH = 8192;

const TOKEN_PATTERN = new RegExp(
  [
    /%[^\r\n]*/, // Comment
    /BI[\s/][\s\S]*?(?:\sEI\s|$)/, // Inline image
    /\((?:\\[\s\S]|[^\\()]|\((?:\\[\s\S]|[^\\()])*\))*\)/, // Literal string
    /<[\dA-Fa-f\s]*>/, // Hexadecimal string
    /\/?[^\s%()<>[\]{}/]+/, // Name, number or operator
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** pdf-lib's `arrayAsString` appends one character at a time, which is slow without a JIT. */
function decodeLatin1(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    chunks.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH)),
    );
  }
  return chunks.join('');
}

/** Replaces each long run of path operators with an empty path. */
function removeDrawings(content: string): string {
  return content.replace(/[-.\d\smlcvyhS]{600,}/g, (run) => {
    // The numbers at the end of the run belong to the operator that follows it.
    const lastOperatorIndex = Math.max(...[...'mlcvyhS'].map((name) => run.lastIndexOf(name)));
    // Its first letters may end another operator, such as "cm".
    return `${run.slice(0, run.search(/\s/))} n ${run.slice(lastOperatorIndex + 1)}`;
  });
}

/**
 * Calls `runOperation` for each operation of a content stream, until it returns false. What is
 * malformed is skipped. pdf-lib's `parseContentStream` never returns for a stray delimiter
 * or an inline image with a Decode array.
 */
export function forEachOperation(
  bytes: Uint8Array,
  runOperation: (name: string, operands: Operand[]) => boolean,
): void {
  const content = decodeLatin1(bytes);
  const text = content.length > MAX_DETAILED_LENGTH ? removeDrawings(content) : content;
  const operands: Operand[] = [];
  for (const [token] of text.matchAll(TOKEN_PATTERN)) {
    if (token[0] === '(') operands.push(PDFString.of(token.slice(1, -1)).asBytes());
    else if (token[0] === '<') operands.push(PDFHexString.of(token.replace(/\W/g, '')).asBytes());
    else if (token[0] === '/') operands.push(token.slice(1));
    else if (Number.isFinite(Number(token))) operands.push(Number(token));
    else if (token[0] !== '%' && !runOperation(token, operands.splice(0))) return;
  }
}
