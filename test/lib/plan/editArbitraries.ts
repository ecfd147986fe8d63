import * as fc from 'fast-check';

import type { Plan } from '@/lib/model/plan';
import { addSegment, setSegmentBearing } from '@/lib/plan/directions';
import { isRefusal } from '@/lib/plan/editResult';
import { deleteGate, moveGate, proposeGate, resizeGate, saveGate } from '@/lib/plan/gates';
import { addLotLineFence } from '@/lib/plan/lotLineFence';
import {
  createPost,
  deletePost,
  extendRun,
  insertPost,
  movePost,
  startRun,
} from '@/lib/plan/postEdits';
import { setReplacedFence } from '@/lib/plan/replacedFence';
import { closeRun, deleteRun, moveRun } from '@/lib/plan/runEdits';
import {
  changeSegments,
  deleteSegment,
  setRunStatus,
  setSegmentLength,
} from '@/lib/plan/segmentEdits';
import { listPosts, listSegments } from '@/lib/plan/segments';
import { setLotLineRole } from '@/lib/plan/siteEdits';
import { snapPoint, snapToSegment } from '@/lib/plan/snapping';
import { dragStructureCorner } from '@/lib/plan/structureEdits';

import { proposeYard } from './support';

/** Each edit returns undefined when the plan has nothing for it to act on. */
const EDITS = {
  startRun: (plan, { point }) => startRun(plan, createPost(point)),
  extendRun: (plan, { end, point }) =>
    end &&
    extendRun(
      plan,
      end.id,
      createPost(snapPoint(plan, point, { pointsPerFoot: 2, fromPostId: end.id }).point),
    ),
  insertPost: (plan, { segment, point }) =>
    segment && insertPost(plan, segment.id, createPost(snapToSegment(segment, point))),
  movePost: (plan, { post, point }) =>
    post &&
    movePost(
      plan,
      post.id,
      snapPoint(plan, point, { pointsPerFoot: 2, movingPostId: post.id }).point,
    ),
  joinEnds: (plan, { end }) => end && movePost(plan, end.id, plan.runs[0].posts[0]),
  deletePost: (plan, { post }) => post && deletePost(plan, post.id),
  closeRun: (plan, { run }) => run && closeRun(plan, run.id),
  moveRun: (plan, { run, point }) => run && moveRun(plan, run.id, point),
  deleteRun: (plan, { run }) => run && deleteRun(plan, run.id),
  toggleExisting: (plan, { run }) =>
    run &&
    setRunStatus(
      plan,
      run.id,
      run.posts[0].segmentSettings?.constructionStatus ? 'new' : 'existing',
    ),
  setLength: (plan, { segment, sizeFt }) =>
    segment && setSegmentLength(plan, segment.id, sizeFt * 4),
  replaceFence: (plan, { segment }) => segment && setReplacedFence(plan, segment, 'chain_link'),
  setHeight: (plan, { segment, sizeFt }) =>
    segment && changeSegments(plan, [segment.id], { heightFt: sizeFt }),
  setBearing: (plan, { segment, index }) =>
    segment && setSegmentBearing(plan, segment.id, (index % 8) * 45),
  addSegment: (plan, { end, sizeFt, index }) =>
    addSegment(plan, end?.id ?? null, {
      lengthFt: sizeFt,
      bearingDeg: index % 2 ? index : (index % 8) * 45,
    }),
  deleteSegment: (plan, { segment }) => segment && deleteSegment(plan, segment.id),
  addGate: (plan, { segment, point, sizeFt }) =>
    segment && saveGate(plan, proposeGate(plan, segment, point, sizeFt)),
  moveGate: (plan, { gate, point }) => gate && moveGate(plan, gate.id, point),
  resizeGate: (plan, { gate, sizeFt }) => gate && saveGate(plan, resizeGate(plan, gate, sizeFt)),
  deleteGate: (plan, { gate }) => gate && deleteGate(plan, gate.id),
  fenceBackYard: (plan, { index }) =>
    proposeYard(
      plan,
      { getOffset: () => index % 3 },
      ['rear_corners', 'front_corners', 'whole_lot'][(index % 5) % 3],
    ),
  fenceLotLine: (plan, { index }) => addLotLineFence(plan, index % 4, index % 3),
  setFront: (plan, { index }) => setLotLineRole(plan, index % 4, 'front'),
  resizeHouse: (plan, { index, point }) => dragStructureCorner(plan, 'house1', index % 4, point),
};

const coordinates = fc.integer({ min: -200, max: 1400 }).map((tenths) => tenths / 10);

export const editSequences = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    index: fc.nat(359),
    point: fc.record({ x: coordinates, y: coordinates }),
    sizeFt: fc.nat(36).map((halves) => halves / 2),
  }),
  { maxLength: 30, size: 'max' },
);

/** Applies one entry of `editSequences`. A refused edit leaves the plan as it is. */
export function applyEdit(plan: Plan, edit): Plan {
  const selectItem = (items) => items[edit.index % items.length];
  const result = EDITS[edit.name](plan, {
    ...edit,
    run: selectItem(plan.runs),
    post: selectItem(listPosts(plan)),
    end: selectItem(plan.runs.flatMap(({ posts }) => [posts[0], posts.at(-1)])),
    segment: selectItem(listSegments(plan)),
    gate: selectItem(plan.gates),
  });
  return !result || isRefusal(result) ? plan : result;
}
