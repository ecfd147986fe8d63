import UPNG from '@pdf-lib/upng';

import { createWhiteBitmap } from '@/lib/utils/bitmap';

const CHANNEL_COUNT = 4;
const OPAQUE = 255;

function decodePng(png: Uint8Array): { width: number; height: number; rgba: Uint8Array } {
  const image = UPNG.decode(png.slice().buffer);
  return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

export function hasTransparency(png: Uint8Array): boolean {
  return decodePng(png).rgba.some((value, index) => index % CHANNEL_COUNT === 3 && value < OPAQUE);
}

/** `png` over white, as a BMP file. */
export function compositeOnWhite(png: Uint8Array): Uint8Array {
  const { width, height, rgba } = decodePng(png);
  const { bytes: bmp, getRowOffset } = createWhiteBitmap(width, height);
  for (let row = 0; row < height; row++) {
    const rowOffset = getRowOffset(row);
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
