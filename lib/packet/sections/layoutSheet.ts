import { drawLayoutPlan } from '@/lib/drawing/layoutPlan';
import { describeOmittedGates } from '@/lib/materials/listText';
import { calculateBagsPerPost, getPostSpecification } from '@/lib/materials/posts';
import {
  type CornerLayout,
  type FenceCorner,
  layOutCorners,
  type Measurement,
} from '@/lib/materials/siteLayout/corners';
import {
  type GateMark,
  listSideLayouts,
  type PostMark,
  type SideLayout,
} from '@/lib/materials/siteLayout/postMarks';
import { isStepped } from '@/lib/materials/slope';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { describeStyle } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import type { Site } from '@/lib/model/site';
import { describeLotSource } from '@/lib/site/lotSource';
import { formatFeet, formatList, formatNumber } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';
import { formatInches, formatTapeLength } from '@/lib/text/sizes';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import { renderPage } from '../styles/page';
import { renderSvg } from '../svg';
import { getSubtitle, type PacketContent } from './content';

const DRAWING_SIZE = { width: 540, height: 340 };
/** A corner is measured from outlines that are no finer than this. */
const CORNER_STEP_IN = 1;
/** A smaller shortfall rounds to nothing on the tape. */
const MIN_SHORTFALL_FT = 0.02;

const STYLE = html`<style>
  .layout-warning {
    display: flex;
    gap: 12pt;
    align-items: center;
    padding: 7pt 10pt;
    border: 1.5pt solid var(--ink);
  }
  .layout-warning b {
    flex: none;
    font-size: 13pt;
  }
  .layout-plan {
    margin-top: 10pt;
    border: 0.5pt solid var(--rule);
  }
  .layout-row {
    padding: 3pt 0;
  }
  .layout-row > .layout-narrow {
    flex: 0 0 42pt;
  }
  .layout-side {
    padding: 9pt 0;
    border-bottom: 0.5pt solid var(--rule);
  }
  .layout-side h2 {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
    margin: 0 0 4pt;
  }
  .layout-side h2 span {
    font-size: 9.5pt;
    font-weight: 400;
  }
  .layout-mark {
    display: inline-block;
    width: 11.5%;
    margin: 0 1% 4pt 0;
    padding: 3pt 0;
    border: 0.75pt solid var(--rule);
    border-radius: 3pt;
    text-align: center;
    vertical-align: top;
    white-space: nowrap;
  }
  .layout-mark b {
    display: block;
    font-size: 10pt;
  }
  .layout-mark .label {
    display: block;
  }
  .layout-corner,
  .layout-junction {
    border-color: var(--ink);
    background: var(--tint);
  }
  .layout-gate {
    padding: 2.25pt 0;
    border: 1.5pt solid var(--fence);
  }
</style>`;

function renderMeasurement(measurement: Measurement | undefined, suffix = ''): Html {
  if (!measurement) return html`<p></p>`;
  const { name, distanceFt } = measurement;
  return html`<p><b>${formatTapeLength(distanceFt, CORNER_STEP_IN)}</b> from ${name}${suffix}</p>`;
}

function renderPointMeasurements([first, second]: Measurement[], emptyText: string): Html[] {
  if (!first) return [html`<p>${emptyText}</p>`, html`<p></p>`];
  const isAtPoint = first.distanceFt * 12 < CORNER_STEP_IN / 2;
  return [
    isAtPoint ? html`<p><b>At ${first.name}</b></p>` : renderMeasurement(first),
    renderMeasurement(second),
  ];
}

function renderCorners({ lot }: Site, { corners, houseCorners }: CornerLayout): Html {
  const hasHouse = houseCorners.length > 0;
  const hasPoints = hasHouse || !lot;
  const renderRow = ({ number, fromPoints, fromLotLines, isOutsideLot }: FenceCorner): Html =>
    html`<div class="row layout-row">
      <b class="layout-narrow">${number}</b>
      ${hasPoints && renderPointMeasurements(fromPoints, lot || hasHouse ? '' : 'Wherever you choose')}
      ${lot && [renderMeasurement(fromLotLines[0], isOutsideLot ? ', outside the lot' : ''), renderMeasurement(fromLotLines[1])]}
    </div>`;
  const offsetText = lot?.source === 'county' ? ' They may be several feet off.' : '';
  return html`<h2>Corners</h2>
    <div class="row layout-row label">
      <p class="layout-narrow">Corner</p>
      ${hasPoints && html`<p>${hasHouse ? 'From corners of the house' : 'From earlier corners'}</p>`}
      ${lot && html`<p>From the lot lines</p>`}
    </div>
    ${corners.map(renderRow)}
    <p class="small muted" style="margin-top: 4pt">
      ${hasPoints && 'Stake each corner where its two tapes meet.'}
      ${lot && `Lot lines: ${describeLotSource(lot)}.${offsetText} Find the survey pins before you dig.`}
    </p>`;
}

