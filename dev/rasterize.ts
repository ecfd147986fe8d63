import path from 'node:path';

import type { Browser } from '@playwright/test';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
/** Requests to this origin are answered from PDFJS_DIRECTORY and never reach a network. */
const ORIGIN = 'http://localhost';

/** Runs in the browser. */
async function renderPages(base64: string): Promise<string[]> {
  const moduleUrl = '/build/pdf.min.mjs';
  const pdfjs: typeof import('pdfjs-dist') = await import(moduleUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = '/build/pdf.worker.min.mjs';
  const pdf = await pdfjs.getDocument({
    data: atob(base64),
    standardFontDataUrl: '/standard_fonts/',
  }).promise;
  const pageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    pageUrls.push(canvas.toDataURL('image/jpeg'));
  }
  return pageUrls;
}

/** Renders each page of `pdf` with PDF.js, as a data URL. */
export async function rasterizePdf(browser: Browser, pdf: Buffer): Promise<string[]> {
  const page = await browser.newPage();
  try {
    await page.route('**', (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill(
        pathname === '/'
          ? { contentType: 'text/html' }
          : { path: path.join(PDFJS_DIRECTORY, pathname) },
      );
    });
    await page.goto(ORIGIN);
    return await page.evaluate(renderPages, pdf.toString('base64'));
  } finally {
    await page.close();
  }
}
