import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getMaterial } from '@/lib/model/catalog';
import type { FenceStyle, MaterialSettings } from '@/lib/model/fenceStyle';
import { findStyle, getDefaultStyle, type Plan } from '@/lib/model/plan';
import type { MaterialId } from '@/lib/model/takeoffInputs';
import { createId } from '@/lib/utils/createId';

import type { EditResult } from './editResult';
import { MAX_STYLE_COUNT, validateGroundGap, validatePostSpacing } from './limits';
import { updateSegmentSettings } from './segmentSettings';
import { listSegments } from './segments';

function getDefaultSettings(materialId: MaterialId): MaterialSettings {
  const postSpacingFt = getMaterial(materialId).defaultSpacingFt;
  return { variantId: 'standard', colorId: null, postSpacingFt };
}

/** A style with the material's defaults. It joins the plan through `saveStyle`. */
export function createStyle(materialId: MaterialId): FenceStyle {
  const settings = getDefaultSettings(materialId);
  return { id: createId(), materialId, ...settings, groundGapIn: 0, savedSettings: {} };
}

/** `style` in another material, with the settings that it last had in that material. */
export function changeMaterial(style: FenceStyle, materialId: MaterialId): FenceStyle {
  if (materialId === style.materialId) return style;
  const { variantId, colorId, postSpacingFt } = style;
  const { [materialId]: settings, ...otherSettings } = style.savedSettings;
  return {
    ...style,
    materialId,
    ...(settings ?? getDefaultSettings(materialId)),
    savedSettings: { ...otherSettings, [style.materialId]: { variantId, colorId, postSpacingFt } },
  };
}

function replaceStyle(plan: Plan, style: FenceStyle): Plan {
  return { ...plan, styles: plan.styles.map((other) => (other.id === style.id ? style : other)) };
}

/** Changes the material of the style `styleId`, or of the default style. */
export function selectMaterial(plan: Plan, materialId: MaterialId, styleId?: string): Plan {
  const style = findStyle(plan, styleId) ?? getDefaultStyle(plan);
  if (style.materialId === materialId) return plan;
  return replaceStyle(plan, changeMaterial(style, materialId));
}

/** Changes the post spacing of the style `styleId`, or of the default style. It checks no limit. */
export function setPostSpacing(plan: Plan, postSpacingFt: number, styleId?: string): Plan {
  const style = findStyle(plan, styleId) ?? getDefaultStyle(plan);
  if (style.postSpacingFt === postSpacingFt) return plan;
  return replaceStyle(plan, { ...style, postSpacingFt });
}

/** True if the two are built and look alike, whatever their ids. */
export function isSameStyle(a: FenceStyle, b: FenceStyle): boolean {
  const keys = ['materialId', 'variantId', 'colorId', 'postSpacingFt', 'groundGapIn'] as const;
  return keys.every((key) => a[key] === b[key]);
}

/** Adds `style`, or replaces the style with its id. */
export function saveStyle(plan: Plan, style: FenceStyle): EditResult {
  const message =
    validatePostSpacing(style.postSpacingFt) ??
    validateGroundGap(style.groundGapIn / INCHES_PER_FOOT);
  if (message) return { message };
  const oldStyle = findStyle(plan, style.id);
  if (oldStyle) return isSameStyle(oldStyle, style) ? plan : replaceStyle(plan, style);
  if (plan.styles.length >= MAX_STYLE_COUNT) {
    return { message: `A job can have up to ${MAX_STYLE_COUNT} styles.` };
  }
  return { ...plan, styles: [...plan.styles, style] };
}

/** Its segments take the default style, and its gates their segment's. The default style stays. */
export function deleteStyle(plan: Plan, styleId: string): Plan {
  if (!findStyle(plan, styleId) || styleId === getDefaultStyle(plan).id) return plan;
  const segmentIds = listSegments(plan)
    .filter(({ start }) => start.segmentSettings?.styleId === styleId)
    .map(({ id }) => id);
  return {
    ...updateSegmentSettings(plan, segmentIds, { styleId: undefined }),
    styles: plan.styles.filter(({ id }) => id !== styleId),
    gates: plan.gates.map((gate) => (gate.styleId === styleId ? { ...gate, styleId: null } : gate)),
  };
}
