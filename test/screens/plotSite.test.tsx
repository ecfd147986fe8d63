import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { EMPTY_PLAN } from '@/lib/model/plan';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { StalledMapView } from '@/test/fakes/MapView';
import { createFakeNetwork } from '@/test/fakes/services';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createLot, createRectangle, createSite } from '@/test/fixtures/plans';

import {
  countDrawnPosts,
  dragPlan,
  getCanvasScale,
  getTotals,
  openPlot,
  resizeWindow,
  tapPlan,
} from './canvas';
import { advanceTime, enterText, pressControl, renderApp } from './renderApp';

function openEmptyLot(site = createSite()) {
  return openPlot(createCoveredJob({ plan: { ...EMPTY_PLAN, site } }));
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

  test('tiles that load after the timeout replace the grid', async () => {
    await openPlot(createCoveredJob(), { MapView: StalledMapView });
    await advanceTime(10_000);

    fireEvent(screen.getByTestId('map-view'), 'tilesLoaded');

    expect(screen.queryByTestId('grid')).toBeNull();
  });

  test('a pan moves the map’s camera only on release', async () => {
    await openPlot(createCoveredJob());
    const getCamera = () => screen.getByTestId('map-view').props.camera;
    const initialCamera = getCamera();
    const { onChange, onFinalize } = getByGestureTestId('canvas-pan').handlers;

    onChange({ changeX: 200, changeY: 0 });
    await advanceTime(20);
    expect(getCamera()).toEqual(initialCamera);

    onFinalize();
    await advanceTime(20);
    expect(getCamera().center).not.toEqual(initialCamera.center);
  });

  test('the toggle switches to the grid and back', async () => {
    await openPlot(createCoveredJob());

    await pressControl('Show the grid');
    expect(screen.queryByTestId('map-view')).toBeNull();

    await pressControl('Show satellite imagery');
    expect(screen.queryByTestId('grid')).toBeNull();
  });

  test('a clamped map keeps the canvas scale and gets a camera within its limit', async () => {
    await openPlot(createCoveredJob());
    const scale = getCanvasScale();

    fireEvent(screen.getByTestId('map-view'), 'zoomClamped', 19);

    expect(screen.getByTestId('map-view').props.camera.zoom).toBe(19);
    expect(getCanvasScale()).toBe(scale);
  });

  test('zooming in past the imagery’s detail shows the grid', async () => {
    await openPlot(createCoveredJob());

    for (let step = 0; step < 3; step++) await pressControl('Zoom in');

    expect(screen.getByTestId('grid')).toBeOnTheScreen();
    expect(screen.getByText('Zoom out for imagery')).toBeOnTheScreen();
  });
});

describe('proposals', () => {
  test('one tap fences the back yard clear of the setback', async () => {
    await openEmptyLot();

    await pressControl('Fence the back yard');

    expect(getTotals()).toBe('Total 212.0 ft, 5 segments, 0 gates');
  });

  test('with no lot and no house, the proposal asks for each', async () => {
    await openPlot(createGridJob({ plan: EMPTY_PLAN }));

    await pressControl('Fence the back yard');
    await enterText('Width along the street', '70');
    await enterText('Depth, front to back', '110');
    await pressControl('Save');
    await pressControl('Add the house');
    await pressControl('Fence the back yard');

    expect(getTotals()).toMatch('5 segments');
    expect(screen.getByText('Lot size entered by you')).toBeOnTheScreen();
  });

  test('the Lot line tool joins tapped sides at the chosen offset', async () => {
    const { readPlan } = await openEmptyLot();

    await pressControl('Lot line');
    await pressControl('2 ft inside');
    await pressControl('5 ft', 'radio');
    await pressControl('Save');
    await tapPlan([60, 90], [15, 120]);

    expect(getTotals()).toBe('Total 160.0 ft, 2 segments, 0 gates');
    expect((await readPlan()).runs).toHaveLength(1);
  });
});

describe('site', () => {
  test('a side of unknown role is asked about', async () => {
    const lot = createLot(['front', 'unknown', 'side_rear', 'side_rear']);
    const { readPlan } = await openEmptyLot(createSite({ lot }));

    await pressControl('Answer');
    await pressControl('A side street', 'radio');
    await enterText('Street name', 'Example Ave');
    await pressControl('Done');

    expect((await readPlan()).site.lot.lotLines[1]).toMatchObject({
      role: 'street_side',
      streetName: 'Example Ave',
    });
  });

  test('a tapped lot line takes an easement', async () => {
    const { readPlan } = await openEmptyLot();

    await pressControl('Site');
    await tapPlan([15, 120]);
    await pressControl(/^Easement/);
    await pressControl('10 ft', 'radio');
    await pressControl('Save');

    expect((await readPlan()).site.easements).toEqual([{ lotLineIndex: 2, widthFt: 10 }]);
  });

  test('the front yard line drags', async () => {
    const { readPlan } = await openEmptyLot();

    await pressControl('Site');
    await dragPlan([0, 25], [0, 35]);

    expect((await readPlan()).site.frontYardDepthFt).toBe(35);
  });

  test('the house moves by its body and resizes by a corner', async () => {
    const { readPlan } = await openEmptyLot();

    await pressControl('Site');
    await dragPlan([30, 40], [32, 45]);
    await dragPlan([46, 59], [50, 70]);

    expect((await readPlan()).site.structures[0].ring).toEqual(createRectangle(18, 30, 50, 70));
  });

  test('a run marked as existing is drawn but not counted', async () => {
    await openPlot(createGridJob());

    await pressControl('Site');
    await tapPlan([10, 0]);
    await pressControl('Mark as existing');

    expect(getTotals()).toMatch('Total 0.0 ft');
    expect(countDrawnPosts()).toBe(3);
  });
});

describe('settings and layout', () => {
  test('the settings sheet changes the height, material, spacing and name', async () => {
    await openPlot(createGridJob());

    await pressControl(/^Fence settings/);
    await pressControl('4 ft', 'radio');
    await pressControl('Vinyl', 'radio');
    await pressControl('Every 6 ft', 'radio');
    await enterText('Job name', 'Dog run');
    await pressControl('Done');

    expect(screen.getByText('4 ft vinyl')).toBeOnTheScreen();
    expect(screen.getByText('Posts every 6 ft · Dog run')).toBeOnTheScreen();
  });

  test('a typed height over 12 ft is refused', async () => {
    await openPlot(createGridJob());

    await pressControl(/^Fence settings/);
    await pressControl('Other', 'radio');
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

    expect(screen.getByLabelText('Job name')).toBeOnTheScreen();
    expect(screen.getByTestId('map-view').props.camera).toEqual(camera);
    expect(screen.getByLabelText('Delete segment')).toBeOnTheScreen();
  });

  test('a link to a check shows its reason', async () => {
    const job = createCoveredJob({ plan: createBackYardPlan({ heightFt: 8 }) });
    const [check] = evaluateRules(job);

    await renderApp({ url: `/jobs/${job.id}/plot?checkId=${check.id}`, jobs: [job] });

    expect(screen.getByText(check.reason)).toBeOnTheScreen();
  });

  test('a link can open the Site tool', async () => {
    const job = createCoveredJob();

    await renderApp({ url: `/jobs/${job.id}/plot?tool=site`, jobs: [job] });

    expect(screen.getByLabelText('Site')).toBeSelected();
  });
});
