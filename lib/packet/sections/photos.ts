import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { html, type Html } from '../html';
import { renderPage } from '../styles/page';
import { getSubtitle, type PacketContent } from './content';

const PHOTOS_PER_PAGE = 2;

const STYLE = html`<style>
  .photo {
    display: flex;
    gap: 12pt;
    break-inside: avoid;
  }
  .photo + .photo {
    margin-top: 14pt;
  }
  .photo-frame {
    position: relative;
    flex: none;
    width: 74%;
    padding-top: 55.5%;
    background: var(--tint);
  }
  .photo-frame img {
    position: absolute;
    top: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
</style>`;

export function renderPhotos({ job, photos }: PacketContent): Html[] {
  const figures = photos.map(
    ({ base64, caption }, index) =>
      html`<figure class="photo">
        <div class="photo-frame"><img alt="" src="data:image/jpeg;base64,${base64}" /></div>
        <figcaption>
          <p><b>Photo ${index + 1}</b></p>
          <span class="verbatim">${caption}</span>
        </figcaption>
      </figure>`,
  );
  return splitIntoChunks(figures, PHOTOS_PER_PAGE).map((pageFigures) =>
    renderPage({ title: 'Photos', subtitle: getSubtitle(job), body: html`${STYLE}${pageFigures}` }),
  );
}
