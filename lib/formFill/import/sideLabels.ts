// The labels and units beside the blanks of a row.
import { type Bounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { PrintedUnit } from '@/lib/model/form';
import type { Phrase } from '@/lib/pdf/contentStream';
import { findMinimum } from '@/lib/utils/findMinimum';

import { BLANK_HEIGHT, getHeight, getWidth, hasCenterIn, isSameRow } from '../pageBounds';
import type { LabeledBlank } from './printedLayout';
import { parseLabel } from './vocabulary';

const MAX_LINE_HEIGHT = 3 * BLANK_HEIGHT;
const MAX_LABEL_GAP = 110;
const MAX_CHECKBOX_LABEL_GAP = 22;
const MAX_UNIT_GAP = 12;
const MAX_AREA_CODE_WIDTH = 50;
/** A label may sit this much higher than the room on its line. */
const MAX_LABEL_RISE = 5;
const UNIT_PATTERNS: [unit: PrintedUnit, suffix: RegExp, label: RegExp][] = [
  ['$', /^dollars/i, /\$\W*$/],
  ['ft', /^\(?(lin(ear|eal|\.)? )?(ft\b|feet|foot|['’](?!\w))/i, /\b(ft|feet)\W*$/i],
  ['in', /^\(?(in\.|in$|inch|["”](?!\w))/i, /(\(in|inches)\W*$/i],
];

/** A label is beside the first line of a tall blank, and the baseline of a field that is a little too tall. */
function getLabelLine(bounds: Bounds): Bounds {
  if (getHeight(bounds) > MAX_LINE_HEIGHT) return { ...bounds, maxY: bounds.minY + BLANK_HEIGHT };
  const isSingleLine = getHeight(bounds) < 1.5 * BLANK_HEIGHT;
  return isSingleLine
    ? { ...bounds, minY: Math.max(bounds.minY, bounds.maxY - BLANK_HEIGHT) }
    : bounds;
}

/** The phrase next to `bounds` in their row, unless another blank is closer. */
function findBeside(
  bounds: Bounds,
  side: 'left' | 'right',
  maxGap: number,
  neighbors: (LabeledBlank | Phrase)[],
): Phrase | undefined {
  const getGap = ({ bounds: other }: { bounds: Bounds }): number =>
    side === 'right' ? other.minX - bounds.maxX : bounds.minX - other.maxX;
  const isOnSide = (other: Bounds): boolean =>
    side === 'right'
      ? other.minX > getBoundsCenter(bounds).x
      : other.minX + other.maxX < 2 * bounds.minX;
  const nearest = findMinimum(
    neighbors.filter(
      (other) => isOnSide(other.bounds) && isSameRow(getLabelLine(other.bounds), bounds),
    ),
    getGap,
  );
  return nearest && 'text' in nearest && getGap(nearest) <= maxGap ? nearest : undefined;
}

/** Labels follow the boxes of a row, unless "Yes" precedes its first box or nothing follows its last. */
function getBoxLabelSide(
  row: LabeledBlank[],
  neighbors: (LabeledBlank | Phrase)[],
): 'left' | 'right' {
  const boxes = row.filter(({ isCheckbox }) => isCheckbox);
  if (boxes.length === 0) return 'right';
  const first = findBeside(boxes[0].bounds, 'left', MAX_CHECKBOX_LABEL_GAP, neighbors);
  const last = findBeside(
    boxes[boxes.length - 1].bounds,
    'right',
    MAX_CHECKBOX_LABEL_GAP,
    neighbors,
  );
  return last && !/\byes$/i.test(first?.text ?? '') ? 'right' : 'left';
}

export function labelRow(
  row: LabeledBlank[],
  neighbors: (LabeledBlank | Phrase)[],
): LabeledBlank[] {
  const boxSide = getBoxLabelSide(row, neighbors);
  const labeled = row.map((blank): LabeledBlank => {
    if (blank.isCheckbox)
      return {
        ...blank,
        label: findBeside(blank.bounds, boxSide, MAX_CHECKBOX_LABEL_GAP, neighbors),
      };
    // A tall blank, like one with a caption, is usually labeled at its top.
    const isLabeledAtTop = blank.caption !== undefined || getHeight(blank.bounds) > MAX_LINE_HEIGHT;
    const line = getLabelLine(blank.bounds);
    const raisedLine = { ...line, minY: blank.bounds.minY - MAX_LABEL_RISE };
    const left =
      findBeside(line, 'left', isLabeledAtTop ? MAX_UNIT_GAP : MAX_LABEL_GAP, neighbors) ??
      findBeside(raisedLine, 'left', MAX_UNIT_GAP, neighbors);
    // An X only marks where to sign, and a dollar sign is a unit.
    const isCaptionLine = left && blank.caption && hasCenterIn(left.bounds, blank.caption.bounds);
    const label = left && !/^[Xx$]$/.test(left.text) && !isCaptionLine ? left : blank.caption;
    const suffix = findBeside(line, 'right', MAX_UNIT_GAP, neighbors);
    const [printedUnit] =
      UNIT_PATTERNS.find(
        ([, suffixPattern, labelPattern]) =>
          suffixPattern.test(suffix?.text ?? '') || labelPattern.test((left ?? label)?.text ?? ''),
      ) ?? [];
    return { ...blank, label, printedUnit };
  });
  // In "Phone (___) ______", the label also belongs to the blank after the area code.
  return labeled.map((blank, index) => {
    const previous = labeled[index - 1] as LabeledBlank | undefined;
    const followsAreaCode =
      previous?.label &&
      getWidth(previous.bounds) < MAX_AREA_CODE_WIDTH &&
      parseLabel(previous.label.text)?.attribute === 'phone';
    return followsAreaCode && !blank.label ? { ...blank, label: previous.label } : blank;
  });
}
