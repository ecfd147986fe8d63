import type { PageMargins } from '@/lib/services/types';
import { html, type Html } from '@/lib/text/html';

import { PRINT_STYLE } from './printStyle';

/** The bottom margin holds the footer that `assemblePdf` stamps. */
export const PAGE_MARGINS: PageMargins = { top: 36, right: 36, bottom: 48, left: 36 };

/** The width between the margins of US Letter, in points. */
export const CONTENT_WIDTH = 612 - PAGE_MARGINS.left - PAGE_MARGINS.right;

type PageOptions = { title: string; subtitle: string; body: Html };

/** A section that starts on a new page under the standard heading, and flows over further pages. */
export function renderPage({ title, subtitle, body }: PageOptions): Html {
  return html`<section class="page">
    <header class="page-header">
      <h1>${title}</h1>
      <p class="muted">${subtitle}</p>
    </header>
    ${body}
  </section>`;
}

function renderFontFace(weight: number, base64: string): Html {
  // With font-display: swap, a web view that prints before the font is decoded still shows text.
  return html`<style>
    @font-face {
      font-family: 'Packet Inter';
      font-weight: ${weight};
      font-display: swap;
      src: url(${`data:font/ttf;base64,${base64}`});
    }
  </style>`;
}

export type EmbeddedFonts = { regularBase64: string; boldBase64: string };

export function renderDocument(pages: readonly Html[], fonts: EmbeddedFonts): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, address=no, date=no" />
        ${renderFontFace(400, fonts.regularBase64)} ${renderFontFace(700, fonts.boldBase64)}
        ${PRINT_STYLE}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}
