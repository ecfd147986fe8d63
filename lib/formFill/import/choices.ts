import { ALWAYS_CHECKED_KEY } from '@/lib/permit/values';

import { isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import type { LabeledBlank } from './labels';
import { findMatchingKey, normalizeLabel } from './vocabulary';

/** A row of boxes. Without `question`, its answers need only a form or section about a fence. */
type Choice = { key: string; question?: RegExp; answers: Record<string, RegExp> };

const YES_OR_NO = { yes: /^y(es)?$/, no: /^no?$/ };
const ROLES = {
  owner: /^(property |home ?)?owner$/,
  tenant: /^tenant$/,
  contractor: /^contractor$/,
};

const CHOICES: Choice[] = [
  {
    key: 'corner_lot',
    question: /^(is (this|it|property|lot) (property )?(on )?)?corner lot$/,
    answers: YES_OR_NO,
  },
  {
    key: 'removing_fence',
    question:
      /^(will|is|are) (you )?(an |any )?(removing (an )?(existing|old) fence|(existing|old) fence (be|being|to be) removed)$/,
    answers: YES_OR_NO,
  },
  { key: 'applicant_role', question: /^(applicant( is)?|who is applying)$/, answers: ROLES },
  { key: 'builder', question: /\b(installed|built|erected|performed|done) by$/, answers: ROLES },
  {
    key: 'work_type',
    answers: {
      new: /^new( fence| installation)?$/,
      replacement: /^replace(ment)?( fence| existing( fence)?)?$/,
    },
  },
  {
    key: 'material',
    answers: {
      wood: /^wood(en)?$/,
      vinyl: /^(vinyl|pvc|vinyl pvc|pvc vinyl)$/,
      aluminum: /^(aluminum|ornamental( metal)?)$/,
      chain_link: /^chain ?link$/,
    },
  },
];

const HEIGHT_PATTERN = /(?:^|height:? )([3-8]) ?(?:ft\.?|feet|foot|['’])$/i;
/** The question is about something other than the new fence. */
const OTHER_SUBJECT_PATTERN =
  /\b(existing|current|old|neighbor|adjoining|gates?|posts?|deck|shed|roof|siding)\b/;
const MAX_QUESTION_GAP = 45;

/** The text before the boxes of the row, or else the line above them. */
function findQuestion({ bounds }: LabeledBlank, { headings }: AnalyzedPage): string {
  const candidates = headings.filter(
    (heading) =>
      heading.bounds.minX < bounds.maxX &&
      (isSameRow(heading.bounds, bounds) ||
        (heading.bounds.maxY < bounds.maxY &&
          bounds.minY - heading.bounds.maxY < MAX_QUESTION_GAP)),
  );
  return normalizeLabel(candidates.at(-1)?.text ?? '');
}

/** The key of the value that checks the box `blank`, if its label and question are understood. */
export function readChoice(
  blank: LabeledBlank,
  page: AnalyzedPage,
  isAboutFence: boolean,
): string | undefined {
  const text = blank.label?.text ?? blank.field?.name ?? '';
  const answerWords = normalizeLabel(text);
  if (/^fenc(e|es|ing)( permit)?$/.test(answerWords)) return ALWAYS_CHECKED_KEY;
  const question = findQuestion(blank, page);
  const isNewFence =
    (isAboutFence || /\bfence\b/.test(question)) && !OTHER_SUBJECT_PATTERN.test(question);
  const heightFt = HEIGHT_PATTERN.exec(text)?.[1];
  if (heightFt)
    return isNewFence && /height/i.test(question + text) ? `height_${heightFt}` : undefined;
  for (const choice of CHOICES) {
    const answer = findMatchingKey(choice.answers, answerWords);
    if (answer && (choice.question?.test(question) ?? isNewFence)) return `${choice.key}_${answer}`;
  }
  return undefined;
}
