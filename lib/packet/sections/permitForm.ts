import { html, type Html } from '../html';
import { renderApplicationPage } from '../permit/applicationPage';
import type { PacketContent } from './content';

export function renderPermitForm({ job }: PacketContent): Html {
  return html`<section class="page">${renderApplicationPage(job)}</section>`;
}
