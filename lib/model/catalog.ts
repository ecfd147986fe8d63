import type { Plan } from './plan';
import type { MaterialId, PicketLayout, TakeoffInputs } from './takeoffInputs';

export type Material = {
  id: MaterialId;
  name: string;
  /** With the default settings. `getOpenPercent` accounts for a job's picket layout. */
  openPercent: number;
  spacingOptionsFt: number[];
  defaultSpacingFt: number;
  /** The post spacing is the panel width. */
  isPanel: boolean;
  /** One face shows the rails, so a finished-side rule matters. */
  hasFinishedSide: boolean;
  /** Rails slot into holes in the posts, without fasteners, so each role has its own post. */
  hasRoutedPosts?: boolean;
  /** Present for a fence that is built picket by picket. */
  picketLayout?: PicketLayout;
  /** The fence heights that stores carry. Absent when the parts are cut to any height. */
  stockHeightsFt?: number[];
};

const MATERIALS_BY_ID: Record<MaterialId, Material> = {
  wood_privacy: {
    id: 'wood_privacy',
    name: 'Wood privacy',
    openPercent: 0,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 8,
    isPanel: false,
    hasFinishedSide: true,
    picketLayout: { widthIn: 5.5, gapIn: 0 },
  },
  wood_picket: {
    id: 'wood_picket',
    name: 'Wood picket',
    openPercent: 50,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 8,
    isPanel: false,
    hasFinishedSide: true,
    picketLayout: { widthIn: 3.5, gapIn: 3.5 },
  },
  wood_panel: {
    id: 'wood_panel',
    name: 'Wood panel',
    openPercent: 0,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 8,
    isPanel: true,
    hasFinishedSide: true,
    stockHeightsFt: [3.5, 4, 6],
  },
  vinyl: {
    id: 'vinyl',
    name: 'Vinyl',
    openPercent: 0,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 8,
    isPanel: true,
    hasFinishedSide: false,
    hasRoutedPosts: true,
    stockHeightsFt: [3, 4, 5, 6],
  },
  aluminum: {
    id: 'aluminum',
    name: 'Aluminum',
    openPercent: 80,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 6,
    isPanel: true,
    hasFinishedSide: false,
    hasRoutedPosts: true,
    stockHeightsFt: [3, 4, 4.5, 5, 6],
  },
  chain_link: {
    id: 'chain_link',
    name: 'Chain link',
    openPercent: 85,
    spacingOptionsFt: [6, 8, 10],
    defaultSpacingFt: 10,
    isPanel: false,
    hasFinishedSide: false,
    stockHeightsFt: [3, 3.5, 4, 5, 6, 7, 8, 10, 12],
  },
  split_rail: {
    id: 'split_rail',
    name: 'Split rail',
    openPercent: 70,
    spacingOptionsFt: [8, 10],
    defaultSpacingFt: 10,
    isPanel: false,
    hasFinishedSide: false,
    hasRoutedPosts: true,
    stockHeightsFt: [3, 4],
  },
};

export const MATERIALS: readonly Material[] = Object.values(MATERIALS_BY_ID);

export function getMaterial(materialId: MaterialId): Material {
  return MATERIALS_BY_ID[materialId];
}

/** Undefined for a material that is not built picket by picket. */
export function getPicketLayout(
  materialId: MaterialId,
  inputs: TakeoffInputs,
): PicketLayout | undefined {
  return inputs.picketLayouts[materialId] ?? getMaterial(materialId).picketLayout;
}

/** The open share of the fence's face, from 0 to 100, rounded down. */
export function getOpenPercent(materialId: MaterialId, inputs: TakeoffInputs): number {
  const layout = inputs.picketLayouts[materialId];
  if (!layout) return getMaterial(materialId).openPercent;
  return Math.floor((100 * layout.gapIn) / (layout.widthIn + layout.gapIn));
}

/** A change of material resets the spacing, so a comparison does not depend on earlier choices. */
export function selectMaterial(plan: Plan, materialId: MaterialId): Plan {
  if (materialId === plan.materialId) return plan;
  return { ...plan, materialId, postSpacingFt: getMaterial(materialId).defaultSpacingFt };
}
