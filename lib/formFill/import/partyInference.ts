import {
  getBottom,
  getCenter,
  getRight,
  hasHorizontalOverlap,
  isSameRow,
} from '@/lib/geometry/box';
import type { Box } from '@/lib/geometry/box';

import type { AnalyzedPage, DetectedBlank } from './detectedBlanks';
import type { PositionedText } from './contentStream';
import { hasForeignWord, type Meaning, parseLabel, type Party } from './vocabulary';

export type Reading = Meaning & { isPartyInferred: boolean };
type Context = { page: AnalyzedPage; readings: Map<DetectedBlank, Reading> };

const MAX_ROW_GAP = 22;
const MAX_COLUMN_GAP = 30;
/** How far above an input a third party's heading is taken to apply to it. */
const FOREIGN_HEADING_RANGE = 60;

/** The input together with its printed label. */
function getExtent({ box, printedLabel }: DetectedBlank): Box {
  const x = Math.min(box.x, printedLabel?.box.x ?? box.x);
  return { ...box, x, width: getRight(box) - x };
}

function isAbove(upper: Box, lower: Box, maxGap: number): boolean {
  return (
    getCenter(upper).y < lower.y &&
    lower.y - getBottom(upper) <= maxGap &&
    hasHorizontalOverlap(upper, lower)
  );
}

/** Phrases that are not the label of any input. */
function listHeadings({ phrases, blanks }: AnalyzedPage): PositionedText[] {
  const labels = new Set(blanks.map(({ printedLabel }) => printedLabel));
  return phrases.filter((phrase) => !labels.has(phrase));
}

/** "Name" starts a block, so only a heading directly above it can say whose name it is. */
function readHeadingParty(extent: Box, page: AnalyzedPage): Party | undefined {
  const headings = listHeadings(page).filter(({ box }) => isAbove(box, extent, MAX_ROW_GAP));
  if (headings.length !== 1) return undefined;
  const [heading] = headings;
  const isClaimed = page.blanks.some(
    (other) =>
      isAbove(getExtent(other), extent, Infinity) && getBottom(other.box) > heading.box.y - 4,
  );
  const meaning = parseLabel(heading.text);
  return isClaimed || meaning?.attribute ? undefined : meaning?.party;
}

/** The one party of the inputs in the row above, unless a heading lies between the rows. */
function readPartyAbove(
  extent: Box,
  inputsAbove: DetectedBlank[],
  { page, readings }: Context,
): Party | undefined {
  const parties = new Set(inputsAbove.map((input) => readings.get(input)?.party));
  if (parties.size !== 1) return undefined;
  const hasHeading = listHeadings(page).some(({ box }) => {
    const { y } = getCenter(box);
    return y > getBottom(inputsAbove[0].box) && y < getBottom(extent) && box.x < getRight(extent);
  });
  return hasHeading ? undefined : [...parties][0];
}

/**
 * The party of an input labeled only "Phone" or "City", from the inputs before it. Undefined
 * unless the layout leaves no doubt: a neighboring column may belong to someone else.
 */
export function inferParty(
  blank: DetectedBlank,
  attribute: string,
  context: Context,
): Party | undefined {
  const { page, readings } = context;
  if (!blank.printedLabel) return undefined;
  const extent = getExtent(blank);
  if (attribute === 'name') return readHeadingParty(extent, page);

  const inputs = page.blanks.filter((other) => !other.isCheckbox);
  const inputsAbove = inputs.filter((other) => isAbove(getExtent(other), extent, MAX_ROW_GAP));
  const partyAbove = readPartyAbove(extent, inputsAbove, context);
  const inputsBefore = inputs.filter(({ box }) => isSameRow(box, extent) && box.x < extent.x);
  const previous = inputsBefore.at(-1);
  if (!previous || extent.x - getRight(previous.box) > MAX_COLUMN_GAP) return partyAbove;

  const party = readings.get(previous)?.party;
  if (party === partyAbove) return party;
  const isRowNamed = inputsBefore.some((input) => {
    const reading = readings.get(input);
    return reading?.party === party && (reading?.attribute === 'name' || party === 'site');
  });
  const hasOwnHeading = page.phrases.some(
    ({ box, text }) =>
      box.x > getRight(previous.box) &&
      isAbove(box, extent, FOREIGN_HEADING_RANGE) &&
      (hasForeignWord(text) || parseLabel(text)?.party !== undefined),
  );
  return isRowNamed && !hasOwnHeading ? party : undefined;
}
