import { getPlan, type Job } from '@/lib/model/job';
import { getApplicant, getOwner } from '@/lib/permit/contacts';
import { describeFence } from '@/lib/plan/fenceSummary';
import { formatLongDate } from '@/lib/text/dates';
import { html, type Html } from '@/lib/text/html';

import { getLetterText } from '../letter/letterText';
import { listLetterCopies, type Recipient } from '../letter/recipients';
import { renderPage } from '../styles/page';
import { getSubtitle } from './content';
import { renderLines, renderSmallPlan } from './fragments';
import type { SectionContext } from './section';

const PLAN_SIZE = { width: 200, height: 216 };

const STYLE = html`<style>
  .letter {
    font-size: 10.5pt;
    line-height: 1.45;
  }
  .letter > div {
    margin-bottom: 12pt;
  }
  .letter-reply {
    display: flex;
    border: 1pt solid var(--ink);
    break-inside: avoid;
  }
  .letter-reply figure {
    flex: none;
    width: 40%;
    padding: 8pt;
    border-right: 0.5pt solid var(--ink);
    text-align: center;
  }
  .letter-consent {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: space-between;
    padding: 12pt 14pt;
  }
  .letter-consent h2 {
    margin-top: 0;
  }
  .letter-blank {
    display: flex;
    align-items: flex-end;
    min-height: 26pt;
    margin-bottom: 2pt;
    border-bottom: 0.5pt solid var(--ink);
  }
</style>`;

function renderBlank(label: string, value = ''): Html {
  return html`<div>
    <p class="letter-blank">${value}</p>
    <p class="label">${label}</p>
  </div>`;
}

function renderReply(job: Job, { name, address, segments }: Recipient): Html {
  const highlightedSegmentIds = segments.length > 0 ? segments.map(({ id }) => id) : undefined;
  const caption = highlightedSegmentIds
    ? 'The heavy line is the fence along your lot.'
    : 'The planned fence.';
  const location = job.property.addressText && ` at ${job.property.addressText}`;
  return html`<div class="letter-reply">
    <figure>
      ${renderSmallPlan(getPlan(job), { ...PLAN_SIZE, highlightedSegmentIds })}
      <figcaption class="small muted">${caption}</figcaption>
    </figure>
    <div class="letter-consent">
      <div>
        <h2>Neighbor’s consent</h2>
        <p>
          I have seen the plan for the ${describeFence(getPlan(job))} fence${location}, and I
          consent to it as shown. Signing does not move a lot line or commit me to any cost.
        </p>
      </div>
      ${renderBlank('Neighbor’s name', name)} ${renderBlank('Neighbor’s address', address)}
      <div class="columns">
        <div style="flex: 2">${renderBlank('Signature')}</div>
        ${renderBlank('Date')}
      </div>
    </div>
  </div>`;
}

/** A neighbor knows the owner and not the contractor, so a contractor signs for the owner. */
function renderSender(job: Job): Html[] {
  const { name, phone, email } = getApplicant(job);
  const ownerName = job.people.applicantRole === 'contractor' ? getOwner(job).name : '';
  return renderLines([
    name,
    ownerName && `Contractor for ${ownerName}`,
    [phone, email].filter(Boolean).join(' · '),
  ]);
}

export function renderNeighborLetters({ job, date, request }: SectionContext): Html[] {
  const { recipientId } = request;
  const copies = listLetterCopies(job).filter(({ id }) => !recipientId || id === recipientId);
  return copies.map((recipient) => {
    const body = html`${STYLE}
      <div class="letter">
        <div class="columns">
          <div>
            ${renderLines([recipient.name || (recipient.address && 'Owner or resident'), recipient.address])}
          </div>
          <p style="flex: none">${formatLongDate(date)}</p>
        </div>
        <div>Dear ${recipient.name || 'neighbor'},</div>
        <div><span class="verbatim">${getLetterText(job).trim()}</span></div>
        <div class="unbroken">
          <p style="margin-bottom: 20pt">Thank you,</p>
          ${renderSender(job)}
        </div>
      </div>
      ${renderReply(job, recipient)}`;
    return renderPage({ title: 'Neighbor letter', subtitle: getSubtitle(job), body });
  });
}
