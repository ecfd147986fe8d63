import {
  drawFenceElevation,
  drawGateElevation,
  type ElevationOptions,
} from '@/lib/drawing/elevation';
import type { Drawing } from '@/lib/drawing/shapes';
import { buildFenceModel } from '@/lib/materials/fenceModel';
import { getPlan, type Job } from '@/lib/model/job';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { formatFeet } from '@/lib/text/format';

type ElevationView = { label: string; heightFt: number; draw(options: ElevationOptions): Drawing };

/** One view for each fence height and each distinct gate. Labels are unique. */
export function listElevationViews(job: Job): ElevationView[] {
  const plan = getPlan(job);
  const { takeoffInputs } = job.fence;
  const heightsFt = listFenceHeights(plan).reverse();
  const fenceViews = heightsFt.map((heightFt): ElevationView => ({
    label: `${formatFeet(heightFt)} fence`,
    heightFt,
    draw: (options) => drawFenceElevation(plan, takeoffInputs, heightFt, options),
  }));
  const gateViews = buildFenceModel(plan).gates.map((sizedGate): ElevationView => {
    const { gate, heightFt } = sizedGate;
    const noun = gate.kind === 'double' ? 'double gate' : 'gate';
    const heightText = heightsFt.length > 1 ? `, ${formatFeet(heightFt)} high` : '';
    return {
      label: `${formatFeet(gate.widthFt)} ${noun}${heightText}`,
      heightFt,
      draw: (options) => drawGateElevation(plan, takeoffInputs, sizedGate, options),
    };
  });
  return [...new Map([...fenceViews, ...gateViews].map((view) => [view.label, view])).values()];
}
