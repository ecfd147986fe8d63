import type { Fence } from '../fence';
import type { Format1Job } from './format1Schema';

export function migrateFence(job: Format1Job): Fence {
  const { site, ...design } = job.plan;
  return {
    design,
    takeoffInputs: job.takeoffInputs,
    isFinishedSideOut: job.packet.isFinishedSideOut,
  };
}
