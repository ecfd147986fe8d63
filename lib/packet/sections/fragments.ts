import { html, type Html } from '@/lib/text/html';

const MIN_URL_LAST_LINE_LENGTH = 10;

/** One paragraph for each line that is not empty. */
export function renderLines(lines: (Html | string | null)[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p>${line}</p>`);
}

/** Shows the address itself, for readers on paper. It wraps before a separator. */
export function renderUrl(url: string): Html {
  const text = url.replace(/^https?:\/\/|\/$/g, '');
  const parts = text.slice(0, -MIN_URL_LAST_LINE_LENGTH).split(/(?=[/?&#])/);
  const head = parts.map((part) => html`<wbr />${part}`);
  const tail = text.slice(-MIN_URL_LAST_LINE_LENGTH);
  return html`<a href="${url}">${head}<span style="white-space: nowrap">${tail}</span></a>`;
}
