import { grayscale, type PDFPage } from '@cantoo/pdf-lib';

import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { html, type Html } from '@/lib/text/html';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { findStoredFiles } from '../storedFiles';
import { CONTENT_WIDTH, PAGE_MARGINS, renderPage } from '../styles/page';
import { getSubtitle } from './content';
import type { PrintedPart, SectionContext } from './section';

/** In points from the top left margins. */
const FRAMES = { width: 384, height: 288, tops: [62, 366] };
const CAPTION_GAP = 12;
const FRAME_COLOR = grayscale(0.95);

type FramedPhoto = { title: string; caption: string; path: string; top: number };

/** A CSS margin or padding of `points` on paper, whatever a CSS pixel measures. */
function formatCssSpacing(points: number): string {
  return `${(100 * points) / CONTENT_WIDTH}%`;
}

function renderCaption({ title, caption, top }: FramedPhoto): Html {
  const margin = [top, 0, 0, FRAMES.width + CAPTION_GAP].map(formatCssSpacing);
  return html`<div style="position: absolute; top: 0; margin: ${margin.join(' ')}">
    <p><b>${title}</b></p>
    <p style="font-size: 9pt">${caption}</p>
  </div>`;
}

async function drawPhoto(page: PDFPage, photo: FramedPhoto, jpeg: Uint8Array): Promise<void> {
  const { width, height } = FRAMES;
  const image = await page.doc.embedJpg(jpeg).catch(() => {
    throw new DocumentError(`${photo.title} is damaged. Remove it and add it again.`);
  });
  const x = PAGE_MARGINS.left;
  const y = page.getHeight() - PAGE_MARGINS.top - photo.top - height;
  const size = image.scaleToFit(width, height);
  page.drawRectangle({ x, y, width, height, color: FRAME_COLOR });
  page.drawImage(image, {
    ...size,
    x: x + (width - size.width) / 2,
    y: y + (height - size.height) / 2,
  });
}

/** The JPEGs are drawn after printing, because WebKit can store one at ten times its size. */
export function renderPhotos({ job, files, addWarning }: SectionContext): PrintedPart[] {
  const { items, warnings } = findStoredFiles(job, 'photos', files);
  warnings.forEach(addWarning);
  const { height, tops } = FRAMES;
  const photos = items.map((photo, index) => ({
    title: `Photo ${job.documents.photos.indexOf(photo) + 1}`,
    caption: photo.caption,
    path: getJobFilePath(job.id, photo.fileName),
    top: tops[index % tops.length],
  }));
  const spacer = html`<div style="padding-top: ${formatCssSpacing(height * tops.length)}"></div>`;
  return splitIntoChunks(photos, tops.length).map((pagePhotos) => ({
    renderHtml: () =>
      renderPage({
        title: 'Photos',
        subtitle: getSubtitle(job),
        body: html`${spacer}${pagePhotos.map(renderCaption)}`,
      }),
    async decoratePage(page) {
      for (const photo of pagePhotos)
        await drawPhoto(page, photo, await files.readBytes(photo.path));
    },
  }));
}
