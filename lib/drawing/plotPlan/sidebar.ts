import { describeStyle } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import type { Lot } from '@/lib/model/site';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals, sumDisplayedLengths } from '@/lib/plan/layout';
import { listNewSegments, listNewStyles, listSegments } from '@/lib/plan/segments';
import { getSideName } from '@/lib/site/sideNames';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import { PRINT_COLORS } from '../printColors';
import type { Shape } from '../shapes';
import {
  getNearestBySide,
  type LineClearance,
  listFenceClearances,
  listHouseClearances,
} from './clearances';
import { describeHighestPoint, describeScheduledGate } from './fenceText';
import { type LegendEntry, SWATCH_WIDTH } from './legend';
import { SHEET, SIDEBAR_LEFT, TITLE_BLOCK_TOP } from './sheetLayout';
import { drawLines, drawText, LINE_SPACING, TEXT, type TextStyle, wrapStyledText } from './text';

type Row = { height: number; drawAt: (top: number) => Shape[] };

const PADDING = 9;
const LEFT = SIDEBAR_LEFT + PADDING;
const RIGHT = SHEET.width - PADDING;
const MIDDLE_COLUMN_RIGHT = LEFT + 78;
const BOTTOM = TITLE_BLOCK_TOP - PADDING;
const MAX_MAP_ERROR_FT = 3;
const ROW_HEIGHT = 12.5;
const LEGEND_TEXT = { ...TEXT.body, fontSize: 7.2 };

function createHeading(text: string): Row {
  return { height: 22, drawAt: (top) => [drawText(text, { x: LEFT, y: top + 19 }, TEXT.strong)] };
}

function createParagraph(text: string, style: TextStyle, x = LEFT): Row {
  const lines = wrapStyledText(text, RIGHT - x, style);
  return {
    height: lines.length * style.fontSize * LINE_SPACING + 3,
    drawAt: (top) => drawLines(lines, { x, y: top + 3 }, style),
  };
}

function createTableRow(
  [left, middle, right]: string[],
  leftStyle: TextStyle,
  style = leftStyle,
): Row {
  const numberStyle: TextStyle = { ...style, textAnchor: 'end' };
  const rulePaint = { stroke: PRINT_COLORS.rule, strokeWidth: 0.5 };
  return {
    height: ROW_HEIGHT,
    drawAt: (top) => [
      drawText(left, { x: LEFT, y: top + 9.2 }, leftStyle),
      drawText(middle, { x: MIDDLE_COLUMN_RIGHT, y: top + 9.2 }, numberStyle),
      drawText(right, { x: RIGHT, y: top + 9.2 }, numberStyle),
      { kind: 'path', d: `M${LEFT} ${top + ROW_HEIGHT}H${RIGHT}`, ...rulePaint },
    ],
  };
}

function listSegmentRows(plan: Plan): Row[] {
  return listNewStyles(plan).flatMap((style) => [
    createParagraph(describeStyle(style), TEXT.strong),
    ...listNewSegments(plan)
      .filter((segment) => segment.style === style)
      .flatMap((segment) => {
        const cells = [segment.label, formatLength(segment.lengthFt), formatFeet(segment.heightFt)];
        const row = createTableRow(cells, TEXT.strong, TEXT.body);
        const highestText = describeHighestPoint(segment);
        return highestText
          ? [row, createParagraph(`${segment.label} is ${highestText}`, TEXT.note)]
          : row;
      }),
  ]);
}

function listTotalRows(plan: Plan): Row[] {
  const hasGate = listGateSummaries(plan).some(({ segment }) => segment.isNew);
  const removedFt = sumDisplayedLengths(
    listSegments(plan).filter(({ constructionStatus }) => constructionStatus === 'to_remove'),
  );
  const totalText = `Total ${formatLength(computeTotals(plan).lengthFt)}`;
  return [
    createParagraph(hasGate ? `${totalText}, gates included` : totalText, TEXT.strong),
    ...(removedFt > 0
      ? [createParagraph(`To be removed: ${formatLength(removedFt)}`, TEXT.body)]
      : []),
  ];
}

