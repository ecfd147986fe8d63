import { DEFAULT_STYLE } from '../fenceStyle';
import { getLineId, type TakeoffInputs } from '../takeoffInputs';
import type { Format1Job } from './format1Schema';

function listNewHeights({ runs, heightFt }: Format1Job['plan']): number[] {
  const heightsFt = runs
    .filter(({ isExisting }) => !isExisting)
    .flatMap(({ posts, isClosed }) => (isClosed ? posts : posts.slice(0, -1)))
    .map(({ segmentHeightFt }) => segmentHeightFt ?? heightFt);
  return [...new Set(heightsFt)];
}

/** A format 1 id is "material/product", or "material/product/height" for a line of one height. */
function migrateOverrides({ plan, takeoffInputs }: Format1Job): TakeoffInputs['overrides'] {
  const planHeightsFt = listNewHeights(plan);
  const overrides: TakeoffInputs['overrides'] = {};
  for (const [oldId, override] of Object.entries(takeoffInputs.overrides)) {
    const [materialId, productId, ...heightTexts] = oldId.split('/');
    const heightsFt = heightTexts.map(Number);
    // The line of a height that the plan no longer has was not on the list.
    if (heightsFt.some((heightFt) => !planHeightsFt.includes(heightFt))) continue;
    const id = getLineId(DEFAULT_STYLE.id, materialId, productId);
    const isPartial = heightsFt.length > 0 && planHeightsFt.length > 1;
    const other = overrides[id] ?? { quantity: 0, computedQuantity: 0 };
    overrides[id] = {
      quantity: other.quantity + override.quantity,
      computedQuantity: other.computedQuantity + override.computedQuantity,
      ...(isPartial && { heightsFt: [...(other.heightsFt ?? []), ...heightsFt] }),
    };
  }
  return overrides;
}

export function migrateTakeoffInputs(job: Format1Job): TakeoffInputs {
  return { ...job.takeoffInputs, usesLocalPostDepth: false, overrides: migrateOverrides(job) };
}
