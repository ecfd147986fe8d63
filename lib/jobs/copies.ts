import { EMPTY_DOCUMENTS } from '@/lib/model/documents';
import type { Fence } from '@/lib/model/fence';
import { createJob, getPlan, type Job } from '@/lib/model/job';
import { EMPTY_PEOPLE } from '@/lib/model/people';
import type { Plan, Post } from '@/lib/model/plan';
import { findGateSegment } from '@/lib/plan/gates';
import { deleteSegment } from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';

/** Removes everything about the client. Only the contractor and the choice of sections stay. */
export function clearClient(job: Job): Job {
  const { excludedSectionIds, includesPrices } = job.documents;
  return {
    ...job,
    name: '',
    people: { ...EMPTY_PEOPLE, contractor: job.people.contractor },
    documents: { ...EMPTY_DOCUMENTS, excludedSectionIds, includesPrices },
  };
}

/** Removes the unit costs, labor rates and markup. The quote keeps what the client pays. */
export function removeCosts(job: Job): Job {
  const { quote } = job.documents;
  if (!quote) return job;
  return { ...job, documents: { ...job.documents, quote: { ...quote, costs: null } } };
}

function levelPost(post: Post): Post {
  if (!post.segmentSettings) return post;
  const { elevationChangeFt, slopeMethod, ...segmentSettings } = post.segmentSettings;
  return { ...post, segmentSettings };
}

/** The fence without what the previous yard made of it: old fence, slopes and changed quantities. */
function getReusableFence(job: Job): Fence {
  const original = getPlan(job);
  const plan = listSegments(original)
    .filter(({ isNew }) => !isNew)
    .reduce<Plan>((result, { id }) => deleteSegment(result, id), original);
  return {
    ...job.fence,
    design: {
      ...job.fence.design,
      runs: plan.runs.map((run) => ({ ...run, posts: run.posts.map(levelPost) })),
      gates: plan.gates.filter((gate) => findGateSegment(plan, gate)),
    },
    takeoffInputs: { ...job.fence.takeoffInputs, overrides: {}, usesLocalPostDepth: true },
  };
}

/** "Another option for this address". */
export function createOptionCopy(job: Job): Job {
  const { id, createdAt, updatedAt } = createJob();
  return { ...job, id, createdAt, updatedAt, documents: { ...job.documents, quote: null } };
}

/** "Same fence, new client". */
export function createNewClientCopy(job: Job): Job {
  const { people, documents } = clearClient(job);
  return { ...createJob(), fence: getReusableFence(job), people, documents };
}
