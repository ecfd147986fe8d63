import {
  type Bounds,
  expandBounds,
  getBounds,
  getBoundsCenter,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import type { PrintedUnit } from '@/lib/model/form';
import type { Annotation } from '@/lib/pdf/annotations';
import type { Glyph, PageMarks, Phrase } from '@/lib/pdf/contentStream';

import {
  BLANK_HEIGHT,
  getHeight,
  getWidth,
  groupIntoRows,
  hasCenterIn,
  isSameRow,
} from '../pageBounds';
import { parseLabel } from './vocabulary';

/** `caption` is in the blank's table cell or the one before. A typed blank is made of characters. */
export type PrintedBlank = {
  bounds: Bounds;
  isCheckbox: boolean;
  isTyped?: boolean;
  caption?: Phrase;
};

/** A blank with the evidence for what it asks. */
export type LabeledBlank = PrintedBlank & {
  field?: Annotation;
  label?: Phrase;
  printedUnit?: PrintedUnit;
};

export type PrintedLayout = { phrases: Phrase[]; blanks: PrintedBlank[]; verticalRules: Bounds[] };

type Rules = { horizontal: Bounds[]; vertical: Bounds[] };

/** Unicode ballot boxes, squares and circles, and the Wingdings and Webdings boxes in the private use area. */
const CHECKBOX_GLYPH =
  /[\u2610\u25a1\u25a2\u25cb\u25fb\u274d-\u2752\uf02a\uf063\uf06d-\uf072\uf099\uf0a3\uf0a8]/;
/** A short line before one of these takes a check mark. */
const OPTION_PATTERN =
  /^((yes|no|(erect )?new|replace(ment)?|repair|owner|contractor|wood|vinyl|chain link|aluminum)$|[3-8](['’]| ft))/i;
const MAX_BRACKET_GAP = 14;
const MAX_LINE_THICKNESS = 2.5;
/** A shorter typed line takes a check mark. */
const MIN_BLANK_WIDTH = 22;
const MIN_CHECK_LINE_WIDTH = 9;
const MIN_DRAWN_LINE_WIDTH = 15;
const MAX_CHECK_LINE_WIDTH = 36;
const MAX_WORD_GAP = 10;
const MIN_WRITING_HEIGHT = 9;
const MIN_ROOM_BESIDE_CAPTION = 40;
const MAX_CELL_HEIGHT = 220;
const MAX_CAPTION_LENGTH = 80;
/** More rules than this are a drawing or graph paper. */
const MAX_RULE_COUNT = 400;

/** Joins neighbors in each row whose gap is at most `getMaxGap` of the later one. */
function joinNeighbors(items: Glyph[], getMaxGap: (bounds: Bounds) => number): Phrase[] {
  return groupIntoRows(items, MAX_LINE_THICKNESS).flatMap((row) => {
    const phrases: Phrase[] = [];
    for (const { text, bounds, isAfterSpace } of row) {
      const phrase = phrases.at(-1);
      const gap = phrase ? bounds.minX - phrase.bounds.maxX : Infinity;
      if (phrase && gap <= getMaxGap(bounds)) {
        phrase.text += gap > (isAfterSpace ? 0 : getHeight(bounds) / 5) ? ` ${text}` : text;
        phrase.bounds.maxX = Math.max(phrase.bounds.maxX, bounds.maxX);
      } else {
        phrases.push({ text, bounds: { ...bounds } });
      }
    }
    return phrases;
  });
}

function joinLines(lines: Bounds[]): Bounds[] {
  const items = lines.map((bounds) => ({ text: '', bounds }));
  return joinNeighbors(items, () => MAX_LINE_THICKNESS).map(({ bounds }) => bounds);
}

function transposeBounds({ minX, minY, maxX, maxY }: Bounds): Bounds {
  return { minX: minY, minY: minX, maxX: maxY, maxY: maxX };
}

function listHorizontalRules(lines: Bounds[], minLength: number): Bounds[] {
  const rules = joinLines(lines.filter((line) => getHeight(line) <= MAX_LINE_THICKNESS)).filter(
    (rule) => getWidth(rule) >= minLength,
  );
  return rules.length > MAX_RULE_COUNT ? [] : rules;
}

/** Replaces each "[ ]" with one ballot box. */
function joinBrackets(glyphs: Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  for (const glyph of glyphs) {
    const previous = result.at(-1);
    const gap = previous ? glyph.bounds.minX - previous.bounds.maxX : Infinity;
    if (previous?.text === '[' && glyph.text === ']' && Math.abs(gap) <= MAX_BRACKET_GAP) {
      result[result.length - 1] = {
        text: '\u2610',
        bounds: { ...previous.bounds, maxX: glyph.bounds.maxX },
      };
    } else {
      result.push(glyph);
    }
  }
  return result;
}

/** Replaces each run of dots, as in "Name ........", with underscores. */
function replaceDotLeaders(glyphs: Glyph[]): Glyph[] {
  const marks = glyphs.map(({ text }) => (text === '.' || text === '…' ? '.' : ' ')).join('');
  const leaders = marks.replace(/\.{6,}/g, (run) => '_'.repeat(run.length));
  return glyphs.map((glyph, index) => (leaders[index] === '_' ? { ...glyph, text: '_' } : glyph));
}

function getSpaceAbove({ minX, minY, maxX }: Bounds): Bounds {
  return { minX, minY: minY - BLANK_HEIGHT, maxX, maxY: minY };
}

/** The parts of the space above `line` that no obstacle crosses. */
function splitLine(line: Bounds, obstacles: Bounds[], minWidth: number): Bounds[] {
  const space = getSpaceAbove(line);
  const crossing = obstacles
    .filter(
      ({ minY, maxY }) =>
        minY < line.minY - MAX_LINE_THICKNESS && maxY > line.minY - BLANK_HEIGHT / 2,
    )
    .sort((a, b) => a.minX - b.minX);
  const parts: Bounds[] = [];
  let { minX } = line;
  for (const obstacle of [...crossing, { ...line, minX: line.maxX }]) {
    const maxX = Math.min(obstacle.minX, line.maxX);
    if (maxX - minX >= minWidth) parts.push({ ...space, minX, maxX });
    minX = Math.max(minX, obstacle.maxX);
  }
  return parts;
}

/** A line takes a check mark if it is too short for text, or short and beside an option. */
function isCheckLine(bounds: Bounds, phrases: Phrase[]): boolean {
  const width = getWidth(bounds);
  if (width < MIN_BLANK_WIDTH || width > MAX_CHECK_LINE_WIDTH) return width < MIN_BLANK_WIDTH;
  const row = phrases.filter((phrase) => isSameRow(phrase.bounds, bounds));
  const before = row.find((phrase) => Math.abs(bounds.minX - phrase.bounds.maxX) < MAX_WORD_GAP);
  const after = row.find((phrase) => Math.abs(phrase.bounds.minX - bounds.maxX) < MAX_WORD_GAP);
  if (!before) return /^[A-Z]/.test(after?.text ?? '') || OPTION_PATTERN.test(after?.text ?? '');
  return /(^|\? )(yes|no)$/i.test(before.text) || OPTION_PATTERN.test(after?.text ?? '');
}

/** The x of each vertical rule that passes through `y` within the width of `line`, ascending. */
function listCrossings(line: Bounds, y: number, { vertical }: Rules): number[] {
  const { minX, maxX } = expandBounds(line, MAX_LINE_THICKNESS);
  return vertical
    .filter((rule) => rule.minY < y && rule.maxY > y && rule.maxX >= minX && rule.minX <= maxX)
    .map((rule) => rule.minX)
    .sort((a, b) => a - b);
}

/** The table cells whose bottom border is `line`. */
function listCells(line: Bounds, rules: Rules): Bounds[] {
  const crossings = listCrossings(line, line.minY - MIN_WRITING_HEIGHT / 2, rules);
  return crossings.slice(1).flatMap((maxX, index) => {
    const minX = crossings[index];
    const tops = rules.horizontal
      .filter((top) => top.minX < minX + 4 && top.maxX > maxX - 4 && top.maxY < line.minY - 1)
      .map(({ maxY }) => maxY);
    return { minX, minY: Math.max(0, ...tops), maxX, maxY: line.minY };
  });
}

/** The lines of a label that wraps, as one phrase. */
export function joinPhrases(phrases: Phrase[]): Phrase {
  if (phrases.length === 1) return phrases[0];
  return {
    text: phrases.map(({ text }) => text).join(' '),
    bounds: getBounds(phrases.flatMap(({ bounds }) => listBoundsCorners(bounds))),
  };
}

/** The room that a cell's captions leave under themselves, or else beside each one. */
function listRoomsInCell(cell: Bounds, captions: Phrase[]): PrintedBlank[] {
  const bounds = expandBounds(cell, -1);
  const rows = groupIntoRows(captions);
  const caption = rows.length === captions.length ? joinPhrases(captions) : captions[0];
  if (rows.length > 2 || caption.text.length > MAX_CAPTION_LENGTH) return [];
  const lastRow = rows[rows.length - 1];
  const below = { ...bounds, minY: lastRow[0].bounds.maxY + 2 };
  if (getHeight(below) >= MIN_WRITING_HEIGHT)
    return [{ bounds: below, isCheckbox: false, caption }];
  return lastRow.flatMap(({ text, bounds: { minX, maxX } }, index) => {
    const room = {
      ...bounds,
      minX: maxX + 2,
      maxX: lastRow.at(index + 1)?.bounds.minX ?? bounds.maxX,
    };
    // Without punctuation, a centered text is a title, and one with little room heads its row.
    const isLabel =
      /[:#$?]$/.test(text) ||
      (minX - bounds.minX < MAX_WORD_GAP &&
        getWidth(room) > 2.5 * MIN_ROOM_BESIDE_CAPTION &&
        parseLabel(text)?.attribute);
    return isLabel && getWidth(room) >= MIN_ROOM_BESIDE_CAPTION
      ? { bounds: room, isCheckbox: false }
      : [];
  });
}

function isCellBefore(left: Bounds, right: Bounds): boolean {
  return left.maxX === right.minX && left.maxY === right.maxY;
}

function isCellOver(upper: Bounds, lower: Bounds): boolean {
  return (
    Math.abs(lower.minY - upper.maxY) < MIN_WRITING_HEIGHT / 2 &&
    Math.abs(lower.minX - upper.minX) + Math.abs(lower.maxX - upper.maxX) < MAX_LINE_THICKNESS
  );
}

function listCellBlanks(
  allCells: Bounds[],
  phrases: Phrase[],
  otherBlanks: PrintedBlank[],
): PrintedBlank[] {
  const cells = allCells
    .filter((cell) => getWidth(cell) >= MIN_BLANK_WIDTH)
    .filter((cell) => getHeight(cell) >= MIN_WRITING_HEIGHT && getHeight(cell) <= MAX_CELL_HEIGHT)
    .filter((cell) => !otherBlanks.some(({ bounds }) => hasCenterIn(bounds, cell)))
    .map((bounds) => {
      const captions = phrases.filter((phrase) => hasCenterIn(phrase.bounds, bounds));
      // A cell with only a dollar sign is empty after that sign.
      return captions.length === 1 && captions[0].text === '$'
        ? { bounds, captions: [], roomX: captions[0].bounds.maxX }
        : { bounds, captions, roomX: bounds.minX };
    });
  const textCells = cells.filter(({ captions }) => captions.length > 0);
  // A cell before or over an empty one holds only that one's label.
  const emptyCells = cells
    .filter(({ captions }) => captions.length === 0)
    .map(({ bounds, roomX }) => ({
      bounds: { ...bounds, minX: roomX },
      labelCells: [isCellBefore, isCellOver].flatMap((precedes) =>
        textCells.filter((cell) => precedes(cell.bounds, bounds)),
      ),
    }));
  const labelCells = new Set(emptyCells.flatMap((cell) => cell.labelCells));
  return [
    ...emptyCells.map(({ bounds, labelCells: [labelCell] }) => ({
      bounds: expandBounds(bounds, -1),
      isCheckbox: false,
      caption: labelCell && joinPhrases(labelCell.captions),
    })),
    ...textCells
      .filter((cell) => !labelCells.has(cell))
      .flatMap(({ bounds, captions }) => listRoomsInCell(bounds, captions)),
  ];
}

function listCheckboxes(glyphs: Phrase[], squares: Bounds[]): PrintedBlank[] {
  const symbols = glyphs.filter(({ text }) => CHECKBOX_GLYPH.test(text));
  // A square is often painted twice: filled, then stroked.
  const squaresByCenter = new Map(
    squares.map((bounds) => {
      const { x, y } = getBoundsCenter(bounds);
      return [`${Math.round(x / 2)},${Math.round(y / 2)}`, bounds];
    }),
  );
  return [
    ...symbols.map(({ bounds }) => ({ bounds, isCheckbox: true, isTyped: true })),
    ...[...squaresByCenter.values()].map((bounds) => ({ bounds, isCheckbox: true })),
  ];
}

/** Groups the marks of a page into phrases, and into the lines, cells and boxes left for answers. */
export function readPrintedLayout({ glyphs: rawGlyphs, lines, squares }: PageMarks): PrintedLayout {
  const glyphs = replaceDotLeaders(joinBrackets(rawGlyphs));
  const phrases = joinNeighbors(
    glyphs.filter(({ text }) => text !== '_' && !CHECKBOX_GLYPH.test(text)),
    (bounds) => getHeight(bounds) * 1.2,
  );
  const checkboxes = listCheckboxes(glyphs, squares.length > MAX_RULE_COUNT ? [] : squares);
  const rules = {
    horizontal: listHorizontalRules(lines, MIN_DRAWN_LINE_WIDTH),
    vertical: listHorizontalRules(lines.map(transposeBounds), MIN_WRITING_HEIGHT).map(
      transposeBounds,
    ),
  };
  const obstacles = [...phrases, ...checkboxes].map(({ bounds }) => bounds);

  const underscores = glyphs
    .filter(({ text }) => text === '_')
    .map(({ bounds }) => ({ ...bounds, minY: bounds.maxY + 1, maxY: bounds.maxY + 1 }));
  const isBorder = (line: Bounds): boolean =>
    [-1, 1].some(
      (sign) => listCrossings(line, line.minY + (sign * MIN_WRITING_HEIGHT) / 2, rules).length > 1,
    );
  const typedLines = joinLines(underscores);
  const writingLines = joinLines([
    ...typedLines,
    ...rules.horizontal.filter((line) => !isBorder(line)),
  ]);
  const lineBlanks = writingLines.flatMap((line) => {
    const isTyped = typedLines.some((typed) =>
      hasCenterIn(typed, expandBounds(line, MAX_LINE_THICKNESS)),
    );
    return splitLine(
      line,
      [...obstacles, ...rules.vertical],
      isTyped ? MIN_CHECK_LINE_WIDTH : MIN_DRAWN_LINE_WIDTH,
    ).map((bounds) => ({ bounds, isCheckbox: isCheckLine(bounds, phrases), isTyped }));
  });
  const markedBlanks = [...checkboxes, ...lineBlanks];
  const cells = rules.horizontal.flatMap((line) => listCells(line, rules));
  return {
    phrases,
    blanks: [...markedBlanks, ...listCellBlanks(cells, phrases, markedBlanks)],
    verticalRules: rules.vertical,
  };
}
