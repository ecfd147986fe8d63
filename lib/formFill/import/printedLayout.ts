import { getBottom, getCenter, getRight, groupIntoRows } from '@/lib/geometry/box';
import type { Box } from '@/lib/geometry/box';

import type { PageMarks, PositionedText } from './contentStream';

/** Unicode ballot boxes and squares, and the Wingdings boxes in the private use area. */
const CHECKBOX_GLYPH = /[\u2610\u25a1\u25a2\u25fb\u274f-\u2752\uf06f-\uf072\uf0a8]/;
const MAX_LINE_THICKNESS = 2;
const MIN_BLANK_WIDTH = 18;
const CHECKBOX_SIZES = { min: 6, max: 18 };

/** The height of the space for a value above a printed line. */
export const BLANK_HEIGHT = 13;

/** Joins neighbors in each row whose gap is at most `getMaxGap` of the later one. */
function mergeRuns(items: PositionedText[], getMaxGap: (box: Box) => number): PositionedText[] {
  return groupIntoRows(items, MAX_LINE_THICKNESS).flatMap((row) => {
    const runs: PositionedText[] = [];
    for (const { text, box } of row) {
      const run = runs.at(-1);
      const gap = run ? box.x - getRight(run.box) : Infinity;
      if (run && gap <= getMaxGap(box)) {
        run.text += gap > box.height / 5 ? ` ${text}` : text;
        run.box.width = Math.max(run.box.width, getRight(box) - run.box.x);
      } else {
        runs.push({ text, box: { ...box } });
      }
    }
    return runs;
  });
}

/** Words that are printed together on one line. */
export function listPhrases({ glyphs }: PageMarks): PositionedText[] {
  return mergeRuns(
    glyphs.filter(({ text }) => text !== '_' && !CHECKBOX_GLYPH.test(text)),
    (box) => box.height * 1.2,
  );
}

/** Drawn horizontal lines and rows of underscores. */
function listHorizontalLines({ glyphs, shapes }: PageMarks): Box[] {
  const underscores = glyphs
    .filter(({ text }) => text === '_')
    .map(({ box }) => ({ ...box, y: getBottom(box) + 1, height: 0 }));
  const lines = [...underscores, ...shapes.filter(({ height }) => height <= MAX_LINE_THICKNESS)];
  return mergeRuns(
    lines.map((box) => ({ text: '', box })),
    () => MAX_LINE_THICKNESS,
  )
    .map(({ box }) => box)
    .filter(({ width }) => width >= MIN_BLANK_WIDTH);
}

/** The parts of the space above `line` that no obstacle crosses. */
function splitLine(line: Box, obstacles: Box[]): Box[] {
  const middleY = line.y - BLANK_HEIGHT / 2;
  const crossingBoxes = obstacles
    .filter((box) => box.y < line.y - MAX_LINE_THICKNESS && getBottom(box) > middleY)
    .sort((a, b) => a.x - b.x);
  const blanks: Box[] = [];
  let x = line.x;
  for (const obstacle of [...crossingBoxes, { ...line, x: getRight(line) }]) {
    const width = Math.min(obstacle.x, getRight(line)) - x;
    if (width >= MIN_BLANK_WIDTH) {
      blanks.push({ x, y: line.y - BLANK_HEIGHT, width, height: BLANK_HEIGHT });
    }
    x = Math.max(x, getRight(obstacle));
  }
  return blanks;
}

/** The empty spaces above printed lines, divided by text and by the borders of table cells. */
export function listBlanks(marks: PageMarks, phrases: PositionedText[]): Box[] {
  const obstacles = [
    ...phrases.map(({ box }) => box),
    ...marks.shapes.filter(({ width }) => width <= CHECKBOX_SIZES.max),
  ];
  return listHorizontalLines(marks).flatMap((line) => splitLine(line, obstacles));
}

export function listPrintedCheckboxes({ glyphs, shapes }: PageMarks): Box[] {
  const squares = shapes.filter(
    ({ width, height }) =>
      width >= CHECKBOX_SIZES.min && width <= CHECKBOX_SIZES.max && Math.abs(width - height) < 2,
  );
  const symbols = glyphs.filter(({ text }) => CHECKBOX_GLYPH.test(text)).map(({ box }) => box);
  // A square is often painted twice: filled, then stroked.
  const boxesByCenter = new Map(
    [...squares, ...symbols].map((box) => {
      const { x, y } = getCenter(box);
      return [`${Math.round(x)},${Math.round(y)}`, box];
    }),
  );
  return [...boxesByCenter.values()];
}
