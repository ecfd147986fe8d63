const HEADER_BYTES = 54;
const BYTES_PER_PIXEL = 3;
const ROW_ALIGNMENT_BYTES = 4;

export type Bitmap = {
  bytes: Uint8Array;
  /** The offset in `bytes` of `row`, counted from the top. Each pixel is blue, green, red. */
  getRowOffset(row: number): number;
};

/** A white 24-bit BMP file. It needs no compression, and web views and both platforms read it. */
export function createWhiteBitmap(width: number, height: number): Bitmap {
  const rowBytes = Math.ceil((BYTES_PER_PIXEL * width) / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES;
  const bytes = new Uint8Array(HEADER_BYTES + rowBytes * height).fill(0xff, HEADER_BYTES);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true); // Offset of the pixels
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 8 * BYTES_PER_PIXEL, true);
  return { bytes, getRowOffset: (row) => HEADER_BYTES + (height - 1 - row) * rowBytes };
}
