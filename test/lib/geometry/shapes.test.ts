import { createBox, doBoundsOverlap, getBounds } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { traceFace } from '@/lib/geometry/faceTracing';
import { fromFrame, getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { joinOffsetEdges, offsetPath } from '@/lib/geometry/offset';
import { getClosestPathPoint, getPathMidpoint, simplifyPath } from '@/lib/geometry/path';
import {
  getInteriorPoint,
  getSignedArea,
  isPointInRing,
  listRingEdges,
} from '@/lib/geometry/polygon';
import { getDistanceToSegment, intersectLines, intersectSegments } from '@/lib/geometry/segment';
import { formatPoints, parsePoints } from '@/test/lib/plan/support';

const SQUARE = parsePoints('0,0 10,0 10,10 0,10');
const U_SHAPE = parsePoints('0,0 30,0 30,20 24,20 24,4 10,4 10,20 0,20');

function parseSegment(text: string) {
  const [start, end] = parsePoints(text);
  return { start, end };
}

describe('segments', () => {
  test.each([
    ['0,0 10,0', 4, 3, 3],
    ['0,0 10,0', 13, 4, 5],
    ['0,0 0,0', 3, 4, 5],
  ])('the distance from %s to (%d, %d) is %d', (text, x, y, expected) => {
    expect(getDistanceToSegment(parseSegment(text), { x, y })).toBe(expected);
  });

  test('parallel lines do not intersect', () => {
    expect(intersectLines(parseSegment('0,0 10,0'), parseSegment('0,1 10,1'))).toBeNull();
  });

  test.each([
    ['2,-1 2,3', { fractionA: 0.2, fractionB: 0.25 }],
    ['12,-1 12,3', null],
  ])('the intersection of 0,0 10,0 with %s is %j', (text, expected) => {
    expect(intersectSegments(parseSegment('0,0 10,0'), parseSegment(text))).toEqual(expected);
  });

  test('a frame has y on the left of its segment', () => {
    const frame = getSegmentFrame(parseSegment('5,5 5,9'));
    expect(toFrame(frame, { x: 3, y: 6 })).toEqual({ x: 1, y: 2 });
    expect(fromFrame(frame, { x: 1, y: 2 })).toEqual({ x: 3, y: 6 });
  });
});

describe('rings', () => {
  test('the sign of the area gives the orientation', () => {
    expect([SQUARE, [...SQUARE].reverse()].map(getSignedArea)).toEqual([100, -100]);
  });

  test('a notch is outside the ring', () => {
    expect(parsePoints('5,10 15,10').map((point) => isPointInRing(U_SHAPE, point))).toEqual([
      true,
      false,
    ]);
  });

  test('the interior point is in the wider part of a concave ring', () => {
    expect(getInteriorPoint(U_SHAPE)).toEqual({ x: 5, y: 10 });
  });

  test('a segment is split at every crossing', () => {
    const { inside } = splitSegmentByRing(parseSegment('-5,10 27,10'), U_SHAPE);
    expect(inside.map(({ start, end }) => formatPoints([start, end]))).toEqual([
      '0,10 10,10',
      '24,10 27,10',
    ]);
  });

  test('bounds that only touch do not overlap', () => {
    const boxes = parsePoints('11,5 10.9,5').map((center) => createBox(center, 2, 2));
    expect(boxes.map((box) => doBoundsOverlap(getBounds(SQUARE), box))).toEqual([false, true]);
  });
});

describe('paths', () => {
  test('the midpoint is halfway by length', () => {
    expect(getPathMidpoint(parsePoints('0,0 10,0 10,30')).point).toEqual({ x: 10, y: 10 });
  });

  test('the closest point is on the nearest edge', () => {
    expect(getClosestPathPoint(listRingEdges(SQUARE), { x: 4, y: 8 })).toMatchObject({
      point: { x: 4, y: 10 },
      distanceFt: 2,
    });
  });

  test('there is no closest point beyond the maximum distance', () => {
    expect(getClosestPathPoint(listRingEdges(SQUARE), { x: 4, y: 8 }, 1)).toBeNull();
  });

  test('simplifying keeps the corners', () => {
    expect(formatPoints(simplifyPath(parsePoints('0,0 5,0.4 10,0 10,10'), 0.5))).toBe(
      '0,0 10,0 10,10',
    );
  });

  test('an offset path has mitered corners', () => {
    expect(formatPoints(offsetPath(parsePoints('0,0 10,0 10,10 20,10'), 2))).toBe(
      '0,2 8,2 8,12 20,12',
    );
  });

  test('collinear edges with different offsets are joined by a step clear of the corner', () => {
    const joint = joinOffsetEdges(
      { ...parseSegment('0,0 20,0'), offsetFt: 1 },
      { ...parseSegment('20,0 40,0'), offsetFt: 5 },
    );
    expect(formatPoints(joint)).toBe('15,1 15,5');
  });
});

describe('traceFace', () => {
  const edges = listRingEdges(SQUARE);

  test('turns left onto an edge that crosses the ring', () => {
    const boundary = traceFace([...edges, parseSegment('15,4 -5,4')], edges[0], { x: 5, y: 0 });
    expect(formatPoints(boundary.map(({ start }) => start))).toBe('10,0 10,4 0,4 0,0');
  });

  test('returns null for an open chain', () => {
    expect(traceFace(edges.slice(0, 3), edges[0], { x: 5, y: 0 })).toBeNull();
  });
});

test('a ring of many edges contains the points within its radius, at every edge', () => {
  const createCircle = (radius: number) =>
    Array.from({ length: 100 }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / 100 + radius;
      return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
    });
  const ring = createCircle(50);

  expect(createCircle(49.9).filter((point) => !isPointInRing(ring, point))).toEqual([]);
  expect(createCircle(50.1).filter((point) => isPointInRing(ring, point))).toEqual([]);
});

test('an empty ring contains no point', () => {
  expect(isPointInRing([], { x: 0, y: 0 })).toBe(false);
});
