import { renderApplicationPage } from '@/lib/permit/applicationPage';
import { html, type Html } from '@/lib/text/html';

import type { PacketContent } from './content';

export function renderPermitForm({ job }: PacketContent): Html {
  return html`<section class="page">${renderApplicationPage(job)}</section>`;
}
