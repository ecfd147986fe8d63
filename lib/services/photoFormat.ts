import type { Size } from '@/lib/geometry/bounds';

/**
 * A photo prints at about 200 dpi on half a Letter page, which keeps a packet with 10 under 5 MB.
 * A document fills the page, and its small print has to stay legible.
 */
export const PHOTO_FORMATS = {
  photo: { maxEdgePixels: 1280, jpegQuality: 0.6 },
  document: { maxEdgePixels: 3000, jpegQuality: 0.7 },
  logo: { maxEdgePixels: 600, jpegQuality: 0.92 },
};

export type PhotoPurpose = keyof typeof PHOTO_FORMATS;

export const PHOTO_PURPOSES = Object.keys(PHOTO_FORMATS) as PhotoPurpose[];

export function getDownscaledSize({ width, height }: Size, maxEdgePixels: number): Size {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Encodes `pictures` one at a time, since a decoded one takes tens of megabytes. One failure stops no other. */
export async function encodePhotos<Picture>(
  pictures: Picture[],
  encodePhoto: (picture: Picture) => Promise<Uint8Array>,
): Promise<{ status: 'picked'; photos: Uint8Array[]; unreadableCount: number }> {
  const photos: Uint8Array[] = [];
  for (const picture of pictures) {
    const photo = await encodePhoto(picture).catch(() => null);
    if (photo) photos.push(photo);
  }
  return { status: 'picked', photos, unreadableCount: pictures.length - photos.length };
}
