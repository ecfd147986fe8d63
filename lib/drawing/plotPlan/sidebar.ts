import type { CanvasPoint } from '@/lib/geometry/point';
import { getMaterial } from '@/lib/model/catalog';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import { type GateSummary, listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals } from '@/lib/plan/layout';
import { listNewSegments } from '@/lib/plan/segments';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import { PRINT_COLORS } from '../printColors';
import type { Shape } from '../shapes';
import { listSideDistances } from './clearances';
import { listLegendEntries, SWATCH_WIDTH } from './legend';
import { CELL_PADDING, SHEET, SIDEBAR_LEFT, TITLE_BLOCK_TOP } from './sheetLayout';
import { drawNorthArrow } from './symbols';
import { drawLines, drawText, LINE_SPACING, TEXT, type TextStyle, wrapStyledText } from './text';

type Row = { height: number; drawAt: (top: number) => Shape[] };

const LEFT = SIDEBAR_LEFT + CELL_PADDING;
const RIGHT = SHEET.width - CELL_PADDING;
const LENGTH_COLUMN_RIGHT = LEFT + 76;
const BOTTOM = TITLE_BLOCK_TOP - CELL_PADDING;

/** "4 ft single, swings in". */
export function describeGate({ gate, swingText }: GateSummary): string {
  return `${formatFeet(gate.widthFt)} ${gate.kind}, ${swingText}`;
}

function createHeading(text: string): Row {
  return { height: 28, drawAt: (top) => [drawText(text, { x: LEFT, y: top + 23 }, TEXT.strong)] };
}

function createParagraph(text: string, style: TextStyle): Row {
  const lines = wrapStyledText(text, RIGHT - LEFT, style);
  return {
    height: lines.length * style.fontSize * LINE_SPACING + 3,
    drawAt: (top) => drawLines(lines, { x: LEFT, y: top + 3 }, style),
  };
}

function createTableRow(
  [name, length, height]: string[],
  nameStyle: TextStyle,
  style: TextStyle,
): Row {
  return {
    height: 14,
    drawAt: (top) => [
      drawText(name, { x: LEFT, y: top + 10 }, nameStyle),
      drawText(length, { x: LENGTH_COLUMN_RIGHT, y: top + 10 }, { ...style, textAnchor: 'end' }),
      drawText(height, { x: RIGHT, y: top + 10 }, { ...style, textAnchor: 'end' }),
      {
        kind: 'path',
        d: `M${LEFT} ${top + 14}H${RIGHT}`,
        stroke: PRINT_COLORS.rule,
        strokeWidth: 0.5,
      },
    ],
  };
}

function listScheduleRows(plan: Plan, isItemized: boolean): Row[] {
  const { lengthFt, segmentCount, gateCount } = computeTotals(plan);
  const totalRows = [
    { height: 3, drawAt: () => [] },
    createParagraph(`Total ${formatLength(lengthFt)}`, TEXT.strong),
    createParagraph(
      `${getMaterial(getDefaultStyle(plan).materialId).name}${gateCount > 0 ? ', gates included' : ''}`,
      TEXT.note,
    ),
  ];
  if (!isItemized) {
    const reference = `See the fence schedule page for the ${formatCount(segmentCount, 'segment')} and any gates.`;
    return [...totalRows, createParagraph(reference, TEXT.body)];
  }
  const gateRows = listGateSummaries(plan).map((summary) =>
    createParagraph(`${summary.label}: ${describeGate(summary)}`, TEXT.body),
  );
  return [
    createTableRow(['', 'LENGTH', 'HEIGHT'], TEXT.note, TEXT.note),
    ...listNewSegments(plan).map((segment) =>
      createTableRow(
        [segment.label, formatLength(segment.lengthFt), formatFeet(segment.heightFt)],
        TEXT.strong,
        TEXT.body,
      ),
    ),
    ...totalRows,
    ...(gateRows.length > 0 ? [createHeading('GATES'), ...gateRows] : []),
  ];
}

function listDistanceRows(plan: Plan): Row[] {
  const rows = listSideDistances(plan).map(({ name, distanceFt }) =>
    distanceFt < 0
      ? createTableRow([name, '', `${formatLength(-distanceFt)} OVER`], TEXT.body, TEXT.strong)
      : createTableRow([name, '', formatLength(distanceFt)], TEXT.body, TEXT.body),
  );
  return rows.length > 0 ? [createHeading('FENCE TO LOT LINES'), ...rows] : [];
}

function listOmissionRows(omissions: string[], isItemized: boolean): Row[] {
  if (omissions.length === 0) return [];
  const texts = isItemized ? omissions : ['See the fence schedule page.'];
  return [
    createHeading('NO ROOM TO LABEL'),
    ...texts.map((text) => createParagraph(text, TEXT.body)),
  ];
}

function getTotalHeight(rows: Row[]): number {
  return sumNumbers(rows.map(({ height }) => height));
}

function drawRows(rows: Row[], top: number): Shape[] {
  return rows.flatMap((row, index) => row.drawAt(top + getTotalHeight(rows.slice(0, index))));
}

type SidebarOptions = {
  north: CanvasPoint | null;
  hasSightTriangles: boolean;
  omissions: string[];
  notes: string[];
};

/** `isItemized` is false when the schedule's rows do not fit, and so need a page of their own. */
export function drawSidebar(
  plan: Plan,
  { north, hasSightTriangles, omissions, notes }: SidebarOptions,
): { shapes: Shape[]; isItemized: boolean } {
  const northRows: Row[] = north
    ? [
        {
          height: 74,
          drawAt: (top) => drawNorthArrow({ x: (LEFT + RIGHT) / 2, y: top + 48 }, north),
        },
      ]
    : [];
  const legendRows = listLegendEntries(plan, hasSightTriangles).map(
    ({ name, drawSwatch }): Row => ({
      height: 15,
      drawAt: (top) => [
        ...drawSwatch({ x: LEFT, y: top + 8 }),
        drawText(name, { x: LEFT + SWATCH_WIDTH + 8, y: top + 11 }, TEXT.body),
      ],
    }),
  );
  const listRows = (isItemized: boolean): Row[] => [
    ...northRows,
    createHeading('FENCE SCHEDULE'),
    ...listScheduleRows(plan, isItemized),
    ...listDistanceRows(plan),
    ...listOmissionRows(omissions, isItemized),
    createHeading('LEGEND'),
    ...legendRows,
  ];
  const noteRows = notes.map((note) => createParagraph(note, TEXT.note));
  const notesTop = BOTTOM - getTotalHeight(noteRows);
  const isItemized = getTotalHeight(listRows(true)) + CELL_PADDING <= notesTop;
  return {
    shapes: [...drawRows(listRows(isItemized), 0), ...drawRows(noteRows, notesTop)],
    isItemized,
  };
}
