import type { PageMargins } from './types';

/** Adds the page size and `margins` as CSS, for the Chromium-based printers that read them there. */
export function addPageRule(html: string, { top, right, bottom, left }: PageMargins): string {
  const rule = `@page { size: letter; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
