import { getMaterial } from '@/lib/model/catalog';
import type { EditedLetter } from '@/lib/model/documents';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { computeTotals } from '@/lib/plan/layout';
import { getStreetLine } from '@/lib/text/address';
import { formatCount, formatNumber } from '@/lib/text/format';
import { formatHeights } from '@/lib/text/sizes';

export const MAX_LETTER_LENGTH = 10_000;

const FIGURE_IDS = ['height', 'material', 'length', 'gates', 'address'] as const;
type FigureId = (typeof FIGURE_IDS)[number];

type StaleFigure = {
  id: FigureId;
  quotedText: string;
  currentText: string;
  /** The letter quotes the figure exactly once, so replacing it cannot alter another statement. */
  isReplaceable: boolean;
};

function getFigures(job: Job): Record<FigureId, string> {
  const plan = getPlan(job);
  const { addressText } = job.property;
  const { lengthFt, gateCount } = computeTotals(plan);
  return {
    height: formatHeights(listFenceHeights(plan)),
    material: getMaterial(getDefaultStyle(plan).materialId).name.toLowerCase(),
    length: `${formatNumber(lengthFt, 0)} ft`,
    gates: gateCount === 0 ? 'no gates' : formatCount(gateCount, 'gate'),
    address: getStreetLine(addressText) || 'the property next to yours',
  };
}

function composeLetter(job: Job): string {
  const { height, material, length, gates, address } = getFigures(job);
  return [
    `I am planning a fence at ${address}, and I want you to see the plan before any work starts.`,
    `The fence will be ${material}, ${height} tall and about ${length} long, with ${gates}. The drawing below shows where it will run. It is approximate and is not a survey, so please tell me if you think the lot line is somewhere else.`,
    'If you agree with the plan, please sign below and return this letter to me. If you have a question or a concern, I would be glad to talk it over first.',
  ].join('\n\n');
}

/** The body of the letter, without its salutation and signature. */
export function getLetterText(job: Job): string {
  return job.documents.editedLetter?.text ?? composeLetter(job);
}

/** The indices at which `text` has `figure` as whole words: "6 ft" is not in "16 ft" or "2.6 ft". */
function findFigureIndices(text: string, figure: string): number[] {
  const indices: number[] = [];
  for (let index = text.indexOf(figure); index >= 0; index = text.indexOf(figure, index + 1)) {
    const precedingText = text.slice(Math.max(0, index - 2), index);
    const nextCharacter = text.charAt(index + figure.length);
    if (!/(\w|\d[.,])$/.test(precedingText) && !/\w/.test(nextCharacter)) indices.push(index);
  }
  return indices;
}

/** The figures that an edited letter still quotes although the plan has changed them. */
export function listStaleFigures(job: Job): StaleFigure[] {
  const { editedLetter } = job.documents;
  if (!editedLetter) return [];
  const figures = getFigures(job);
  return FIGURE_IDS.flatMap((id) => {
    const quotedText = editedLetter.quotedFigures[id];
    const currentText = figures[id];
    if (!quotedText || quotedText === currentText) return [];
    // A quotation of "4 and 6 ft" contains the earlier "6 ft", and is not stale.
    const currentCount = findFigureIndices(editedLetter.text, currentText).length;
    const quotedCount = findFigureIndices(editedLetter.text, quotedText).length;
    const staleCount =
      quotedCount - currentCount * findFigureIndices(currentText, quotedText).length;
    return staleCount > 0
      ? [{ id, quotedText, currentText, isReplaceable: quotedCount === 1 }]
      : [];
  });
}

/** The record of `text` as the user's wording, or null when it is the prefilled letter. */
export function editLetter(job: Job, text: string): EditedLetter | null {
  if (text === composeLetter(job)) return null;
  const staleEntries = listStaleFigures(job).map(({ id, quotedText }) => [id, quotedText]);
  return { text, quotedFigures: { ...getFigures(job), ...Object.fromEntries(staleEntries) } };
}

/** Replaces each replaceable stale figure and keeps the rest of the wording. */
export function replaceStaleFigures(job: Job): EditedLetter | null {
  let text = getLetterText(job);
  for (const { quotedText, currentText, isReplaceable } of listStaleFigures(job)) {
    if (!isReplaceable) continue;
    const [index] = findFigureIndices(text, quotedText);
    text = text.slice(0, index) + currentText + text.slice(index + quotedText.length);
  }
  return editLetter(job, text);
}

/** Keeps the wording and stops reporting its figures as stale. */
export function dismissStaleFigures(job: Job): EditedLetter {
  return { text: getLetterText(job), quotedFigures: getFigures(job) };
}