function listScheduleRows(plan: Plan, isItemized: boolean): Row[] {
  if (!isItemized) {
    const countText = formatCount(computeTotals(plan).segmentCount, 'segment');
    const reference = `See the fence schedule page for the ${countText} and any gates.`;
    return [...listTotalRows(plan), createParagraph(reference, TEXT.body)];
  }
  const gateRows = listGateSummaries(plan).map((summary) =>
    createParagraph(describeScheduledGate(plan, summary), TEXT.body),
  );
  return [
    createTableRow(['', 'LENGTH', 'HEIGHT'], TEXT.note),
    ...listSegmentRows(plan),
    ...listTotalRows(plan),
    ...(gateRows.length > 0 ? [createHeading('GATES'), ...gateRows] : []),
  ];
}

function formatClearance(lineClearance: LineClearance | undefined): string {
  if (!lineClearance) return '';
  const [{ distanceFt }] = lineClearance.clearances;
  return `${formatLength(Math.abs(distanceFt))}${distanceFt < 0 ? ' over' : ''}`;
}

/** A house that a county map puts just over its line more likely stands at it. */
function formatHouseClearance(lot: Lot, lineClearance: LineClearance | undefined): string {
  const distanceFt = lineClearance?.clearances[0].distanceFt ?? Infinity;
  const isAtLine = lot.source === 'county' && distanceFt <= 0 && distanceFt >= -MAX_MAP_ERROR_FT;
  return isAtLine ? 'at line' : formatClearance(lineClearance);
}

function listDistanceRows(plan: Plan): Row[] {
  const { site } = plan;
  const { lot } = site;
  if (!lot) return [];
  const houseBySide = getNearestBySide(lot, listHouseClearances(site));
  const rows = [...getNearestBySide(lot, listFenceClearances(plan))].map(([side, fence]) =>
    createTableRow(
      [
        getSideName(lot, side),
        formatClearance(fence),
        formatHouseClearance(lot, houseBySide.get(side)),
      ],
      TEXT.body,
    ),
  );
  return [
    createHeading('DISTANCE TO LOT LINES'),
    createTableRow(['', 'FENCE', houseBySide.size > 0 ? 'HOUSE' : ''], TEXT.note),
    ...rows,
  ];
}

function listOmissionRows(omissions: string[], isItemized: boolean): Row[] {
  if (omissions.length === 0) return [];
  const texts = isItemized ? omissions : ['See the fence schedule page.'];
  return [
    createHeading('NO ROOM TO LABEL'),
    ...texts.map((text) => createParagraph(text, LEGEND_TEXT)),
  ];
}

function listLegendRows(entries: LegendEntry[]): Row[] {
  const rows = entries.map(({ name, drawSwatch }): Row => {
    const { height, drawAt } = createParagraph(name, LEGEND_TEXT, LEFT + SWATCH_WIDTH + 6);
    return { height, drawAt: (top) => [...drawSwatch({ x: LEFT, y: top + 7.6 }), ...drawAt(top)] };
  });
  return [createHeading('LEGEND'), ...rows];
}

function getTotalHeight(rows: Row[]): number {
  return sumNumbers(rows.map(({ height }) => height));
}

function drawRows(rows: Row[], top: number): Shape[] {
  return rows.flatMap((row, index) => row.drawAt(top + getTotalHeight(rows.slice(0, index))));
}

type SidebarOptions = { legendEntries: LegendEntry[]; omissions: string[]; notes: string[] };

/** `isItemized` is false when the schedule's rows do not fit, and so need a page of their own. */
export function drawSidebar(
  plan: Plan,
  { legendEntries, omissions, notes }: SidebarOptions,
): { shapes: Shape[]; isItemized: boolean } {
  const listRows = (isItemized: boolean): Row[] => [
    createHeading('FENCE SCHEDULE'),
    ...listScheduleRows(plan, isItemized),
    ...listDistanceRows(plan),
    ...listOmissionRows(omissions, isItemized),
    ...listLegendRows(legendEntries),
  ];
  const noteRows = notes.map((note) => createParagraph(note, TEXT.note));
  const notesTop = BOTTOM - getTotalHeight(noteRows);
  const itemizedRows = listRows(true);
  const isItemized = getTotalHeight(itemizedRows) + PADDING <= notesTop;
  return {
    shapes: [
      ...drawRows(isItemized ? itemizedRows : listRows(false), 0),
      ...drawRows(noteRows, notesTop),
    ],
    isItemized,
  };
}
