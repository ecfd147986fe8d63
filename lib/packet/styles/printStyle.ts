import { PRINT_COLORS } from '@/lib/drawing/printColors';
import { html } from '@/lib/text/html';

/**
 * iOS prints a CSS point about 7% larger than Android does. Text therefore flows, and whatever
 * must keep a physical size takes it from the page width, as a percentage or an aspect ratio.
 */
export const PRINT_STYLE = html`<style>
  :root {
    --ink: ${PRINT_COLORS.ink};
    --muted: ${PRINT_COLORS.muted};
    --rule: ${PRINT_COLORS.rule};
    --tint: ${PRINT_COLORS.tint};
    --fence: ${PRINT_COLORS.fence};
    --fail: ${PRINT_COLORS.fail};
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: var(--ink);
    font:
      9.5pt/1.4 'Packet Inter',
      Helvetica,
      Arial,
      sans-serif;
    /* Substituted glyphs would be copied from the PDF as other characters. */
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
  }
  svg {
    display: block;
    width: 100%;
    text-rendering: geometricPrecision;
  }
  a {
    color: inherit;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.15;
    letter-spacing: -0.02em;
  }
  h2 {
    margin: 14pt 0 5pt;
    font-size: 10.5pt;
    break-after: avoid;
  }
  ul,
  ol {
    padding-left: 14pt;
  }
  .page,
  .marked-page {
    position: relative;
    min-height: 48pt;
  }
  .marked-page ~ .marked-page {
    break-before: page;
  }
  /* Clear of the top edge, so that it cannot be painted on the page before. */
  .marker {
    position: absolute;
    top: 24pt;
    z-index: -1;
    width: 2pt;
    height: 2pt;
  }
  .page-header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 18pt;
    margin-bottom: 14pt;
    padding-bottom: 8pt;
    border-bottom: 1.5pt solid var(--ink);
  }
  .page-header h1 {
    flex: none;
  }
  .page-header p {
    text-align: right;
  }
  .label {
    color: var(--muted);
    font-size: 7pt;
    font-weight: 400;
    text-transform: uppercase;
  }
  .muted {
    color: var(--muted);
  }
  .small {
    font-size: 8pt;
  }
  .number {
    text-align: right;
  }
  .unbroken {
    break-inside: avoid;
  }
  .verbatim {
    white-space: pre-wrap;
  }
  .columns {
    display: flex;
    gap: 18pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .note {
    margin-top: 12pt;
    padding: 8pt 10pt;
    background: var(--tint);
    break-inside: avoid;
  }
  /* Rows are blocks because WebKit ignores break-inside on a table row. */
  .row {
    display: flex;
    gap: 10pt;
    padding: 4.5pt 0;
    border-bottom: 0.5pt solid var(--rule);
    break-inside: avoid;
  }
  .row > * {
    flex: 1;
    min-width: 0;
  }
</style>`;
