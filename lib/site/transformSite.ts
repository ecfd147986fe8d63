import type { Point } from '@/lib/geometry/point';
import type { Site } from '@/lib/model/site';

/** Moves the structures, trees, notes and survey, but not the lot. `transform` must be rigid. */
export function transformSite(site: Site, transform: (point: Point) => Point): Site {
  const { structures, trees, notes, survey } = site;
  const moveItem = <Item extends { point: Point }>(item: Item): Item => ({
    ...item,
    point: transform(item.point),
  });
  return {
    ...site,
    structures: structures.map((structure) => ({
      ...structure,
      ring: structure.ring.map(transform),
    })),
    trees: trees.map(moveItem),
    notes: notes.map(moveItem),
    survey: survey && {
      ...survey,
      controlPoints: [moveItem(survey.controlPoints[0]), moveItem(survey.controlPoints[1])],
    },
  };
}
