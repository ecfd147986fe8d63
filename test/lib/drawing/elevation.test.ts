import { listElevations, PRINT_ELEVATION_PALETTE } from '@/lib/drawing/elevation';
import { measureText } from '@/lib/drawing/measureText';
import type { Drawing } from '@/lib/drawing/shapes';
import { drawSwatch } from '@/lib/drawing/swatch';
import { listColors, MATERIALS } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Gate, SegmentSettings } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS, type TakeoffInputs } from '@/lib/model/takeoffInputs';
import { createStyle } from '@/lib/plan/styleEdits';
import { BLACK_ALUMINUM, createCornerYardPlan, WHITE_VINYL } from '@/test/fixtures/cornerYard';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createGate } from '@/test/fixtures/plans';
import { createStraightPlan } from '@/test/lib/materials/support';

const OPTIONS = { width: 310, maxHeight: 200, palette: PRINT_ELEVATION_PALETTE };

function listTexts({ shapes }: Drawing) {
  return shapes.filter((shape) => shape.kind === 'text').map(({ text }) => text);
}

/** The path vertices and text ends that are outside the drawing, or not numbers. */
function listClippedVertices({ shapes, width, height }: Drawing) {
  const vertices = shapes.flatMap((shape) => {
    if (shape.kind === 'path') {
      return shape.d.match(/[^MLZ]+/g)!.map((pair) => pair.split(' ').map(Number));
    }
    if (shape.kind !== 'text') return [];
    const textWidth = measureText(shape.text, shape.fontSize, Boolean(shape.isBold));
    const left = shape.textAnchor === 'middle' ? shape.x - textWidth / 2 : shape.x;
    return [
      [left, shape.y - shape.fontSize],
      [left + textWidth, shape.y],
    ];
  });
  return vertices.filter(([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= height));
}

const STYLES = MATERIALS.flatMap(({ id, variants }) =>
  variants.map((variant) => ({ ...createStyle(id), variantId: variant.id })),
);

type Side = { settings?: SegmentSettings; gates?: Gate[]; inputs?: Partial<TakeoffInputs> };

/** The elevations of one side of 48 ft. */
function listSideElevations(styles: FenceStyle[], { settings, gates = [], inputs }: Side = {}) {
  const plan = createStraightPlan(48, { styles, gates });
  plan.runs[0].posts[0].segmentSettings = settings;
  return listElevations(
    createGridJob({ plan, takeoffInputs: { ...DEFAULT_TAKEOFF_INPUTS, ...inputs } }),
  );
}

test('a fence elevation states the spacing, height, depth, post and footing', () => {
  const [fence] = listSideElevations([createStyle('wood_privacy')], {
    inputs: { postDepthIn: 42 },
  });
  expect(listTexts(fence.draw(OPTIONS))).toEqual([
    '8 ft max',
    '6 ft',
    '42 in',
    '4×4 posts in 12 in concrete footings',
  ]);
});

test('a gate elevation states the opening and the gate posts', () => {
  const gates = [createGate({ widthFt: 10, kind: 'double' })];
  const [, gate] = listSideElevations([createStyle('chain_link')], {
    gates,
    settings: { heightFt: 4 },
  });
  expect(listTexts(gate.draw(OPTIONS))).toEqual([
    '10 ft opening',
    '4 ft',
    '24 in',
    '2⅜ in gate posts in 8 in concrete footings',
  ]);
});

test('a stepped fence with a gap is dimensioned at its highest point', () => {
  const settings = { elevationChangeFt: -3, slopeMethod: 'stepped' } as const;
  const [fence] = listSideElevations([{ ...WHITE_VINYL, groundGapIn: 3 }], { settings });
  expect(listTexts(fence.draw(OPTIONS))).toContain('6.75 ft');
  expect(fence.details).toContainEqual({ label: 'Height', value: '6 ft (6.75 ft at most)' });
});

test('a height that is no multiple of 3 in is dimensioned in feet and inches', () => {
  const settings = { elevationChangeFt: -3, slopeMethod: 'stepped' } as const;
  const [fence] = listSideElevations([{ ...WHITE_VINYL, groundGapIn: 1 }], { settings });
  expect(listTexts(fence.draw(OPTIONS))).toContain('6′\u00a07″');
});

test('a gate of another style names the style of its posts', () => {
  const gates = [createGate({ styleId: BLACK_ALUMINUM.id })];
  const [, gate] = listSideElevations([WHITE_VINYL, BLACK_ALUMINUM], { gates });
  expect(gate.title).toBe('Black aluminum gate, 4 ft wide');
  expect(gate.details).toContainEqual({ label: 'Posts', value: '5×5 white vinyl, 8 ft long' });
});

test('like gates share an elevation', () => {
  const gates = [createGate(), createGate({ id: 'gate2', offsetFt: 20 })];
  expect(listSideElevations([WHITE_VINYL], { gates })).toHaveLength(2);
});

describe('a corner yard in Michigan', () => {
  const elevations = listElevations(createCoveredJob({ plan: createCornerYardPlan() }));

  test('has an elevation for each new style and gate', () => {
    expect(elevations.map(({ title }) => title)).toEqual([
      '6 ft white vinyl fence',
      '4 ft black aluminum fence',
      'White vinyl gate, 4 ft wide',
      'Black aluminum double gate, 10 ft wide',
    ]);
  });

  test('labels the depth as an estimate', () => {
    const value = 'Concrete, 42 in deep (estimated for frost), 12 in wide';
    expect(elevations[0].details).toContainEqual({ label: 'Footing', value });
  });
});

test.each(STYLES)(
  'no drawing of $materialId $variantId is clipped at the extreme sizes',
  (style) => {
    const gates = [
      createGate({ widthFt: 2 }),
      createGate({ id: 'gate2', offsetFt: 20, widthFt: 16, kind: 'double' }),
    ];
    const sides: Side[] = [
      { settings: { heightFt: 2 }, inputs: { postDepthIn: 12, holeDiameterIn: 36 } },
      { settings: { heightFt: 12 }, inputs: { postDepthIn: 71.5 } },
      { settings: { heightFt: 12, elevationChangeFt: 10, slopeMethod: 'stepped' } },
      { settings: { heightFt: 6.25, elevationChangeFt: -40 } },
    ];
    const drawings = sides
      .flatMap((side) => listSideElevations([style], { ...side, gates }))
      .map(({ draw }) => draw(OPTIONS));
    expect([...drawings, drawSwatch(style)].flatMap(listClippedVertices)).toEqual([]);
  },
);

test('every variant and color has its own swatch', () => {
  const swatches = STYLES.flatMap((style) =>
    listColors(style.materialId).map(({ id }) =>
      JSON.stringify(drawSwatch({ ...style, colorId: id })),
    ),
  );
  expect(new Set(swatches).size).toBe(swatches.length);
});

test('the details name the larger terminal posts of chain link', () => {
  const [fence] = listSideElevations([createStyle('chain_link')], { settings: { heightFt: 4 } });
  expect(fence.details).toContainEqual({
    label: 'Posts',
    value: '1⅝ in (2⅜ in at ends and corners), 6 ft long',
  });
});
