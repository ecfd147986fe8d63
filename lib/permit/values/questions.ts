import { buildStyleModels } from '@/lib/materials/fenceModel';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job } from '@/lib/model/job';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { listNewSegments, listSegments } from '@/lib/plan/segments';
import { isCornerLot } from '@/lib/site/streetCorners';

import { hasContractor, isSelfBuilt } from '../contacts';
import { listFencedYards, YARDS } from './yards';

/** A row of checkboxes. */
type Question = {
  label: string;
  labelsByAnswer: Record<string, string>;
  /** Null when the job does not know, which leaves every box empty. A list checks several. */
  getAnswer: (job: Job) => string | string[] | null;
};

const ROLE_LABELS = { owner: 'Owner', tenant: 'Tenant', contractor: 'Contractor' };
const MATERIAL_LABELS = {
  wood: 'Wood',
  vinyl: 'Vinyl',
  aluminum: 'Aluminum',
  chain_link: 'Chain link',
};
const HEIGHT_LABELS = Object.fromEntries(
  [3, 4, 5, 6, 7, 8].map((heightFt) => [heightFt, `${heightFt} ft`]),
);

function getMaterialAnswer({ materialId }: FenceStyle): string {
  return materialId.replace(/^(wood_.+|split_rail)$/, 'wood');
}

export function createYesNoQuestion(
  label: string,
  getFact: (job: Job) => boolean | null,
): Question {
  return {
    label,
    labelsByAnswer: { yes: 'Yes', no: 'No' },
    getAnswer: (job) => selectAnswer(getFact(job), 'yes', 'no'),
  };
}

export function hasAnswer({ getAnswer }: Question, job: Job, answer: string): boolean {
  return [getAnswer(job)].flat().includes(answer);
}

function selectAnswer(fact: boolean | null, ifTrue: string, ifFalse: string): string | null {
  if (fact === null) return null;
  return fact ? ifTrue : ifFalse;
}

export function getBuilder(job: Job): string | null {
  if (isSelfBuilt(job)) return job.people.applicantRole ?? 'owner';
  return hasContractor(job) ? 'contractor' : null;
}

export function hasFenceToRemove(job: Job): boolean {
  return listSegments(getPlan(job)).some(
    ({ constructionStatus }) => constructionStatus === 'to_remove',
  );
}

/** The plan decides when it shows fence to remove. Null while the user has not answered. */
export function isRemovingFence(job: Job): boolean | null {
  return hasFenceToRemove(job) || job.property.isRemovingFence;
}

const QUESTIONS_BY_KEY: Record<string, Question> = {
  work_type: {
    label: 'Type of work',
    labelsByAnswer: { new: 'New', replacement: 'Replacement' },
    getAnswer: (job) => selectAnswer(job.property.isReplacement, 'replacement', 'new'),
  },
  corner_lot: createYesNoQuestion(
    'Corner lot',
    ({ property: { site } }) => site.lot && isCornerLot(site.lot),
  ),
  applicant_role: {
    label: 'Applicant',
    labelsByAnswer: ROLE_LABELS,
    getAnswer: (job) => job.people.applicantRole,
  },
  builder: { label: 'Built by', labelsByAnswer: ROLE_LABELS, getAnswer: getBuilder },
  material: {
    label: 'Material',
    labelsByAnswer: MATERIAL_LABELS,
    getAnswer: (job) => buildStyleModels(getPlan(job)).map(({ style }) => getMaterialAnswer(style)),
  },
  height: {
    label: 'Height',
    labelsByAnswer: HEIGHT_LABELS,
    getAnswer: (job) => listFenceHeights(getPlan(job)).map(String),
  },
  yard: {
    label: 'Yard',
    labelsByAnswer: { front: 'Front', side: 'Side', rear: 'Rear', all: 'All' },
    getAnswer: (job) => {
      const yards = listFencedYards(job);
      return yards.length === YARDS.length ? [...yards, 'all'] : yards;
    },
  },
  removing_fence: createYesNoQuestion('Removing a fence', isRemovingFence),
  fence_ownership: createYesNoQuestion('Its ownership is established', (job) =>
    isRemovingFence(job) ? job.property.isFenceOwnershipKnown : null,
  ),
  next_to_water: createYesNoQuestion('Next to water', (job) => job.property.isNextToWater),
};

export const QUESTIONS = new Map(Object.entries(QUESTIONS_BY_KEY));

/** For height boxes under a heading such as "Wood fence". */
export const MATERIAL_HEIGHT_QUESTIONS = new Map(
  Object.entries(MATERIAL_LABELS).map(([material, label]): [string, Question] => [
    `${material}_height`,
    {
      label: `${label} fence`,
      labelsByAnswer: HEIGHT_LABELS,
      getAnswer: (job) =>
        listNewSegments(getPlan(job))
          .filter(({ style }) => getMaterialAnswer(style) === material)
          .map(({ heightFt }) => String(heightFt)),
    },
  ]),
);
