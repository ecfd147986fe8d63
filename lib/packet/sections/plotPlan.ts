import { drawPlotPlan } from '@/lib/drawing/plotPlan/drawPlotPlan';
import type { TitleBlock } from '@/lib/drawing/plotPlan/titleBlock';
import { projectToPlane } from '@/lib/geometry/projection';
import { getPlan, type Job } from '@/lib/model/job';
import { getOwner } from '@/lib/permit/contacts';
import { listParties } from '@/lib/permit/parties';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';
import { formatLongDate } from '@/lib/text/dates';
import { html, type Html } from '@/lib/text/html';

import { renderSvg } from '../svg';
import { describeParcel, describeWork, getSubtitle, type PacketContent } from './content';
import { renderFenceSchedule } from './fenceSchedule';

function describeLotSource(job: Job): string {
  const { site } = getPlan(job);
  const { parcel } = job.property;
  if (!site.lot)
    return 'No lot lines are shown. The fence is drawn from the applicant’s measurements.';
  const source =
    site.lot.source === 'county' && parcel
      ? [`${parcel.sourceOfficeName} parcel map`, parcel.credit].filter(Boolean).join('. ')
      : 'entered by the applicant';
  return `Lot lines: ${source.replace(/\.$/, '')}. They may be several feet off. Streets are not to scale.`;
}

function listNotes(job: Job): string[] {
  const { parcel } = job.property;
  const sources = job.property.site.structures.map((structure) => structure.source);
  const notes = [describeLotSource(job)];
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
    .map(({ role, contact }) => ({ label: role, value: contact.name }));
  return {
    address: getSubtitle(job),
    parcelText: describeParcel(job),
    fields: [
      { label: 'Owner', value: getOwner(job).name },
      ...otherFields.slice(-1),
      { label: 'Work', value: describeWork(job) },
    ],
    dateText: formatLongDate(date),
  };
}

function drawJobPlotPlan(job: Job, date: Date): ReturnType<typeof drawPlotPlan> {
  const plan = getPlan(job);
  const { origin } = job.property;
  return drawPlotPlan({
    plan,
    north: origin && projectToPlane(origin, [origin.lat + 1, origin.lon]),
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
