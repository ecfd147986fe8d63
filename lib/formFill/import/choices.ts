import type { Phrase } from '@/lib/pdf/contentStream';
import { ALWAYS_CHECKED_KEY } from '@/lib/permit/values';
import { findMinimum } from '@/lib/utils/findMinimum';

import { isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import type { LabeledBlank } from './printedLayout';
import type { Section } from './sections';
import { createMatcher, normalizeLabel, readTerms } from './terms';
import { findMatchingKey, getLabelStem, mentionsOtherWork, removeAsides } from './vocabulary';

/**
 * A row of boxes. Without `question`, its answers need a form or section about a fence. `context`
 * must match the question followed by the labels of the row.
 */
type Choice = { key: string; question?: RegExp; context?: RegExp; answers: Record<string, RegExp> };

const YES_OR_NO = { yes: /^y(es)?$/, no: /^no?$/ };
const ROLES = {
  owner: /^(own|owner( self)?)$/,
  tenant: /^(tenant|renter|rent|lease or rent)$/,
  contractor: /^(contractor|builder)$/,
};
const MATERIALS = {
  wood: /^((cedar|treated) (or )?)?wood(en)?( fence)?$/,
  vinyl: /^(vinyl|pvc|vinyl (or )?(pvc|plastic)|pvc (or )?vinyl)( fence)?$/,
  aluminum: /^((ornamental |decorative )?aluminum|ornamental( metal)?)( fence)?$/,
  chain_link: /^(chain ?link|cyclone)( fence)?$/,
};

const CHOICES: Choice[] = [
  {
    key: 'corner_lot',
    question:
      /^(is ((?!not|adjoining|neighbor)\w+ ){0,4})?corner( lot| property)?$|^does .* corner lot$/,
    answers: YES_OR_NO,
  },
  {
    key: 'corner_lot',
    question: /^(lot|lot type|type lot)$/,
    answers: { yes: /^corner( lot)?$/, no: /^interior( lot)?$/ },
  },
  {
    key: 'removing_fence',
    question:
      /^(will|is|are) (you )?(be )?(any )?(removing (existing|old) fence|(existing|old) fence (be|being|to be) (removed|taken down))$/,
    answers: YES_OR_NO,
  },
  {
    key: 'next_to_water',
    question:
      /^(is (this|property|lot) )?(water|lake) ?front( lot| property)?$|^does (property|lot) (abut|border|adjoin) (lake|canal|river|water)\b/,
    answers: YES_OR_NO,
  },
  {
    key: 'applicant_role',
    question:
      /^(applicant( is| type)?|type applicant|who is applying|i am|(relationship to|interest in) (project|property)|do you own or rent|role undersigned)( (select )?one)?$/,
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
      new: /^(install |erect )?new( fence)?( installation| construction)?$/,
      replacement: /^(fence )?replac(e|ement|ing)( existing)?( fence)?$/,
    },
  },
  { key: 'material', answers: MATERIALS },
  {
    key: 'yard',
    // A short line after "Front" may ask for a figure.
    context: /^(?!.*\b(set ?backs?|distances?|heights?|length|feet|ft)\b).*(locat|yard|where)/,
    answers: {
      front: /^front( yard| house| home)?$/,
      side: /^(interior )?sides?( yards?| house| home)?$/,
      rear: /^(rear|back|rear or back|back or rear)( ?yard| house| home)?$/,
      all: /^(all( yards)?|entire perimeter)$/,
    },
  },
];

const isFenceBox = createMatcher('fence wall? gate? work?');
const HEIGHT_PATTERN = /(?:^|height:? )([3-8])[ -]?(?:ft\.?|feet|foot|['’])(?: high| tall)?$/i;
/** The question is about something other than the new fence. */
const OTHER_SUBJECT_PATTERN = /\b(existing|current|old|neighbor|adjoining|gates?|posts?|pool)\b/;
const MAX_QUESTION_GAP = 45;

/** A label before its box may hold the question too, as in "Corner lot? Yes". */
function splitLabel({ label, field }: LabeledBlank): { question?: string; answer: string } {
  const text = removeAsides(label?.text ?? field?.name ?? '');
  const [, question, answer = text] = /^(.+[?:]) (yes|no|own)$/i.exec(text) ?? [];
  return { question, answer };
}

/** The nearest question in the labels of the row's boxes or before them, or else the line above. */
function findQuestion(
  { bounds }: LabeledBlank,
  boxes: LabeledBlank[],
  { phrases, headings }: AnalyzedPage,
): string {
  const isQuestion = (phrase: Phrase): boolean =>
    headings.includes(phrase) ||
    (/[?:]$/.test(phrase.text) && !boxes.some(({ label }) => label === phrase));
  const rowQuestions = [
    ...boxes.map((box) => ({ text: splitLabel(box).question, bounds: box.bounds })),
    ...phrases.filter((phrase) => isSameRow(phrase.bounds, bounds) && isQuestion(phrase)),
  ].filter((other) => other.text && other.bounds.minX <= bounds.minX);
  const above = headings.filter(
    (heading) =>
      heading.bounds.minX < bounds.maxX &&
      heading.bounds.maxY < bounds.maxY &&
      bounds.minY - heading.bounds.maxY < MAX_QUESTION_GAP,
  );
  const question = findMinimum(rowQuestions, (other) => -other.bounds.minX) ?? above.at(-1);
  return normalizeLabel(question?.text ?? '');
}

/** The key of the value that checks the box `blank`, if its label and question are understood. */
export function readChoice(
  blank: LabeledBlank,
  section: Section | undefined,
  page: AnalyzedPage,
  isAboutFence: boolean,
): string | undefined {
  const text = splitLabel(blank).answer;
  const answerWords = normalizeLabel(text);
  const { terms, unknownCount } = readTerms(getLabelStem(text).replace(/permit/i, ''));
  if (unknownCount === 0 && isFenceBox(terms)) return ALWAYS_CHECKED_KEY;
  if (/^owner (or )?builder\b/.test(answerWords)) return 'builder_owner';
  const row = page.blanks.filter(({ bounds }) => isSameRow(bounds, blank.bounds));
  const question = findQuestion(
    blank,
    row.filter(({ isCheckbox }) => isCheckbox),
    page,
  );
  const rowLabels = row.map(({ label }) => label?.text ?? '');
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
