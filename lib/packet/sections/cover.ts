import { listOldFenceStatuses } from '@/lib/drawing/plotPlan/fenceText';
import { drawYardView } from '@/lib/drawing/yardView';
import { getYardViewCaption } from '@/lib/drawing/yardView/description';
import { listSignatureTasks } from '@/lib/formFill/formChecklist';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { listParties } from '@/lib/permit/contacts';
import { computeTotals } from '@/lib/plan/layout';
import { describePermitRequirement } from '@/lib/rules/summary';
import { listAddressLines } from '@/lib/text/address';
import { formatLongDate } from '@/lib/text/dates';
import { formatCount, formatLength } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';

import { listChecklistItems } from '../checklist';
import { isConsentFiled } from '../letter/recipients';
import { COVER_STYLE } from '../styles/coverStyle';
import { listSubmittals } from '../submittals';
import { renderSvg } from '../svg';
import { describeParcel, describeWork } from './content';
import { renderLines, renderUrl } from './fragments';
import type { ContentsEntry, PrintedPart, SectionContext } from './section';

/** `maxLength` is the number of characters that fit at the full `fontSize`. */
const TITLE_TEXT = { fontSize: 30, maxLength: 20 };
const YARD_VIEW_SIZE = { width: 540, height: 260 };
const MAX_OPEN_ITEM_COUNT = 8;
const FACT_TEXT = { fontSize: 11, maxLength: 70 };

/** Shrinks long text so that its area stays constant and the rest of the page keeps its room. */
function fitFontSize(text: string, { fontSize, maxLength }: typeof TITLE_TEXT): number {
  return fontSize * Math.min(1, Math.sqrt(maxLength / text.length));
}

function renderFacts(job: Job): Html[] {
  const { lengthFt, segmentCount, gateCount } = computeTotals(getPlan(job));
  const gatesText = gateCount === 0 ? 'no gates' : formatCount(gateCount, 'gate');
  const facts = [
    ['Work', describeWork(job)],
    [
      'Total length',
      formatLength(lengthFt),
      `${formatCount(segmentCount, 'segment')}, ${gatesText}`,
    ],
    ...listParties(job).map(({ role, contact }) => [role, contact.name, contact.phone]),
  ];
  return facts.map(([label, value, detail]) => {
    const fontSize = fitFontSize(value, FACT_TEXT);
    return html`<div>
      <dt class="label">${label}</dt>
      <dd style="font-size: ${fontSize}pt">
        <b>${value}</b>
        <p class="small">${detail}</p>
      </dd>
    </div>`;
  });
}

function renderContents(contents: ContentsEntry[]): Html {
  const entries = contents.map(
    ({ title, pageNumber }) =>
      html`<p class="cover-entry">${title} <span class="cover-leader"></span>${pageNumber}</p>`,
  );
  return html`<div>
    <h2>Contents</h2>
    ${entries.length > 1 ? entries.slice(1) : 'This page only'}
  </div>`;
}

function renderOffice(job: Job): Html[] {
  const { city } = job.property;
  if (!city)
    return renderLines([
      'Ask your city or county whether you need a permit, and what its fence rules are. They were not checked for this plan.',
    ]);
  const { name, address, phone, url } = city.permitOffice;
  return renderLines([
    html`<b>${city.name}, ${city.state}</b>${name && ` · ${name}`}`,
    address,
    phone,
    url && html`<span class="small muted">${renderUrl(url)}</span>`,
    describePermitRequirement(job),
  ]);
}

/** What is still open in the app, then what only the applicant can do. */
function listTasks({ job, files, prices }: SectionContext): string[] {
  const messages = listChecklistItems(job, files, prices).map(({ message }) => message);
  const hiddenCount = messages.length - MAX_OPEN_ITEM_COUNT;
  const submittals = job.property.city ? listSubmittals(job.property.city) : [];
  const isListed = (text: string): boolean => messages.some((message) => message.endsWith(text));
  return [
    ...messages.slice(0, MAX_OPEN_ITEM_COUNT),
    ...submittals.filter(({ text }) => !isListed(text)).map(({ text }) => `Bring: ${text}`),
    ...listSignatureTasks(job),
    ...(isConsentFiled(job) ? ['Get the neighbor letters signed'] : []),
    'Ask the office about any other form, fee or copy',
    ...(hiddenCount > 0 ? [`${formatCount(hiddenCount, 'more item')} on the Packet screen`] : []),
  ];
}

/** The drawing's own backdrop fills whatever part of the figure the drawing does not. */
function renderYardView(job: Job): Html {
  const drawing = drawYardView(job, { ...YARD_VIEW_SIZE, scheme: 'print' });
  return html`<figure style="background: ${drawing.shapes[0].fill}">
    ${renderSvg(drawing)}
    <figcaption>${getYardViewCaption(getPlan(job))}</figcaption>
  </figure>`;
}

function renderCoverPage(context: SectionContext, contents: ContentsEntry[]): Html {
  const { job, date } = context;
  const isRemovingFence =
    job.property.isReplacement ||
    job.property.isRemovingFence ||
    listOldFenceStatuses(getPlan(job)).includes('to_remove');
  const title = getJobTitle(job);
  const fontSize = fitFontSize(title, TITLE_TEXT);
  const addressText = listAddressLines(job.property.addressText)
    .filter((part, index) => index > 0 || part !== title)
    .join(', ');
  return html`<section class="page cover">
    ${COVER_STYLE}
    <div class="cover-content">
      <p class="cover-kicker"><b>FENCE PERMIT PACKET</b><span>${formatLongDate(date)}</span></p>
      <h1 style="font-size: ${fontSize}pt">${title}</h1>
      <p class="muted" style="margin-top: 4pt; font-size: 11pt">
        ${[addressText, describeParcel(job)].filter(Boolean).join(' · ')}
      </p>
      <div class="cover-summary">
        ${renderYardView(job)}
        <dl>${renderFacts(job)}</dl>
      </div>
      <div class="columns">
        ${renderContents(contents)}
        <div style="font-size: 9pt">
          <h2>Permit office</h2>
          ${renderOffice(job)}
        </div>
      </div>
      <h2>Before you file</h2>
      <ul class="cover-checklist small">
        ${listTasks(context).map((item) => html`<li>${item}</li>`)}
      </ul>
      <div class="note">
        <p>
          <b>Call 811 before you dig.</b> It is free. Call a few working days ahead to have buried
          lines marked.
        </p>
        ${
          isRemovingFence &&
          html`<p>
            <b>Ask the city before you remove the old fence.</b> Its place or height may not be
            allowed for a new one.
          </p>`
        }
      </div>
      <p class="small muted" style="margin-top: 8pt">
        Prepared by the applicant with Cornerpost, which is independent and represents no city,
        county or state.
      </p>
    </div>
  </section>`;
}

export function renderCover(context: SectionContext): PrintedPart[] {
  return [{ renderHtml: (contents) => renderCoverPage(context, contents) }];
}
