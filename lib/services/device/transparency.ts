import UPNG from '@pdf-lib/upng';

const CHANNEL_COUNT = 4;
const OPAQUE = 255;
const BMP_HEADER_BYTES = 54;

function decodePng(png: Uint8Array): { width: number; height: number; rgba: Uint8Array } {
  const image = UPNG.decode(png.slice().buffer);
  return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

export function hasTransparency(png: Uint8Array): boolean {
  return decodePng(png).rgba.some((value, index) => index % CHANNEL_COUNT === 3 && value < OPAQUE);
}

/** `png` over white, as a 24-bit BMP, which needs no compression and which both platforms read. */
export function compositeOnWhite(png: Uint8Array): Uint8Array {
  const { width, height, rgba } = decodePng(png);
  const rowBytes = Math.ceil((3 * width) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height).fill(OPAQUE, BMP_HEADER_BYTES);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true); // Offset of the pixels
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 24, true); // Bits per pixel

  // A BMP's rows run from the bottom up, and its channels are blue, green, red.
  for (let row = 0; row < height; row++) {
    const rowOffset = BMP_HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let column = 0; column < width; column++) {
      const sourceOffset = (row * width + column) * CHANNEL_COUNT;
      const opacity = rgba[sourceOffset + 3] / OPAQUE;
      if (opacity === 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        bmp[rowOffset + 3 * column + 2 - channel] =
          OPAQUE - (OPAQUE - rgba[sourceOffset + channel]) * opacity;
      }
    }
  }
  return bmp;
}
