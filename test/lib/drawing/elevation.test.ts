import {
  drawFenceElevation,
  drawGateElevation,
  PRINT_ELEVATION_PALETTE,
} from '@/lib/drawing/elevation';
import { measureText } from '@/lib/drawing/measureText';
import type { Drawing } from '@/lib/drawing/shapes';
import { drawSwatch } from '@/lib/drawing/swatch';
import { describeConstruction } from '@/lib/materials/construction';
import { MATERIALS } from '@/lib/model/catalog';
import { EMPTY_PLAN } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { createGate } from '@/test/fixtures/plans';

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

test('a fence elevation states the spacing, height, depth, post and footing', () => {
  const inputs = { ...DEFAULT_TAKEOFF_INPUTS, postDepthIn: 42 };
  expect(listTexts(drawFenceElevation(EMPTY_PLAN, inputs, 6, OPTIONS))).toEqual([
    '8 ft max',
    '6 ft',
    '42 in',
    '4×4 posts in 12 in concrete footings',
  ]);
});

test('a gate elevation states the opening and the gate posts', () => {
  const plan = selectMaterial(EMPTY_PLAN, 'chain_link');
  const gate = { gate: createGate({ widthFt: 10, kind: 'double' }), heightFt: 4 };
  expect(listTexts(drawGateElevation(plan, DEFAULT_TAKEOFF_INPUTS, gate, OPTIONS))).toEqual([
    '10 ft opening',
    '4 ft',
    '24 in',
    '2⅜ in gate posts in 8 in concrete footings',
  ]);
});

test.each(MATERIALS)('no drawing of $id is clipped at the extreme sizes', ({ id }) => {
  const plan = selectMaterial(EMPTY_PLAN, id);
  const gates = [createGate({ widthFt: 2 }), createGate({ widthFt: 16, kind: 'double' })];
  const settings = [{}, { postDepthIn: 12, holeDiameterIn: 36 }, { postDepthIn: 71.5 }];
  const drawings = settings.flatMap((changes) => {
    const inputs = { ...DEFAULT_TAKEOFF_INPUTS, ...changes };
    return [2, 6.25, 12].flatMap((heightFt) => [
      drawFenceElevation(plan, inputs, heightFt, OPTIONS),
      ...gates.map((gate) => drawGateElevation(plan, inputs, { gate, heightFt }, OPTIONS)),
    ]);
  });
  expect([...drawings, drawSwatch(id)].flatMap(listClippedVertices)).toEqual([]);
});

test('the construction details name the larger terminal posts of chain link', () => {
  const plan = selectMaterial(EMPTY_PLAN, 'chain_link');
  expect(describeConstruction(plan, DEFAULT_TAKEOFF_INPUTS, 4)).toContainEqual({
    label: 'Posts',
    value: '1⅝ in (2⅜ in at ends, corners and gates), 6 ft long',
  });
});
