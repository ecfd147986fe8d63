import { INK_COLOR } from '@/lib/drawing/printColors';
import { html } from '@/lib/text/html';

export const APPLICATION_STYLE = html`<style>
  .application-header {
    display: flex;
    align-items: flex-end;
    gap: 16pt;
    margin-bottom: 9pt;
  }
  .application-header h1 {
    margin-bottom: 4pt;
  }
  .application-heading {
    flex: 7;
  }
  .application-office {
    flex: 5;
    padding-left: 9pt;
    border-left: 1.5pt solid var(--ink);
    font-size: 8pt;
    line-height: 1.3;
  }
  .application-blocks {
    overflow: hidden;
    border: 1.25pt solid var(--ink);
  }
  .application-blocks h2 {
    margin: -0.75pt 0 0;
    padding: 2.5pt 6pt;
    border-top: 0.75pt solid var(--ink);
    background: #e6e6e6;
    font-size: 8pt;
    text-transform: uppercase;
  }
  .application-fields {
    display: grid;
    grid-template-columns: repeat(12, minmax(0, 1fr));
    margin-left: -0.75pt;
  }
  .application-field {
    min-height: 29pt;
    padding: 2.5pt 6pt 2pt;
    border: solid var(--muted);
    border-width: 0.75pt 0 0 0.75pt;
  }
  .application-field .label {
    font-size: 6.5pt;
  }
  .application-signature {
    min-height: 38pt;
  }
  .application-value {
    color: ${INK_COLOR};
    line-height: 1.25;
  }
  .application-options {
    display: flex;
    gap: 8pt;
    padding-top: 1pt;
    font-size: 8pt;
    white-space: nowrap;
  }
  .application-options svg {
    display: inline-block;
    width: 9pt;
    margin-right: 3pt;
    vertical-align: -1.5pt;
  }
  .application-notices {
    padding: 5pt 6pt;
    border-top: 0.75pt solid var(--muted);
    font-size: 8pt;
  }
  .application-notices p + p {
    margin-top: 2pt;
  }
</style>`;
