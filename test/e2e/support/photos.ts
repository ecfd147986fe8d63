import type { Page } from '@playwright/test';

import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { getDownscaledSize, PHOTO_FORMATS } from '@/lib/services/photoFormat';
import type { FileService } from '@/lib/services/types';
import { setPacketInputs } from '@/test/fixtures/packetJobs';

/** A hedge, a fence and a lawn under fine fractal noise, which compresses as poorly as foliage. */
function drawYard(seed: number, width: number, height: number) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.09" numOctaves="4" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  3 0 0 0 -1.15"/></filter>
    <rect width="100%" height="100%" fill="#7db84f"/>
    <rect width="100%" height="55%" fill="#4c8a45"/>
    <line y1="50%" x2="100%" y2="50%" stroke="#e8b57a" stroke-width="260" stroke-dasharray="44 8"/>
    <rect width="100%" height="100%" filter="url(#noise)"/>
    <rect width="100%" height="16%" fill="#b9dcf5"/>
  </svg>`;
}

/** A JPEG as the photo picker stores it. Odd seeds give portrait photos. */
export async function createPhoto(page: Page, seed: number) {
  const [width, height] = seed % 2 ? [3024, 4032] : [4032, 3024];
  const size = getDownscaledSize({ width, height }, PHOTO_FORMATS.photo.maxEdgePixels);
  const dataUrl = await page.evaluate(
    async ({ svg, quality }) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return canvas.toDataURL('image/jpeg', quality);
    },
    { svg: drawYard(seed, size.width, size.height), quality: PHOTO_FORMATS.photo.jpegQuality },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function addPhotos(page: Page, job: Job, files: FileService, captions: string[]) {
  const photos = captions.map((caption, index) => ({
    id: `${index}`,
    fileName: `${index}.jpg`,
    caption,
  }));
  for (const [index, { fileName }] of photos.entries()) {
    await files.writeBytes(getJobFilePath(job.id, fileName), await createPhoto(page, index));
  }
  return setPacketInputs(job, { photos });
}
