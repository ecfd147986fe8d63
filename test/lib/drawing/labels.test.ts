import { readFileSync } from 'node:fs';

import { create as createFont } from '@cantoo/fontkit';
import * as fc from 'fast-check';

import { LabelPlacer } from '@/lib/drawing/labelPlacer';
import { measureText } from '@/lib/drawing/measureText';
import { createBox, doBoundsOverlap } from '@/lib/geometry/bounds';
import { listPathEdges } from '@/lib/geometry/polygon';
import { parsePoints } from '@/test/lib/plan/support';

const BOUNDS = { minX: 0, minY: 0, maxX: 400, maxY: 800 };
const DIAGONAL = listPathEdges(parsePoints('-100,-100 900,900'));

const createRequest = (candidates: string) => ({
  width: 40,
  height: 20,
  candidates: parsePoints(candidates),
});

function placeLabels(requests, lines) {
  const placer = new LabelPlacer(BOUNDS);
  for (const line of lines) placer.avoidLine(line);
  return requests.map(
    ({ candidates, ...label }) =>
      placer.reservePlacement(candidates.map((center) => ({ label, center })))?.center ?? null,
  );
}

test.each([
  ['400Regular', false],
  ['600SemiBold', true],
])('measureText agrees with the font file %s', (weight, isBold) => {
  const font = createFont(
    readFileSync(`node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );
  const text = 'Front yard · 1,258.5 ft, Nguyễn’s Way';
  const expected = font
    .glyphsForString(text)
    .reduce((total, glyph) => total + glyph.advanceWidth, 0);
  expect(measureText(text, 12, isBold)).toBeCloseTo((expected * 12) / font.unitsPerEm, 0);
});

test('a later label yields to an earlier one', () => {
  const requests = [createRequest('100,100'), createRequest('110,100 200,100')];
  expect(placeLabels(requests, [])).toEqual(parsePoints('100,100 200,100'));
});

test('a label avoids a diagonal line, not its whole bounding box', () => {
  expect(placeLabels([createRequest('125,100 135,100')], DIAGONAL)).toEqual(parsePoints('135,100'));
});

test('a label with no candidate inside the bounds is omitted', () => {
  expect(placeLabels([createRequest('10,100 100,795')], [])).toEqual([null]);
});

test('placed labels never overlap', () => {
  const candidates = fc.array(fc.record({ x: fc.nat(400), y: fc.nat(300) }), { maxLength: 4 });
  const sizes = fc.integer({ min: 5, max: 90 });
  const requestLists = fc.array(fc.record({ width: sizes, height: sizes, candidates }), {
    minLength: 20,
  });
  fc.assert(
    fc.property(requestLists, (requests) => {
      const boxes = placeLabels(requests, []).flatMap((center, index) =>
        center ? createBox(center, requests[index].width, requests[index].height) : [],
      );
      return boxes.every((box, index) =>
        boxes.slice(index + 1).every((other) => !doBoundsOverlap(box, other)),
      );
    }),
    { seed: 311 },
  );
});
