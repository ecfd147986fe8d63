import { html } from '@/lib/text/html';

/** The cover has a fixed size, and its picture takes whatever height the text leaves. */
export const COVER_STYLE = html`<style>
  .cover {
    padding-top: 129.5%;
    overflow: hidden;
  }
  .cover-content {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
  }
  .cover-kicker {
    display: flex;
    justify-content: space-between;
    padding: 9pt 0 12pt;
    border-top: 3pt solid var(--ink);
  }
  .cover-kicker b {
    color: var(--fence);
    letter-spacing: 0.1em;
  }
  .cover-summary {
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    margin-top: 14pt;
    border: 0.5pt solid var(--rule);
  }
  .cover-summary figure {
    position: relative;
    flex: 1;
  }
  .cover-summary figcaption {
    position: absolute;
    bottom: 3pt;
    left: 6pt;
    color: var(--muted);
    font-size: 7pt;
  }
  .cover-summary svg {
    position: absolute;
    height: 100%;
  }
  .cover-summary dl {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt 22pt;
    padding: 8pt 12pt;
    line-height: 1.25;
  }
  .cover-entry {
    display: flex;
    align-items: baseline;
    gap: 4pt;
    font-size: 9pt;
  }
  .cover-leader {
    flex: 1;
    border-bottom: 0.7pt dotted var(--muted);
  }
  .cover-checklist {
    column-count: 2;
    column-gap: 18pt;
    padding: 0;
    list-style: none;
  }
  .cover-checklist li {
    display: flex;
    gap: 6pt;
    padding-bottom: 2pt;
    break-inside: avoid;
  }
  .cover-checklist li::before {
    content: '';
    flex: none;
    width: 7pt;
    height: 7pt;
    margin-top: 1pt;
    box-sizing: border-box;
    border: 0.7pt solid var(--ink);
  }
</style>`;
