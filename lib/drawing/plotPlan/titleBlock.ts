import { PRINT_COLORS } from '../printColors';
import type { Shape } from '../shapes';
import { CELL_PADDING, SHEET, SIDEBAR_LEFT, TITLE_BLOCK_TOP, VIEWPORT } from './sheetLayout';
import { drawFittedText, drawText, TEXT } from './text';

type TitleField = { label: string; value: string };

export type TitleBlock = {
  address: string;
  parcelText: string;
  /** The people. At most three fit. */
  fields: TitleField[];
  workText: string;
  dateText: string;
};

const FIELDS_LEFT = 214;
const FIELDS_TOP = TITLE_BLOCK_TOP + 6;
const FIELDS_HEIGHT = SHEET.height - FIELDS_TOP - 4;
const FIELD_LABEL_HEIGHT = 10;
const BORDER_WIDTH = 1.3;
const VALUE_STYLE = { ...TEXT.body, fontSize: 9.5 };

/** Covers whatever was drawn in the sidebar and title block, then rules the sheet's border and cells. */
export function drawFrame(): Shape[] {
  const { width, height } = SHEET;

  const { ink, paper } = PRINT_COLORS;
  const inset = BORDER_WIDTH / 2;
  // The mask reaches past the sheet, whose clip a PDF viewer rounds outward.
  const outerEdge = `M${-BORDER_WIDTH} ${-BORDER_WIDTH}H${width}V${height}H${-BORDER_WIDTH}Z`;
  const mask = `${outerEdge}M${VIEWPORT.minX} ${VIEWPORT.minY}V${TITLE_BLOCK_TOP}H${SIDEBAR_LEFT}V${VIEWPORT.minY}Z`;
  const border = `M${inset} ${inset}H${width - inset}V${height - inset}H${inset}Z`;
  const cells = `M${SIDEBAR_LEFT} 0V${height}M0 ${TITLE_BLOCK_TOP}H${width}M${FIELDS_LEFT} ${TITLE_BLOCK_TOP}V${height}`;
  return [
    { kind: 'path', d: mask, fill: paper },
    { kind: 'path', d: border, stroke: ink, strokeWidth: BORDER_WIDTH },
    { kind: 'path', d: cells, stroke: ink, strokeWidth: 0.7 },
  ];
}

function drawFields(fields: TitleField[], left: number, right: number): Shape[] {
  const x = left + CELL_PADDING;
  const rowHeight = FIELDS_HEIGHT / fields.length;
  return fields.flatMap(({ label, value }, index) => {
    const y = FIELDS_TOP + index * rowHeight + FIELD_LABEL_HEIGHT;
    const box = {
      x,
      y,
      width: right - x - CELL_PADDING / 2,
      height: rowHeight - FIELD_LABEL_HEIGHT + 2,
    };
    return [
      drawText(label.toUpperCase(), { x, y: y - 1 }, TEXT.note),
      ...drawFittedText(value, box, VALUE_STYLE),
    ];
  });
}

export function drawTitleBlock(title: string, feetPerInch: number, block: TitleBlock): Shape[] {
  const column = { x: CELL_PADDING, width: FIELDS_LEFT - 1.5 * CELL_PADDING };
  const firstFields = block.fields.slice(0, 2);
  const sheetFields = [
    { label: 'Scale at 100% on Letter', value: `1 in = ${feetPerInch} ft` },
    { label: 'Date', value: block.dateText },
  ];
  return [
    drawText(title, { x: column.x, y: TITLE_BLOCK_TOP + 27 }, { ...TEXT.strong, fontSize: 18 }),
    ...drawFittedText(
      block.address.replace(', ', '\n'),
      { ...column, y: TITLE_BLOCK_TOP + 35, height: 26 },
      VALUE_STYLE,
    ),
    ...drawFittedText(
      block.parcelText,
      { ...column, y: TITLE_BLOCK_TOP + 62, height: 16 },
      { ...TEXT.note, fontSize: 8.5 },
    ),
    ...drawFields(
      [...firstFields, { label: 'Work', value: block.workText }],
      FIELDS_LEFT,
      SIDEBAR_LEFT,
    ),
    ...drawFields(
      [...block.fields.slice(firstFields.length), ...sheetFields],
      SIDEBAR_LEFT,
      SHEET.width,
    ),
  ];
}
