/** Absorbs floating-point error in a word that was scaled to fit `maxWidth` exactly. */
const WIDTH_TOLERANCE = 1e-6;

/** Breaks at spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const lineLimit = maxWidth + WIDTH_TOLERANCE;
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const word of text.match(/\S+/g) ?? []) {
    const pieces = measureWidth(word) > lineLimit ? Array.from(word) : [word];
    pieces.forEach((piece, index) => {
      const extension = index === 0 ? ` ${piece}` : piece;
      lineWidth += measureWidth(extension);
      if (lineWidth <= lineLimit) {
        lines[lines.length - 1] += extension;
      } else {
        lines.push(piece);
        lineWidth = measureWidth(piece);
      }
    });
  }
  return lines;
}
