import { html, type Html } from '@/lib/text/html';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { CONTENT_WIDTH, renderPage } from '../styles/page';
import { getSubtitle, type PacketContent } from './content';

/** Where `drawPhotos` puts the photos of a page, in points from the top left margins. */
export const PHOTO_FRAMES = { width: 384, height: 288, tops: [62, 366] };
const CAPTION_GAP = 12;

/** A CSS margin or padding of `points` on paper, whatever a CSS pixel measures. */
function formatSpacing(points: number): string {
  return `${(100 * points) / CONTENT_WIDTH}%`;
}

/** The headings and captions. The photos themselves never pass through the web view. */
export function renderPhotos({ job }: PacketContent): Html[] {
  const { width, height, tops } = PHOTO_FRAMES;
  const captions = job.documents.photos.map(({ caption }, index) => {
    const margin = [tops[index % tops.length], 0, 0, width + CAPTION_GAP].map(formatSpacing);
    return html`<div style="position: absolute; top: 0; margin: ${margin.join(' ')}">
      <p><b>Photo ${index + 1}</b></p>
      <p style="font-size: 9pt">${caption}</p>
    </div>`;
  });
  const spacer = html`<div style="padding-top: ${formatSpacing(height * tops.length)}"></div>`;
  return splitIntoChunks(captions, tops.length).map((pageCaptions) =>
    renderPage({
      title: 'Photos',
      subtitle: getSubtitle(job),
      body: html`${spacer}${pageCaptions}`,
    }),
  );
}
