import { html } from '@/lib/text/html';
import { LIGHT_COLORS } from '@/lib/theme/colors';

export const QUOTE_STYLE = html`<style>
  .quote {
    --accent: ${LIGHT_COLORS.primary};
    --accent-tint: ${LIGHT_COLORS.primaryContainer};
  }
  .quote-header {
    display: flex;
    align-items: center;
    gap: 14pt;
    padding-bottom: 10pt;
    border-bottom: 2pt solid var(--accent);
  }
  .quote-header img {
    flex: none;
    max-width: 120pt;
    max-height: 52pt;
  }
  .quote-company {
    flex: 1;
    min-width: 0;
  }
  .quote-company b {
    display: block;
    font-size: 15pt;
    line-height: 1.2;
    letter-spacing: -0.01em;
  }
  .quote-header h1 {
    flex: none;
    color: var(--accent);
    font-size: 26pt;
  }
  .quote-facts {
    margin: 8pt 0 10pt;
    font-size: 9pt;
  }
  .quote-facts > .quote-date {
    flex: none;
  }
  .quote-options {
    display: flex;
    gap: 9pt;
    break-inside: avoid;
  }
  .quote-option {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
    overflow: hidden;
    border: 0.75pt solid var(--rule);
    border-radius: 6pt;
  }
  .quote-pictures {
    display: flex;
  }
  .quote-pictures > * {
    min-width: 0;
  }
  .quote-summary {
    flex: 1;
    padding: 7pt 9pt;
  }
  .quote-summary h2 {
    margin: 0 0 1pt;
    font-size: 11pt;
    line-height: 1.25;
  }
  .quote .quote-name {
    color: var(--accent);
    font-weight: 700;
  }
  .quote-failure {
    margin-top: 3pt;
    color: var(--fail);
  }
  .quote-failure b {
    display: block;
  }
  .quote-price {
    padding: 0 9pt 7pt;
    font-size: 15pt;
  }
  .quote-table {
    margin-top: 10pt;
  }
  .quote-row {
    align-items: baseline;
    padding: 2.5pt 8pt;
    font-size: 9pt;
  }
  .quote-row > .number {
    flex: 0 0 17%;
  }
  .quote-note {
    display: block;
    font-size: 7pt;
  }
  .quote-facts > .quote-client {
    flex: 1.5;
  }
  .quote-closing > .quote-acceptance {
    flex: 0 0 42%;
  }
  .quote-closing h2 {
    margin: 10pt 0 3pt;
  }
  .quote-row.label {
    font-size: 7pt;
    border-bottom-color: var(--ink);
  }
  .quote-total {
    padding: 4.5pt 8pt;
    border: 0;
    background: var(--accent-tint);
    color: var(--accent);
    font-size: 12pt;
    font-weight: 700;
  }
  .quote-choices {
    display: flex;
    gap: 10pt;
    margin-top: 5pt;
  }
  .quote-choices p {
    position: relative;
    padding-left: 14pt;
    line-height: 1.2;
  }
  .quote-box {
    position: absolute;
    left: 0;
    width: 10pt;
    height: 10pt;
    border: 0.75pt solid var(--ink);
  }
  .quote-signature {
    display: flex;
    gap: 10pt;
    margin-top: 26pt;
  }
  .quote-signature p {
    padding-top: 2pt;
    border-top: 0.75pt solid var(--ink);
  }
</style>`;
