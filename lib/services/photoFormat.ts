import type { Size } from '@/lib/geometry/bounds';

/** About 200 dpi at half a Letter page, which keeps a packet with 10 photos under 5 MB. */
const MAX_PHOTO_EDGE_PIXELS = 1280;

export const PHOTO_JPEG_QUALITY = 0.6;

export function getDownscaledSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
