import { decodePDFRawStream, type PDFRawStream } from '@cantoo/pdf-lib';

const CHUNK_BYTES = 16_384;

/** The decoded contents of `stream`, or null as soon as they exceed `maxBytes`. */
export function decodeStream(stream: PDFRawStream, maxBytes: number): Uint8Array | null {
  const decoder = decodePDFRawStream(stream);
  let byteCount = 0;
  while (!decoder.isEmpty && byteCount <= maxBytes) {
    const chunkLength = decoder.getBytes(CHUNK_BYTES).length;
    byteCount += chunkLength;
    if (chunkLength < CHUNK_BYTES) break;
  }
  if (byteCount > maxBytes) return null;
  decoder.reset();
  return decoder.decode();
}