function renderHoles(job: Job): Html {
  const { styles, settings } = calculateTakeoff(job);
  const rows = styles.flatMap(({ style, model }) => {
    const holes = model.postSets.map((set) => {
      const post = getPostSpecification(set, settings);
      const bagsText = formatNumber(calculateBagsPerPost(post, settings), 1);
      return {
        ...set,
        sizeText: `${formatInches(post.holeDiameterIn)} wide, ${formatInches(post.depthIn)} deep`,
        fillText: post.hasFooting ? `${bagsText} bags of ${settings.bagSizeLb} lb` : 'Tamped earth',
      };
    });
    const groups = groupValues(holes, ({ sizeText, fillText }) => sizeText + fillText);
    return groups.map((group) => {
      const rolesText = formatList([...new Set(group.map(({ role }) => role))]);
      return html`<div class="row layout-row">
        <b class="layout-narrow">${formatNumber(sumNumbers(group.map(({ count }) => count)), 0)}</b>
        <p style="flex: 1.8">
          ${describeStyle(style)}${groups.length > 1 && `: ${rolesText} posts`}
        </p>
        <b>${group[0].sizeText}</b>
        <p>${group[0].fillText}</p>
      </div>`;
    });
  });
  return html`<div class="unbroken">
    <h2 style="margin-top: 0">Holes</h2>
    <div class="row layout-row label">
      <p class="layout-narrow">Posts</p>
      <p style="flex: 1.8">Fence</p>
      <p>Size</p>
      <p>Fill for each</p>
    </div>
    ${rows}
  </div>`;
}

function describeInterval({ startFt, endFt }: { startFt: number; endFt: number }): string {
  return `${formatTapeLength(startFt)} and ${formatTapeLength(endFt)}`;
}

function renderGate(mark: GateMark): Html {
  const { gate, label, swingText, startFt, endFt, shortfallFt } = mark;
  const hingeFt = gate.hingeEdge === 'start' ? startFt : endFt;
  const hingeText = gate.kind === 'double' ? 'Double' : `Hinges at ${formatTapeLength(hingeFt)}`;
  return html`<p>
    <b>Gate ${label}: ${formatTapeLength(gate.widthFt)} clear</b> between the posts at
    ${describeInterval(mark)}. ${hingeText}, ${swingText}.
    ${shortfallFt > MIN_SHORTFALL_FT && html`<b>Set these posts ${formatTapeLength(shortfallFt)} farther apart to fit it.</b>`}
  </p>`;
}

function renderSide(side: SideLayout, { getCornerNumber }: CornerLayout): Html {
  const { segment, lengthFt, posts, gates, cutPanels, isAlongGround } = side;
  const [startNumber, endNumber] = [segment.start, segment.end].map(getCornerNumber);
  const describePost = ({ role, distanceFt }: PostMark): string => {
    if (role === 'corner') return `Corner ${distanceFt === 0 ? startNumber : endNumber}`;
    return { line: 'Post', gate: 'Gate post', junction: 'Junction' }[role];
  };
  const details = [
    segment.isNew &&
      `${formatFeet(segment.heightFt)} ${describeStyle(segment.style).toLowerCase()}`,
    isAlongGround && 'tape along the ground',
    isStepped(segment) && 'stepped, tape held level',
  ].filter(Boolean);
  return html`<div class="layout-side unbroken">
    <h2>
      ${segment.isNew ? `Side ${segment.label}` : 'Existing fence'}: corner ${startNumber} to
      ${endNumber}, ${formatTapeLength(lengthFt)}
      <span class="muted">${details.join(', ')}</span>
    </h2>
    <div>
      ${posts.map((post) => html`<span class="layout-mark layout-${post.role}"><b>${formatTapeLength(post.distanceFt)}</b><span class="label">${describePost(post)}</span></span>`)}
    </div>
    ${gates.map(renderGate)}
    ${cutPanels.map(
      (panel) =>
        html`<p>
          <b>Cut panel: ${formatTapeLength(panel.endFt - panel.startFt)} on center,</b> between the
          posts at ${describeInterval(panel)}.
        </p>`,
    )}
  </div>`;
}

export function renderLayoutSheet({ job }: PacketContent): Html[] {
  const plan = getPlan(job);
  const sides = listSideLayouts(job);
  const cornerLayout = layOutCorners(
    plan.site,
    sides.map(({ segment }) => segment),
  );
  const omittedGatesText = describeOmittedGates(plan);
  const subtitle = getSubtitle(job);
  const overview = html`${STYLE}
    <div class="layout-warning">
      <b>Call 811 before you dig</b>
      <p>
        Call a few working days ahead, and wait until buried lines are marked. Mark private lines,
        such as sprinklers, yourself.
      </p>
    </div>
    <div class="layout-plan">
      ${renderSvg(drawLayoutPlan(plan, sides, cornerLayout, DRAWING_SIZE))}
    </div>
    ${renderCorners(plan.site, cornerLayout)}`;
  const postList = html`${renderHoles(job)}
    <h2>Posts</h2>
    <p>
      Hook the tape at a side’s first corner. Each distance is to the center of a post.
      ${omittedGatesText && html`<b>${omittedGatesText}: check the plan.</b>`}
    </p>
    ${sides.map((side) => renderSide(side, cornerLayout))}`;
  return [
    renderPage({ title: 'Layout sheet', subtitle, body: overview }),
    renderPage({ title: 'Holes and posts', subtitle, body: postList }),
  ];
}
