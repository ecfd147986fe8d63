import { drawYardView, getDirectionIndexFrom } from '@/lib/drawing/yardView';
import { getYardViewCaption } from '@/lib/drawing/yardView/description';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getPlan, type Job } from '@/lib/model/job';
import { getApplicant, getOwner } from '@/lib/permit/contacts';
import { describeLotSource } from '@/lib/site/lotSource';
import { formatLongDate } from '@/lib/text/dates';
import { html, type Html } from '@/lib/text/html';

import { listFenceFacts } from '../letter/fenceFacts';
import { drawLetterPlan } from '../letter/letterPlan';
import { getLetterMessage } from '../letter/message';
import { listLetterCopies, type Recipient } from '../letter/recipients';
import { LETTER_STYLE } from '../styles/letterStyle';
import { renderPage } from '../styles/page';
import { renderSvg } from '../svg';
import { getSubtitle } from './content';
import { renderLines } from './fragments';
import type { SectionContext } from './section';

const FIGURE_SIZE = { width: 270, height: 200 };

function renderBlank(label: string, value = ''): Html {
  return html`<div>
    <p class="letter-blank">${value}</p>
    <p class="label">${label}</p>
  </div>`;
}

function renderYardView(job: Job, lot: Recipient['lot']): Html {
  const sharedPoints = lot?.sharedEdges.flatMap(({ start, end }) => [start, end]) ?? [];
  const directionIndex =
    sharedPoints.length > 0
      ? getDirectionIndexFrom(job, getBoundsCenter(getBounds(sharedPoints)))
      : undefined;
  // An underline covers a whole segment, which would overstate a neighbor's share of one.
  const stretches = lot?.stretches.filter(({ segment }) => segment.isNew) ?? [];
  const isWhole = stretches.every(({ segment, lengthFt }) => segment.lengthFt - lengthFt < 1);
  const highlightedSegmentIds = isWhole ? stretches.map(({ segment }) => segment.id) : [];
  const caption = directionIndex === undefined ? 'The finished fence.' : 'Seen from your side.';
  return html`<figure>
    ${renderSvg(drawYardView(job, { ...FIGURE_SIZE, scheme: 'print', directionIndex, highlightedSegmentIds }))}
    <figcaption>${caption} ${getYardViewCaption(getPlan(job))}</figcaption>
  </figure>`;
}

function renderPlan(job: Job, lot: Recipient['lot']): Html {
  const plan = getPlan(job);
  const captions = [
    lot?.stretches.some(({ segment }) => segment.isNew) && 'Heavy line: along your lot.',
    plan.site.lot && `Lot lines: ${describeLotSource(plan.site.lot)}.`,
  ];
  return html`<figure>
    ${renderSvg(drawLetterPlan(plan, lot, FIGURE_SIZE))}
    <figcaption>${captions.filter(Boolean).join(' ') || 'The planned fence.'}</figcaption>
  </figure>`;
}

function renderFacts(job: Job, { lot }: Recipient): Html[] {
  return listFenceFacts(job, lot).map(
    ({ label, lines }, index) =>
      html`<dt class="label">${label}</dt>
        <dd style="font-weight: ${index === 0 ? 700 : 400}">${renderLines(lines)}</dd>`,
  );
}

function renderConsent(job: Job, { name, address }: Recipient): Html {
  const location = job.property.addressText && ` at ${job.property.addressText}`;
  return html`<div class="letter-consent">
    <div>
      <h2>Neighbor’s consent</h2>
      <p class="small">
        I have seen the plan for the fence${location}, and I consent to it as described here.
        Signing does not move a lot line or commit me to any cost.
      </p>
    </div>
    ${renderBlank('Neighbor’s name', name)} ${renderBlank('Neighbor’s address', address)}
    <div class="columns">
      <div style="flex: 2">${renderBlank('Signature')}</div>
      ${renderBlank('Date')}
    </div>
  </div>`;
}

/** A neighbor knows the owner and not the contractor, so a contractor signs for the owner. */
function renderSender(job: Job): Html | Html[] {
  const { name, phone, email } = getApplicant(job);
  if (name + phone + email === '')
    return html`<div style="width: 50%">${renderBlank('Name and phone')}</div>`;
  const ownerName = job.people.applicantRole === 'contractor' ? getOwner(job).name : '';
  return renderLines([
    [name, ownerName && `contractor for ${ownerName}`].filter(Boolean).join(', '),
    [phone, email].filter(Boolean).join(' · '),
  ]);
}

function renderLetter(job: Job, date: Date, recipient: Recipient): Html {
  const { name, address } = recipient;
  const body = html`${LETTER_STYLE}
    <div class="letter">
      <div class="columns">
        <div>${renderLines([name || (address && 'Owner or resident'), address])}</div>
        <p style="flex: none">${formatLongDate(date)}</p>
      </div>
      <div>Dear ${name || 'neighbor'},</div>
      <div><span class="verbatim">${getLetterMessage(job).trim()}</span></div>
      <div class="unbroken">
        <p style="margin-bottom: 16pt">Thank you,</p>
        ${renderSender(job)}
      </div>
    </div>
    <div class="letter-reply">
      <div class="letter-row">
        ${renderYardView(job, recipient.lot)} ${renderPlan(job, recipient.lot)}
      </div>
      <div class="letter-row">
        <dl>${renderFacts(job, recipient)}</dl>
        ${renderConsent(job, recipient)}
      </div>
    </div>`;
  return renderPage({ title: 'Neighbor letter', subtitle: getSubtitle(job), body });
}

export function renderNeighborLetters({ job, date, request }: SectionContext): Html[] {
  return listLetterCopies(job)
    .filter(({ id }) => !request.recipientId || id === request.recipientId)
    .map((recipient) => renderLetter(job, date, recipient));
}
