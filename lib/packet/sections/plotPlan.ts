import { drawPlotPlan } from '@/lib/drawing/plotPlan/drawPlotPlan';
import type { TitleBlock } from '@/lib/drawing/plotPlan/titleBlock';
import { getPlan, type Job } from '@/lib/model/job';
import type { Property } from '@/lib/model/property';
import { getOwner, listParties } from '@/lib/permit/contacts';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';
import { describeLotSource, getNorthDirection } from '@/lib/site/lotSource';
import { formatLongDate } from '@/lib/text/dates';
import { html, type Html } from '@/lib/text/html';

import { renderSvg } from '../svg';
import { describeParcel, describeWork, getSubtitle, type PacketContent } from './content';
import { renderFenceSchedule } from './fenceSchedule';

/** The office and its credit line, or the credit line alone when it names the office. */
function describeParcelSource({
  sourceOfficeName,
  credit,
}: NonNullable<Property['parcel']>): string {
  if (sourceOfficeName && credit?.includes(sourceOfficeName)) return credit;
  return [sourceOfficeName, credit].filter(Boolean).join('. ');
}

function describeLotLines({ property: { site, parcel } }: Job): string {
  const { lot } = site;
  if (!lot) return 'No lot lines are shown. The fence is drawn from the applicant’s measurements.';
  const isCountyOutline = lot.source === 'county' && parcel !== null;
  const credit = isCountyOutline && describeParcelSource(parcel);
  return [
    `Lot lines: ${describeLotSource(lot)}${credit ? ` (${credit.replace(/\.$/, '')})` : ''}.`,
    isCountyOutline && 'They may be several feet off.',
    'Streets are not to scale.',
  ]
    .filter(Boolean)
    .join(' ');
}

function listNotes(job: Job): string[] {
  const { parcel } = job.property;
  const sources = job.property.site.structures.map((structure) => structure.source);
  const notes = [describeLotLines(job)];
  const hasRecordedBuilding = parcel !== null && sources.includes('recorded');
  if (hasRecordedBuilding) notes.push(`Buildings: ${parcel.buildingCredit ?? 'public map data.'}`);
  if (sources.includes('user')) {
    notes.push(
      `${hasRecordedBuilding ? 'Some structures' : 'Structures'} are drawn by the applicant.`,
    );
  }
  return notes;
}

function getTitleBlock(job: Job, date: Date): TitleBlock {
  const otherFields = listParties(job)
    .filter(({ role }) => role !== 'Owner')
    .map(({ role, contact }) => ({
      label: role === 'Tenant' ? 'Applicant (tenant)' : role,
      value: contact.name,
    }));
  return {
    address: getSubtitle(job),
    parcelText: describeParcel(job),
    fields: [{ label: 'Owner', value: getOwner(job).name }, ...otherFields],
    workText: describeWork(job),
    dateText: formatLongDate(date),
  };
}

function drawJobPlotPlan(job: Job, date: Date): ReturnType<typeof drawPlotPlan> {
  const plan = getPlan(job);
  return drawPlotPlan({
    plan,
    north: getNorthDirection(job.property),
    sightTriangles: computeSightTriangles(job),
    titleBlock: getTitleBlock(job, date),
    notes: listNotes(job),
  });
}

/** Each sheet fills the width between the margins, which keeps its scale true in any web view. */
export function renderPlotPlan({ job, date }: PacketContent): Html[] {
  const { sheets, needsSchedulePage, omissions } = drawJobPlotPlan(job, date);
  const pages = sheets.map((sheet) => html`<section class="page">${renderSvg(sheet)}</section>`);
  return needsSchedulePage ? [...pages, ...renderFenceSchedule(job, omissions)] : pages;
}
