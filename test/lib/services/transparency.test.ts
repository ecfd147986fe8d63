import UPNG from '@pdf-lib/upng';

import { compositeOnWhite, hasTransparency } from '@/lib/services/device/transparency';

function encodeRow(...pixels: number[][]) {
  return new Uint8Array(UPNG.encode([Uint8Array.from(pixels.flat()).buffer], pixels.length, 1, 0));
}

// UPNG cannot encode an image of only a few bytes.
const FILLER = Array(400).fill([9, 9, 9, 255]);

test('an opaque picture has no transparency', () => {
  expect(hasTransparency(encodeRow(...FILLER))).toBe(false);
});

test('one clear pixel counts as transparency', () => {
  expect(hasTransparency(encodeRow([0, 0, 0, 0], ...FILLER))).toBe(true);
});

test('clear pixels turn white and opaque ones keep their color', () => {
  const bmp = compositeOnWhite(encodeRow([0, 0, 0, 0], [10, 20, 30, 255], ...FILLER));

  expect([...bmp.subarray(54, 60)]).toEqual([255, 255, 255, 30, 20, 10]);
});
