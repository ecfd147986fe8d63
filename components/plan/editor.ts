// What the Plot and Lot editors share.
import { router } from 'expo-router';
import type { StoreApi } from 'zustand';

import { getJobHref, type JobScreenName } from '@/components/navigation/routes';
import { getPlanBounds } from '@/lib/drawing/fenceGeometry';
import { type Bounds, getBounds } from '@/lib/geometry/bounds';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { listPageCorners } from '@/lib/site/survey';

import type { CanvasView } from './canvas/useCanvasLayout';

export type PlanEditorState = {
  selection: object | null;
  sheet: object | null;
  view: CanvasView;
};

/** The saved job, and the state of its screen, which is not saved. */
export type PlanEditor<State extends PlanEditorState> = { job: Job; store: StoreApi<State> };

const EMPTY_PLAN_BOUNDS: Bounds = { minX: -10, minY: -10, maxX: 50, maxY: 60 };

/** The extent of the drawing or, while nothing is drawn, of the survey. */
export function getFitBounds(plan: Plan): Bounds {
  const { survey } = plan.site;
  return getPlanBounds(plan) ?? (survey ? getBounds(listPageCorners(survey)) : EMPTY_PLAN_BOUNDS);
}

export function fitToPlan<State extends PlanEditorState>(
  { job, store }: PlanEditor<State>,
  plan = getPlan(job),
): void {
  store.setState((state) => ({ ...state, view: { kind: 'fitted', bounds: getFitBounds(plan) } }));
}

export function openSheet<State extends PlanEditorState>(
  { store }: PlanEditor<State>,
  sheet: NonNullable<State['sheet']>,
): void {
  store.setState((state) => ({ ...state, sheet }));
}

export function closeSheet<State extends PlanEditorState>({ store }: PlanEditor<State>): void {
  store.setState((state) => ({ ...state, sheet: null }));
}

/** Clears the selection and the sheet first, because the editor stays mounted under the new screen. */
export function openJobScreen<State extends PlanEditorState>(
  { job, store }: PlanEditor<State>,
  screenName: JobScreenName,
  params?: Record<string, string>,
): void {
  store.setState((state) => ({ ...state, selection: null, sheet: null }));
  router.navigate(getJobHref(job.id, screenName, params));
}
