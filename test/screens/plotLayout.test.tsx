import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMapScale } from '@/lib/drawing/viewportCamera';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { StalledMapView } from '@/test/fakes/MapView';
import { createFakeNetwork } from '@/test/fakes/services';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createLot, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import {
  countDrawnPosts,
  getCanvasScale,
  getTotals,
  openPlot,
  resizeWindow,
  tapPlan,
} from './canvas';
import { advanceTime, enterText, pressControl, readStoredJob, renderApp } from './renderApp';

function openEmptyLot(site = createSite()) {
  return openPlot(createCoveredJob({ plan: { ...EMPTY_PLAN, site } }));
}

async function openOffsetSheet() {
  await pressControl('New run');
  await pressControl('Along a lot line');
  await pressControl('2 ft inside');
}

async function editSettings() {
  await pressControl(/^Fence settings/);
  await enterText('Height in feet', '4');
  await pressControl('Vinyl', 'radio');
  await pressControl('Every 6 ft', 'radio');
  await enterText('Job name', 'Dog run');
}

describe('basemap', () => {
  test('the lot is drawn over imagery centered on it', async () => {
    await openEmptyLot();

    expect(screen.getByTestId('lot-outline')).toBeOnTheScreen();
    expect(screen.queryByTestId('grid')).toBeNull();
    expect(screen.getByTestId('map-view').props.camera).toMatchObject({
      center: [expect.closeTo(42.38, 3), expect.closeTo(-82.93, 3)],
      headingDeg: 20,
    });
  });

  test('the north arrow turns against the plan’s heading', async () => {
    await openEmptyLot();

    expect(screen.getByTestId('north-arrow')).toHaveStyle({ transform: [{ rotate: '-20deg' }] });
  });

  test('offline, the grid shows with the posts and the lot lines', async () => {
    await openPlot(createCoveredJob(), { subscribeToNetwork: createFakeNetwork(false) });

    expect(screen.getByTestId('grid')).toBeOnTheScreen();
    expect(screen.getByTestId('lot-outline')).toBeOnTheScreen();
    expect(countDrawnPosts()).toBe(6);
  });

  test('the grid stays, with a note, when tiles never load', async () => {
    await openPlot(createCoveredJob(), { MapView: StalledMapView });

    await advanceTime(10_000);

    expect(screen.getByTestId('grid')).toBeOnTheScreen();
    expect(screen.getByText('Imagery didn’t load')).toBeOnTheScreen();
  });

  test('the plan keeps its scale when the imagery times out', async () => {
    await openPlot(createCoveredJob(), { MapView: StalledMapView });
    const expectedScale = getCanvasScale();

    await advanceTime(10_000);

    expect(getCanvasScale()).toBe(expectedScale);
  });

  test('tiles that load after the timeout replace the grid', async () => {
    await openPlot(createCoveredJob(), { MapView: StalledMapView });
    await advanceTime(10_000);

    fireEvent(screen.getByTestId('map-view'), 'tilesLoaded');

    expect(screen.queryByTestId('grid')).toBeNull();
  });

  test('the map’s camera follows a pan', async () => {
    await openPlot(createCoveredJob());
    const getCenter = () => screen.getByTestId('map-view').props.camera.center;
    await advanceTime(500);
    const initialCenter = getCenter();

    getByGestureTestId('canvas-pan').handlers.onChange({ changeX: 20, changeY: 0 });
    await advanceTime(50);

    expect(getCenter()).not.toEqual(initialCenter);
  });

  test('the drawing stops above the map’s logo', async () => {
    await openPlot(createCoveredJob());

    const { padding } = screen.getByTestId('map-view').props;

    expect(screen.getByTestId('drawing-clip')).toHaveStyle({ bottom: padding.vertical + 30 });
  });

  test('the toggle switches to the grid and back', async () => {
    await openPlot(createCoveredJob());

    await pressControl('Show the grid');
    expect(screen.queryByTestId('map-view')).toBeNull();

    await pressControl('Show satellite imagery');
    expect(screen.queryByTestId('grid')).toBeNull();
  });

  test('a fitted view stays within the imagery’s detail', async () => {
    const job = createCoveredJob();
    await openPlot(job);

    fireEvent(screen.getByTestId('map-view'), 'zoomClamped', 19);

    expect(getCanvasScale()).toBeCloseTo(getMapScale(job.property.origin, 19));
    expect(screen.queryByTestId('grid')).toBeNull();
  });

  test('zooming in past the imagery’s detail shows the grid', async () => {
    await openPlot(createCoveredJob());

    await pressControl('More');
    await pressControl('Zoom in');

    expect(screen.getByTestId('grid')).toBeOnTheScreen();
    expect(screen.getByText('Zoom out for imagery')).toBeOnTheScreen();
  });
});

describe('credits', () => {
  function openWithCredit(credit) {
    const job = createCoveredJob();
    return openPlot(changeJob(job, { parcel: { ...job.property.parcel, credit } }));
  }

  test('the city and the credits take one line until they are tapped', async () => {
    await openWithCredit('Sample County');
    const getLineCount = () => screen.getByText(/^Sampleton.*Sample County/s).props.numberOfLines;
    expect(getLineCount()).toBe(1);

    await pressControl(/^Sampleton/);

    expect(getLineCount()).toBeUndefined();
  });

  test('a copyright notice is never shortened', async () => {
    await openWithCredit('Copyright Sample County.');

    expect(screen.getByText('Copyright Sample County.').props.numberOfLines).toBeUndefined();
  });
});

