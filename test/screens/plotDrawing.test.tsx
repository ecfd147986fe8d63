import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createPlan, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import {
  addGate,
  beginDrag,
  beginHold,
  dragPlan,
  getCanvasScale,
  getTotals,
  getViewPoint,
  longPressPlan,
  openPlot,
  openSegmentList,
  tapLabel,
  tapPlan,
} from './canvas';
import { advanceTime, enterText, pressControl } from './renderApp';

const openEmptyGrid = () => openPlot(createGridJob({ plan: EMPTY_PLAN }));

describe('posts', () => {
  test('three taps total 70.0 ft', async () => {
    await openEmptyGrid();

    await tapPlan([0, 0], [30, 0], [30, 40]);

    expect(getTotals()).toBe('Total 70.0 ft, 2 segments, 0 gates');
  });

  test('Materials and Packet wait for a second post, and say so', async () => {
    await openEmptyGrid();

    await tapPlan([0, 0]);
    expect(screen.getByText(/needs 2 posts/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Packet')).toBeNull();

    await tapPlan([30, 0]);
    expect(screen.getByLabelText('Packet')).toBeOnTheScreen();
  });

  test('tapping the first post while drawing closes the loop', async () => {
    await openEmptyGrid();

    await tapPlan([0, 0], [30, 0], [30, 40], [0, 0]);

    expect(getTotals()).toBe('Total 120.0 ft, 3 segments, 0 gates');
  });

  test('a run continues from its first post once that is selected', async () => {
    await openPlot(createGridJob());

    await tapPlan([0, 0], [0, 25]);

    expect(getTotals()).toBe('Total 95.0 ft, 3 segments, 0 gates');
  });

  test('a new run is not joined to the previous one', async () => {
    await openPlot(createGridJob());

    await pressControl('New run');
    await tapPlan([0, 30], [10, 30]);

    expect(getTotals()).toBe('Total 80.0 ft, 3 segments, 0 gates');
  });

  test('a long press deletes a post', async () => {
    await openPlot(createGridJob());

    await longPressPlan([30, 0]);

    expect(getTotals()).toBe('Total 50.0 ft, 1 segment, 0 gates');
  });

  test('a held post is deleted only when the finger lifts', async () => {
    await openPlot(createGridJob());

    await beginHold([30, 0]);

    expect(screen.getByText('Let go to delete')).toBeOnTheScreen();
    expect(getTotals()).toMatch('2 segments');
  });

  test('a post that is held and then dragged moves', async () => {
    await openPlot(createGridJob());
    const hold = await beginHold([30, 40]);

    await dragPlan([30, 40], [30, 25]);
    await hold.release();

    expect(getTotals()).toBe('Total 55.0 ft, 2 segments, 0 gates');
  });

  test('a stray tap adds nothing to a fence that ends at the house', async () => {
    const job = createCoveredJob();
    const { readPlan } = await openPlot(job);

    await tapPlan([30, 10]);

    expect((await readPlan()).runs).toEqual(job.fence.design.runs);
  });

  test('a tap 15 points from the last post adds a post', async () => {
    await openEmptyGrid();
    await tapPlan([0, 0], [30, 0]);

    await tapPlan([30, 15 / getCanvasScale()]);

    expect(getTotals()).toMatch('2 segments');
  });

  test('a post is inserted where the segment was tapped', async () => {
    const { readPlan } = await openPlot(createGridJob());

    await tapPlan([10, 0]);
    await pressControl('Add post');

    expect((await readPlan()).runs[0].posts[1]).toMatchObject({ x: 10, y: 0 });
  });

  test('the back action clears the selection and stays on the plan', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPlot(createGridJob());
    await tapPlan([10, 0]);

    const [, handleBack] = addListener.mock.lastCall;
    act(() => void expect(handleBack()).toBe(true));

    expect(screen.queryByLabelText('Whole run')).toBeNull();
  });
});

describe('dragging', () => {
  test('the total and the readout follow the finger', async () => {
    await openPlot(createGridJob());

    await (await beginDrag([30, 40])).moveTo([30, 25]);

    expect(getTotals()).toBe('Total 55.0 ft, 2 segments, 0 gates');
    expect(within(screen.getByTestId('drag-readout')).getByText('25.0 ft')).toBeOnTheScreen();
  });

  test('a snap shows a guide and plays one haptic', async () => {
    const { services } = await openPlot(createGridJob());
    const drag = await beginDrag([30, 40]);
    await drag.moveTo([18, 30]);
    services.playSnapHaptic.mockClear();

    await drag.moveTo([29.5, 30]);
    await drag.moveTo([29.5, 28]);

    expect(screen.getByTestId('snap-guide')).toBeOnTheScreen();
    expect(services.playSnapHaptic).toHaveBeenCalledTimes(1);
  });

  test('a drag writes the job once, at its end', async () => {
    await openPlot(createGridJob());
    const countWrites = () =>
      AsyncStorage.setItem.mock.calls.filter(([key]) => key.startsWith('job:')).length;
    AsyncStorage.setItem.mockClear();

    const drag = await beginDrag([30, 40]);
    for (const y of [35, 30, 25]) await drag.moveTo([30, y]);
    expect(countWrites()).toBe(0);

    await drag.release();
    expect(countWrites()).toBe(1);
  });

  test('a drag frame renders only the moved post and its segment', async () => {
    await openPlot(createCoveredJob(), { MapView: null });
    const drag = await beginDrag([44, 54]);
    await drag.moveTo([36, 72]);
    const renderPath = jest.spyOn(Path.prototype, 'render');

    await drag.moveTo([34, 78]);

    expect(renderPath).toHaveBeenCalledTimes(2);
    renderPath.mockRestore();
  });

  test('a drag is one step to undo and redo', async () => {
    await openPlot(createGridJob());
    const drag = await beginDrag([30, 40]);
    for (const y of [35, 30, 25]) await drag.moveTo([30, y]);
    await drag.release();

    await pressControl('Undo');
    expect(getTotals()).toMatch('Total 70.0 ft');

    await pressControl('Redo');
    expect(getTotals()).toMatch('Total 55.0 ft');
  });

  test('a drag from a post does not pan, even before the JavaScript thread hears of it', async () => {
    await openPlot(createGridJob());
    const initialPoint = getViewPoint([30, 40]);
    const { onBegin, onChange, onFinalize } = getByGestureTestId('canvas-pan').handlers;

    onBegin(initialPoint);
    onChange({ changeX: 200, changeY: 0 });
    onFinalize();
    await advanceTime(20);

    expect(getViewPoint([30, 40])).toEqual(initialPoint);
  });

  test('an interrupted drag changes nothing', async () => {
    await openPlot(createGridJob());
    const drag = await beginDrag([30, 40]);
    await drag.moveTo([30, 25]);

    await drag.cancel();

    expect(getTotals()).toMatch('Total 70.0 ft');
  });

  test('a 6 ft segment is marked while it is dragged into the front yard', async () => {
    await openPlot(createCoveredJob());
    const drag = await beginDrag([44, 54]);
    expect(screen.queryByTestId('failing-fence')).toBeNull();

    await drag.moveTo([51, 12]);

    expect(screen.getByTestId('failing-fence')).toBeOnTheScreen();
  });

  test('a selected segment moves sideways and its neighbor follows', async () => {
    await openPlot(createGridJob());
    await tapPlan([30, 30]);

    await dragPlan([30, 30], [25, 33]);

    expect(getTotals()).toMatch('Total 65.0 ft');
  });

  test('a selected run moves as a whole', async () => {
    const { readPlan } = await openPlot(createGridJob());
    await tapPlan([10, 0]);
    await pressControl('Whole run');

    await dragPlan([10, 0], [13, 4]);

    expect((await readPlan()).runs[0].posts).toMatchObject([
      { x: 3, y: 4 },
      { x: 33, y: 4 },
      { x: 33, y: 44 },
    ]);
  });

  test('the first-use hint goes away after a drag', async () => {
    await openPlot(createGridJob());
    expect(screen.getByText(/hold to delete/)).toBeOnTheScreen();

    await dragPlan([30, 40], [30, 25]);
    await pressControl('Post');

    expect(screen.queryByText(/hold to delete/)).toBeNull();
  });
});

describe('typed values', () => {
  test('a tapped length takes feet and inches', async () => {
    await openPlot(createGridJob());

    await tapLabel('40.0 ft');
    await enterText('Length', '58’6”');
    await pressControl('Save');

    expect(getTotals()).toMatch('Total 88.5 ft');
  });

  test('a length opens as its label shows it, and stays exact when saved unedited', async () => {
    const { readPlan } = await openPlot(createGridJob());
    await tapLabel('40.0 ft');
    await enterText('Length', '10.44');
    await pressControl('Save');
    const { runs } = await readPlan();

    await tapLabel('10.4 ft');
    expect(screen.getByDisplayValue('10.4')).toBeOnTheScreen();
    await pressControl('Save');

    expect((await readPlan()).runs).toEqual(runs);
  });

  test('an unreadable length gets an inline error', async () => {
    await openPlot(createGridJob());

    await tapLabel('40.0 ft');
    await enterText('Length', 'long');
    await pressControl('Save');

    expect(screen.getByText(/^Enter feet/)).toBeOnTheScreen();
  });

  test('a segment takes its own height', async () => {
    await openPlot(createGridJob());

    await tapLabel('30.0 ft');
    await pressControl(/^Decrease height/);
    await pressControl('Save');

    expect(screen.getByText(/^A 30.0 ft · 5 ft/)).toBeOnTheScreen();
  });

  test('the segment list adds a segment by length and direction', async () => {
    const { readPlan } = await openPlot(createGridJob());

    await openSegmentList();
    await pressControl('Add a segment');
    await enterText('Length', '12');
    await pressControl('Left', 'radio');
    await pressControl('Add segment');

    expect((await readPlan()).runs[0].posts[3]).toMatchObject({ x: 18, y: 40 });
  });

  test('the segment list moves a run by distance and direction', async () => {
    const { readPlan } = await openPlot(createGridJob());

    await openSegmentList();
    await pressControl(/^Move the whole run/);
    await enterText('Distance', '5');
    await pressControl('Left', 'radio');
    await pressControl('Move');

    expect((await readPlan()).runs[0].posts).toMatchObject([
      { x: -5, y: 0 },
      { x: 25, y: 0 },
      { x: 25, y: 40 },
    ]);
  });

  test('a new run starts at its typed distances from the lot lines', async () => {
    const plan = createPlan(
      [
        [2, 60],
        [2, 100],
      ],
      { site: createSite() },
    );
    const { readPlan } = await openPlot(createGridJob({ plan }));

    await pressControl('New run');
    await openSegmentList();
    await pressControl('Add a segment');
    await enterText('Length', '12');
    await enterText('Distance from the front lot line', '70');
    await enterText('Distance from the left lot line', '20');
    await pressControl('Add segment');

    expect((await readPlan()).runs[1].posts).toMatchObject([
      { x: expect.closeTo(20), y: expect.closeTo(70) },
      { x: expect.closeTo(20), y: expect.closeTo(82) },
    ]);
  });

  test('an empty grid starts from a typed side', async () => {
    await openEmptyGrid();

    await pressControl('Type a side');
    await enterText('Length', '30');
    await pressControl('Add segment');

    expect(getTotals()).toBe('Total 30.0 ft, 1 segment, 0 gates');
  });

  test('a long segment list shows one page at a time', async () => {
    const plan = createPlan(Array.from({ length: 30 }, (_, index) => [index * 10, 0]));
    await openPlot(createGridJob({ plan }));
    await openSegmentList();

    await pressControl('Next page');

    expect(screen.getAllByText(/^Segment [A-Z]+$/)).toHaveLength(3);
  });
});

describe('gates', () => {
  test('a 4 ft gate is counted', async () => {
    await openPlot(createGridJob());

    await addGate('4');

    expect(getTotals()).toBe('Total 70.0 ft, 2 segments, 1 gate');
  });

  test('after a gate is added, a tapped length opens its segment', async () => {
    await openPlot(createGridJob());
    await addGate('4');

    await tapLabel('40.0 ft');

    expect(screen.getByText('Segment B')).toBeOnTheScreen();
  });

  test('an 18 ft gate is rejected with an inline error', async () => {
    await openPlot(createGridJob());

    await addGate('18');

    expect(screen.getByText('A gate must be 2 to 16 ft wide.')).toBeOnTheScreen();
    expect(getTotals()).toMatch('0 gates');
  });

  test('a tapped gate changes its width, type and swing', async () => {
    const { readPlan } = await openPlot(createCoveredJob());

    await tapPlan([9, 54]);
    await enterText('Width in feet', '10');
    await pressControl('Outward', 'radio');
    await pressControl('Save gate');

    expect((await readPlan()).gates).toMatchObject([
      { widthFt: 10, kind: 'double', swingSide: 'left' },
    ]);
  });

  test('a gate moves to a typed distance from the nearer end', async () => {
    const { readPlan } = await openPlot(createGridJob());
    await pressControl('Gate');
    await tapPlan([22, 0]);

    await enterText('Distance from the right end', '2');
    await pressControl('Add gate');

    expect((await readPlan()).gates).toMatchObject([{ offsetFt: 24, widthFt: 4 }]);
  });

  test('a gate drags along its segment', async () => {
    const { readPlan } = await openPlot(createCoveredJob());

    await dragPlan([9, 54], [7, 60]);

    expect((await readPlan()).gates).toMatchObject([{ startPostId: 'a0', offsetFt: 7 }]);
  });

  test('a gate that loses its post is marked until it is moved to another segment', async () => {
    await openPlot(createCoveredJob());
    await longPressPlan([16, 54]);
    expect(screen.getByTestId('invalid-gate')).toBeOnTheScreen();

    await pressControl('Fix');
    await pressControl('Move gate');
    await tapPlan([30, 118]);
    await pressControl('Save gate');

    expect(getTotals()).toBe('Total 198.0 ft, 4 segments, 1 gate');
  });
});
