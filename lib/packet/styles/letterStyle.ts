import { html } from '@/lib/text/html';

export const LETTER_STYLE = html`<style>
  .letter {
    font-size: 10pt;
  }
  .letter > div {
    margin-bottom: 10pt;
  }
  .letter-reply {
    border: 1pt solid var(--ink);
    break-inside: avoid;
  }
  .letter-row {
    display: flex;
    justify-content: center;
  }
  .letter-row + .letter-row {
    border-top: 0.5pt solid var(--ink);
  }
  .letter-row > * {
    width: 50%;
  }
  .letter-row > * + * {
    border-left: 0.5pt solid var(--ink);
  }
  .letter-row figcaption {
    padding: 2pt 8pt 4pt;
    color: var(--muted);
    font-size: 7pt;
    text-align: center;
  }
  .letter-row dl {
    padding: 4pt 12pt 10pt;
    line-height: 1.25;
  }
  .letter-row dt {
    margin-top: 6pt;
  }
  .letter-consent {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    padding: 9pt 12pt;
  }
  .letter-consent h2 {
    margin: 0 0 2pt;
  }
  .letter-blank {
    display: flex;
    align-items: flex-end;
    min-height: 21pt;
    margin-bottom: 1pt;
    border-bottom: 0.5pt solid var(--ink);
  }
</style>`;
