import type { Fence } from '../fence';
import { DEFAULT_STYLE } from '../fenceStyle';
import type { Gate, Post, Run } from '../plan';
import type { Format1Job } from './format1Schema';
import { migrateTakeoffInputs } from './format1Takeoff';

type Format1Plan = Format1Job['plan'];

function migrateRun({ id, posts, isClosed, isExisting }: Format1Plan['runs'][number]): Run {
  const migratedPosts = posts.map(({ segmentHeightFt, ...post }, index): Post => {
    const hasSegment = isClosed || index < posts.length - 1;
    if (!hasSegment || (!isExisting && segmentHeightFt === undefined)) return post;
    return {
      ...post,
      segmentSettings: {
        ...(segmentHeightFt !== undefined && { heightFt: segmentHeightFt }),
        ...(isExisting && { constructionStatus: 'existing' }),
      },
    };
  });
  return { id, posts: migratedPosts, isClosed };
}

function migrateGate(gate: Format1Plan['gates'][number], { runs }: Format1Plan): Gate {
  const isExisting = runs.some(
    (run) => run.isExisting && run.posts.some(({ id }) => id === gate.startPostId),
  );
  return { ...gate, styleId: null, isSelfClosing: false, isSelfLatching: false, isExisting };
}

export function migrateFence(job: Format1Job): Fence {
  const { plan, packet } = job;
  const { heightFt, materialId, postSpacingFt } = plan;
  return {
    design: {
      runs: plan.runs.map(migrateRun),
      gates: plan.gates.map((gate) => migrateGate(gate, plan)),
      heightFt,
      styles: [{ ...DEFAULT_STYLE, materialId, postSpacingFt }],
    },
    takeoffInputs: migrateTakeoffInputs(job),
    isFinishedSideOut: packet.isFinishedSideOut,
  };
}