describe('proposals', () => {
  test('a chosen picture fences the back yard clear of the setback', async () => {
    await openEmptyLot();

    await pressControl('Fence the back yard');
    await pressControl(/^From the back of the house/);

    expect(getTotals()).toBe('Total 212.0 ft, 5 segments, 1 gate');
  });

  test('the whole lot carries a caution when the front yard limit is not on file', async () => {
    const plan = { ...EMPTY_PLAN, site: createSite() };
    await openPlot(createCoveredJob({ city: createCity({ rules: [] }), plan }));

    await pressControl('Fence the back yard');

    expect(screen.getByLabelText(/Ask the city how tall/)).toHaveAccessibleName(/^The whole lot/);
  });

  test('with no lot, the proposal leads to entering one', async () => {
    await openPlot(createGridJob({ plan: EMPTY_PLAN }));

    await pressControl('Fence the back yard');

    expect(screen.getPathname()).toMatch(/lot$/);
  });

  test('a new run along lot lines joins tapped sides at the chosen offset', async () => {
    const { readPlan } = await openEmptyLot();

    await openOffsetSheet();
    await enterText('Distance in feet', '5');
    await pressControl('Save');
    await tapPlan([60, 90], [15, 120]);

    expect(getTotals()).toBe('Total 160.0 ft, 2 segments, 0 gates');
    expect((await readPlan()).runs).toHaveLength(1);
  });

  test('an offset of 500 ft is refused in its sheet', async () => {
    await openEmptyLot();

    await openOffsetSheet();
    await enterText('Distance in feet', '500');
    await pressControl('Save');

    expect(screen.getByText('Enter a distance from 0 to 200 ft.')).toBeOnTheScreen();
  });

  test('a screen reader fences a lot line by its name', async () => {
    await openEmptyLot();
    await pressControl('New run');
    await pressControl('Along a lot line');

    fireEvent(screen.getByLabelText('Fence drawing'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Fence the rear lot line' },
    });

    expect(getTotals()).toBe('Total 56.0 ft, 1 segment, 0 gates');
  });
});

describe('site', () => {
  test('a side of unknown role is asked about by name', async () => {
    const lot = createLot(['front', 'unknown', 'side_rear', 'side_rear']);
    await openEmptyLot(createSite({ lot }));
    expect(screen.getByText('Is the right side on a street?')).toBeOnTheScreen();

    await pressControl('Answer');

    expect(screen.getPathname()).toMatch(/lot$/);
  });

  test('a lot with neighbors on every side is asked for its front', async () => {
    await openEmptyLot(createSite({ lot: createLot(Array(4).fill('side_rear')) }));

    await pressControl('Mark it');

    expect(await screen.findByText('Tap the label of the side on your street.')).toBeOnTheScreen();
  });

  test('a run marked as existing is drawn but not counted', async () => {
    await openPlot(createGridJob());

    await tapPlan([10, 0]);
    await pressControl('Whole run');
    await pressControl('Mark as existing');

    expect(getTotals()).toMatch('Total 0.0 ft');
    expect(countDrawnPosts()).toBe(3);
  });
});

describe('settings and layout', () => {
  test('the settings sheet saves the height, material, spacing and name', async () => {
    const job = createGridJob();
    await openPlot(job);
    await editSettings();

    await pressControl('Save');

    expect(await readStoredJob(job.id)).toMatchObject({
      name: 'Dog run',
      fence: { design: { heightFt: 4, styles: [{ materialId: 'vinyl', postSpacingFt: 6 }] } },
    });
  });

  test('text typed in a sheet survives unfolding', async () => {
    await openPlot(createGridJob());
    await editSettings();

    act(() => resizeWindow(1100, 700));

    expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Dog run');
  });

  test('the yard view replaces the tools with the styles', async () => {
    await openPlot(createGridJob());

    await pressControl('Yard view');

    expect(screen.getByTestId('yard-view')).toBeOnTheScreen();
    expect(screen.getByText('6 ft high · 70.0 ft')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Gate')).toBeNull();
  });

  test('a typed height over 12 ft is refused', async () => {
    await openPlot(createGridJob());

    await pressControl(/^Fence settings/);
    await enterText('Height in feet', '13');
    await pressControl('Save');

    expect(screen.getByText(/2 (to|and) 12 ft/)).toBeOnTheScreen();
  });

  test('unfolding shows the side panel and keeps the viewport and the selection', async () => {
    await openPlot(createCoveredJob());
    await tapPlan([58, 100]);
    const { camera } = screen.getByTestId('map-view').props;

    act(() => resizeWindow(1100, 700));
    fireEvent(screen.getByTestId('workspace'), 'layout', {
      nativeEvent: { layout: { width: 740, height: 700 } },
    });

    expect(screen.getByText('Material')).toBeOnTheScreen();
    expect(screen.getByTestId('map-view').props.camera).toEqual(camera);
    expect(screen.getByLabelText('Delete segment')).toBeOnTheScreen();
  });

  test('a link to a check shows its reason', async () => {
    const job = createCoveredJob({ plan: createBackYardPlan({ heightFt: 8 }) });
    const [check] = evaluateRules(job);

    await renderApp({ url: `/jobs/${job.id}/plot?checkId=${check.id}`, jobs: [job] });

    expect(screen.getByText(check.reason)).toBeOnTheScreen();
  });
});

test('a job whose lot is not loaded offers its lookup', async () => {
  await openPlot(
    createGridJob({ addressText: '100 Sample St, Sampleton, MI', missingData: ['lot'] }),
  );

  await pressControl('Load');

  expect(screen.getPathname()).toMatch(/lookup$/);
});
