import type { City } from '@/lib/model/city';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { listIncludedSections } from '@/lib/model/sections';
import { listParties } from '@/lib/permit/parties';
import { computeTotals } from '@/lib/plan/layout';
import { describePermitRequirement } from '@/lib/rules/summary';
import { listAddressLines } from '@/lib/text/address';
import { formatLongDate } from '@/lib/text/dates';
import { formatCount, formatLength } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';

import { COVER_STYLE } from '../styles/coverStyle';
import { describeParcel, describeWork, type PacketContent } from './content';
import { renderLines, renderSmallPlan, renderUrl } from './fragments';
import type { ContentsEntry, PrintedPart } from './section';

/** `maxLength` is the number of characters that fit at the full `fontSize`. */
const TITLE_TEXT = { fontSize: 30, maxLength: 20 };
const FACT_TEXT = { fontSize: 12, maxLength: 52 };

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
    return html`<dt class="label">${label}</dt>
      <dd style="font-size: ${fontSize}pt">
        <b>${value}</b>
        <p class="small">${detail}</p>
      </dd>`;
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

function renderOffice(city: City | null): Html[] {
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
    city.permitNote ?? describePermitRequirement(city),
  ]);
}

function listItemsToBring(job: Job): string[] {
  const sectionIds = listIncludedSections(job);
  const items = [...(job.property.city?.submittals ?? [])];
  if (sectionIds.includes('permitForm')) items.push('Your signature on the permit form');
  if (sectionIds.includes('neighborLetter'))
    items.push('The signed neighbor letters, if the office asks for consent');
  return [...items, 'Any other form, fee or copy: call the office first'];
}

function renderCoverPage({ job, date }: PacketContent, contents: ContentsEntry[]): Html {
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
        <figure>${renderSmallPlan(getPlan(job), { width: 280, height: 280 })}</figure>
        <dl>${renderFacts(job)}</dl>
      </div>
      <div class="columns">
        ${renderContents(contents)}
        <div style="font-size: 9pt">
          <h2>Permit office</h2>
          ${renderOffice(job.property.city)}
        </div>
      </div>
      <h2>What to bring</h2>
      <ul class="cover-checklist small">
        ${listItemsToBring(job).map((item) => html`<li>${item}</li>`)}
      </ul>
      <div class="note">
        <p>
          <b>Call 811 before you dig.</b> It is free. Call a few working days ahead to have buried
          lines marked.
        </p>
        ${
          (job.property.isReplacement || job.property.isRemovingFence) &&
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

export function renderCover(content: PacketContent): PrintedPart[] {
  return [{ renderHtml: (contents) => renderCoverPage(content, contents) }];
}
