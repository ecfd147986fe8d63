import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { OVERSCAN } from '@/components/plan/canvas/useCanvasLayout';
import { getPlan, type Job } from '@/lib/model/job';
import type { Services } from '@/lib/services/types';

import { advanceTime, enterText, pressControl, readStoredJob, renderApp } from './renderApp';

/** A position on the plan, in feet. */
type Position = [x: number, y: number];

export function resizeWindow(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

/** Opens the Plot screen of `job` in a phone-sized window. */
export async function openPlot(job: Job, overrides?: Partial<Services>) {
  resizeWindow(390, 844);
  const url = `/jobs/${job.id}/plot`;
  const services = await renderApp({ url, jobs: [job], services: overrides });
  return { services, readPlan: async () => getPlan(await readStoredJob(job.id)) };
}

/** The header as it is spoken: "Total 70.0 ft, 2 segments, 0 gates". */
export function getTotals() {
  const { props } = screen.getByLabelText(/^Total /, { includeHiddenElements: true });
  return props['aria-label'];
}

/** Points per foot, read from the scale bar. */
export function getCanvasScale() {
  const { width } = StyleSheet.flatten(screen.getByTestId('scale-bar').props.style);
  return width / parseFloat(screen.getByTestId('scale-length').props.children);
}

/** The number of circles in the paths of posts. */
export function countDrawnPosts() {
  return screen.getAllByTestId('posts').flatMap(({ props }) => props.d.match(/M/g)).length;
}

export function getViewPoint([x, y]: Position) {
  const scale = getCanvasScale();
  const { minX, minY } = screen.getByTestId('site-drawing').props;
  return { x: x * scale - minX - OVERSCAN, y: -y * scale - minY - OVERSCAN };
}

/** Unlike fireGestureHandler, this can leave a gesture unfinished. */
async function emitDragEvent(event, gestureId = 'canvas-drag') {
  const { handlerTag } = getByGestureTestId(gestureId);
  const name = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  act(() => DeviceEventEmitter.emit(name, { handlerTag, numberOfPointers: 1, ...event }));
  await advanceTime(0);
}

async function pressViewPoint(gestureId: string, point) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  await emitDragEvent({ ...point, oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitDragEvent({ ...point, oldState: State.BEGAN, state: State.FAILED });
  const events = states.map((state) => ({ ...point, state }));
  act(() => fireGestureHandler(getByGestureTestId(gestureId), events));
  await advanceTime(0);
}

export async function tapPlan(...positions: Position[]) {
  for (const position of positions) await pressViewPoint('canvas-tap', getViewPoint(position));
}

export function longPressPlan(position: Position) {
  return pressViewPoint('canvas-long-press', getViewPoint(position));
}

/** Taps the first label on the canvas that contains `text`. */
export function tapLabel(text: string) {
  const [label] = screen.getAllByTestId(new RegExp(`^label-.*${text}`));
  const { left, top, width, height } = StyleSheet.flatten(label.props.style);
  const center = { x: left + width / 2 - OVERSCAN, y: top + height / 2 - OVERSCAN };
  return pressViewPoint('canvas-tap', center);
}

/** Rests a finger on `position` until the long press starts. */
export async function beginHold(position: Position) {
  const emitHoldEvent = (oldState, state) =>
    emitDragEvent({ ...getViewPoint(position), oldState, state }, 'canvas-long-press');
  await emitHoldEvent(State.UNDETERMINED, State.BEGAN);
  await emitHoldEvent(State.BEGAN, State.ACTIVE);
  return { release: () => emitHoldEvent(State.ACTIVE, State.END) };
}

/** Puts a finger down at `start` and leaves it there. */
export async function beginDrag(start: Position) {
  const point = getViewPoint(start);
  await emitDragEvent({ ...point, oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitDragEvent({ ...point, oldState: State.BEGAN, state: State.ACTIVE });
  return {
    moveTo: (target: Position) => emitDragEvent({ ...getViewPoint(target), state: State.ACTIVE }),
    release: () => emitDragEvent({ oldState: State.ACTIVE, state: State.END }),
    cancel: () => emitDragEvent({ oldState: State.ACTIVE, state: State.CANCELLED }),
  };
}

export async function dragPlan(start: Position, end: Position) {
  const drag = await beginDrag(start);
  await drag.moveTo(end);
  await drag.release();
}

/** Adds a gate with the Gate tool, centered on `position`. */
export async function addGate(widthText: string, position: Position = [15, 0]) {
  await pressControl('Gate');
  await tapPlan(position);
  await enterText('Width in feet', widthText);
  await pressControl('Add gate');
}

export async function openSegmentList() {
  fireEvent(screen.getByLabelText('Fence drawing'), 'accessibilityTap');
  await advanceTime(0);
}
