import { ALWAYS_CHECKED_KEY } from '@/lib/permit/values';

import { isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import type { LabeledBlank } from './labels';
import type { Section } from './sections';
import { createMatcher, normalizeLabel, readTerms } from './terms';
import { findMatchingKey, getLabelStem, mentionsOtherWork } from './vocabulary';

/**
 * A row of boxes. Without `question`, its answers need a form or section about a fence. `context`
 * must match the question followed by the labels of the row.
 */
type Choice = { key: string; question?: RegExp; context?: RegExp; answers: Record<string, RegExp> };

const YES_OR_NO = { yes: /^y(es)?$/, no: /^no?$/ };
const ROLES = {
  owner: /^owner( self)?$/,
  tenant: /^(tenant|renter)$/,
  contractor: /^(contractor|builder)$/,
};
const MATERIALS = {
  wood: /^wood(en)?( fence)?$/,
  vinyl: /^(vinyl|pvc|vinyl (or )?(pvc|plastic)|pvc (or )?vinyl)( fence)?$/,
  aluminum: /^((ornamental |decorative )?aluminum|ornamental( metal)?)( fence)?$/,
  chain_link: /^(chain ?link|cyclone)( fence)?$/,
};

const CHOICES: Choice[] = [
  {
    key: 'corner_lot',
    question:
      /^(is )?(this |it )?(property |lot |parcel |site )?(located )?(on )?corner (lot|property)$/,
    answers: YES_OR_NO,
  },
  {
    key: 'corner_lot',
    question: /^(lot type|type lot)$/,
    answers: { yes: /^corner( lot)?$/, no: /^interior( lot)?$/ },
  },
  {
    key: 'removing_fence',
    question:
      /^(will|is|are) (you )?(be )?(an |any )?(removing (an )?(existing|old) fence|(existing|old) fence (be|being|to be) removed)$/,
    answers: YES_OR_NO,
  },
  {
    key: 'applicant_role',
    question:
      /^(applicant( is| type)?|type applicant|who is applying|i am|relationship to (project|property)|role undersigned)( (select )?one)?$/,
    answers: ROLES,
  },
  {
    key: 'builder',
    question:
      /^contractor( (select )?one)?$|\b(built|erected|constructed) by$|^who (will|is) (be )?(build|erect)(ing)? fence$/,
    answers: ROLES,
  },
  {
    key: 'work_type',
    answers: {
      new: /^(install )?new( fence)?( installation| construction)?$/,
      replacement: /^(fence )?replac(e|ement|ing)( (an )?existing)?( fence)?$/,
    },
  },
  { key: 'material', answers: MATERIALS },
  {
    key: 'yard',
    // A short line after "Front" may ask for a figure.
    context: /^(?!.*\b(set ?backs?|distances?|heights?|length|feet|ft)\b).*(locat|yard|where)/,
    answers: {
      front: /^front( yard| house| home)?$/,
      side: /^sides?( yards?| house| home)?$/,
      rear: /^(rear|back|rear or back|back or rear)( ?yard| house| home)?$/,
      all: /^all( yards)?$/,
    },
  },
];

const isFenceBox = createMatcher('fence wall? gate? work?');
const HEIGHT_PATTERN = /(?:^|height:? )([3-8])[ -]?(?:ft\.?|feet|foot|['’])(?: high| tall)?$/i;
/** The question is about something other than the new fence. */
const OTHER_SUBJECT_PATTERN = /\b(existing|current|old|neighbor|adjoining|gates?|posts?|pool)\b/;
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
  section: Section | undefined,
  page: AnalyzedPage,
  isAboutFence: boolean,
): string | undefined {
  const text = blank.label?.text ?? blank.field?.name ?? '';
  const answerWords = normalizeLabel(text);
  const { terms, unknownCount } = readTerms(getLabelStem(text).replace(/permit/i, ''));
  if (unknownCount === 0 && isFenceBox(terms)) return ALWAYS_CHECKED_KEY;
  if (/^owner (or )?builder\b/.test(answerWords)) return 'builder_owner';
  const question = findQuestion(blank, page);
  const rowLabels = page.blanks
    .filter(({ bounds }) => isSameRow(bounds, blank.bounds))
    .map(({ label }) => label?.text ?? '');
  const context = `${question} ${normalizeLabel(rowLabels.join(' '))}`;
  const isNewFence =
    (isAboutFence || (/\bfence\b/.test(question) && section?.topic !== 'otherFence')) &&
    !OTHER_SUBJECT_PATTERN.test(question) &&
    !mentionsOtherWork(question);
  const heightFt = HEIGHT_PATTERN.exec(text)?.[1];
  if (heightFt) {
    if (!/height/.test(context) || /\b(gate|post)s? height/.test(context)) return undefined;
    const material = findMatchingKey(MATERIALS, normalizeLabel(section?.heading.text ?? ''));
    if (material) return `${material}_height_${heightFt}`;
    return isNewFence ? `height_${heightFt}` : undefined;
  }
  for (const choice of CHOICES) {
    const answer = findMatchingKey(choice.answers, answerWords);
    const isAsked = choice.question?.test(question) ?? isNewFence;
    if (answer && isAsked && (choice.context?.test(context) ?? true))
      return `${choice.key}_${answer}`;
  }
  return undefined;
}
