// What a supplier needs: quantities, styles and colors. Nothing here reads a price.
import { getMaterial, getStyleColor } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Job } from '@/lib/model/job';
import { cleanText } from '@/lib/text/cleanText';

import { listStyleNotes } from './notes';
import { calculateTakeoff, type TakeoffLine } from './takeoff';

export type OrderGroup = {
  style: FenceStyle;
  title: string;
  summaryText: string;
  /** Empty for a material that is not sold in colors. */
  colorText: string;
  lines: TakeoffLine[];
  notes: string[];
};

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

function describeOrderedColor(style: FenceStyle): string {
  const { isColoredOnSite, colorIds } = getMaterial(style.materialId);
  if (isColoredOnSite || colorIds.length === 1) return '';
  return style.colorId ? getStyleColor(style).name : 'Not chosen';
}

/** One group for each style, without the lines whose quantity is 0. */
export function listOrderGroups(job: Job): OrderGroup[] {
  const { styles, settings } = calculateTakeoff(job);
  return styles.map(({ style, title, summaryText, lines, model }) => ({
    style,
    title,
    summaryText,
    colorText: describeOrderedColor(style),
    lines: lines.filter(({ quantity }) => quantity > 0),
    notes: listStyleNotes(model, settings),
  }));
}

function formatCsvRow(cells: (string | number)[]): string {
  const fields = cells.map((cell) =>
    typeof cell === 'number' ? cell : `"${cell.replace(/"/g, '""')}"`,
  );
  return `${fields.join(',')}\r\n`;
}

/**
 * The user's text follows a fixed word, so no spreadsheet reads it as a formula, number or date.
 * It is the first field, where its quotes hold whichever separator the spreadsheet expects.
 */
export function formatOrderCsv(job: Job): string {
  const names = [job.name, job.property.addressText].map(cleanText).filter(Boolean);
  const reference = names.length > 0 ? `Job: ${names.join(', ')}` : '';
  const rows = listOrderGroups(job).flatMap(({ title, colorText, lines, notes }) => [
    ...lines.map(({ kind, name, quantity }) => [
      reference,
      title,
      kind === 'concrete' ? '' : colorText,
      name,
      quantity,
    ]),
    ...notes.map((note) => [reference, title, '', `Note: ${note}`, '']),
  ]);
  const header = ['Job', 'Style', 'Color', 'Item', 'Quantity'];
  return BYTE_ORDER_MARK + [header, ...rows].map(formatCsvRow).join('');
}
