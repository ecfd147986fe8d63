import { listBoundsCorners } from '@/lib/geometry/bounds';
import { getDistance, type Point } from '@/lib/geometry/point';
import { getDirection, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import {
  createAlignment,
  createCentering,
  createSimilarity,
  type Transform,
} from '@/lib/geometry/transform';
import type { Lot, Survey } from '@/lib/model/site';

import { listCorners } from './outline';

export type SurveyPage = Pick<Survey, 'kind' | 'fileName' | 'width' | 'height'>;
export type CornerTriple<Item = Point> = [Item, Item, Item];

export type MatchedSurvey = Survey & { checkErrorFt: number };

export const MAX_CHECK_ERROR_FT = 1;

/** Converts between page coordinates, whose y increases downward, and the page as a plane. */
function flipY({ x, y }: Point): Point {
  return { x, y: -y };
}

function getControlSegments({ controlPoints: [a, b] }: Survey): { page: Segment; plane: Segment } {
  return {
    page: { start: flipY(a.pagePoint), end: flipY(b.pagePoint) },
    plane: { start: a.point, end: b.point },
  };
}

/** From the page, with y increasing downward, to the plan. */
export function createPageToPlan(survey: Survey): Transform {
  const { page, plane } = getControlSegments(survey);
  const transform = createSimilarity(page, plane);
  return (pagePoint) => transform(flipY(pagePoint));
}

export function createPlanToPage(survey: Survey): Transform {
  const { page, plane } = getControlSegments(survey);
  const transform = createSimilarity(plane, page);
  return (point) => flipY(transform(point));
}

/** Three consecutive corners for each lot line, best first: long, straight and not in a row. */
export function listMatchableCorners(lot: Lot): CornerTriple<number>[] {
  const corners = listCorners(lot);
  const getScore = (indexes: CornerTriple<number>): number => {
    const [a, b, c] = indexes.map((index) => corners[index]);
    const doubleArea = Math.abs((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
    const isStraight = indexes.slice(0, 2).every((index) => !lot.lotLines[index].radiusFt);
    return doubleArea * getDistance(a, b) * (isStraight ? 1 : 0.01);
  };
  return corners
    .map((_, index): CornerTriple<number> => [
      index,
      (index + 1) % corners.length,
      (index + 2) % corners.length,
    ])
    .sort((a, b) => getScore(b) - getScore(a));
}

function createSurvey(
  page: SurveyPage,
  marks: CornerTriple,
  [first, second]: Point[],
  checkErrorFt = 0,
): MatchedSurvey {
  const controlPoints: Survey['controlPoints'] = [
    { pagePoint: marks[0], point: first },
    { pagePoint: marks[1], point: second },
  ];
  return { ...page, controlPoints, checkErrorFt };
}

/** Lays the first two `marks` on the first two `corners`, and checks the third. */
export function matchSurvey(
  page: SurveyPage,
  marks: CornerTriple,
  corners: CornerTriple,
): MatchedSurvey {
  const survey = createSurvey(page, marks, corners);
  return { ...survey, checkErrorFt: getDistance(createPageToPlan(survey)(marks[2]), corners[2]) };
}

/**
 * Scales the page by the distance between the first two `marks`, and checks the distance from the
 * second to the third. The first two lie along `anchor`, or the page stays upright around a point.
 */
export function scaleSurvey(
  page: SurveyPage,
  marks: CornerTriple,
  [firstFt, secondFt]: [number, number],
  anchor: Segment | Point,
): MatchedSurvey {
  const feetPerUnit = firstFt / getDistance(marks[0], marks[1]);
  const points = marks.map(({ x, y }) => ({ x: x * feetPerUnit, y: -y * feetPerUnit }));
  const [start, end, third] = points;
  const transform =
    'start' in anchor ? createAlignment({ start, end }, anchor) : createCentering(points, anchor);
  const checkErrorFt = Math.abs(getSegmentLength({ start: end, end: third }) - secondFt);
  return createSurvey(page, marks, points.map(transform), checkErrorFt);
}

/** The page's corners on the plan, from its top left and then along its top. */
export function listPageCorners(survey: Survey): Point[] {
  const bounds = { minX: 0, minY: 0, maxX: survey.width, maxY: survey.height };
  return listBoundsCorners(bounds).map(createPageToPlan(survey));
}

/** The direction on the plan of the top of the page. */
export function getSurveyUpDirection(survey: Survey): Point {
  const [topLeft, , , bottomLeft] = listPageCorners(survey);
  return getDirection({ start: bottomLeft, end: topLeft });
}

const UNMATCHED_PAGE_SIZE_FT = 200;

/** The page upright at an arbitrary scale, for showing it before its corners are matched. */
export function createUnmatchedSurvey(page: SurveyPage): Survey {
  const origin = { x: 0, y: 0 };
  const marks: CornerTriple = [origin, { x: Math.max(page.width, page.height), y: 0 }, origin];
  return createSurvey(page, marks, [origin, { x: UNMATCHED_PAGE_SIZE_FT, y: 0 }]);
}
