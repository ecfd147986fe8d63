import type { ColorId, FenceStyle, VariantId } from './fenceStyle';
import type { MaterialId, PicketLayout, TakeoffInputs } from './takeoffInputs';

export type FenceColor = { id: ColorId; name: string; hex: string };

/** Its optional fields replace the material's. */
export type Variant = {
  id: VariantId;
  /** Among its material's variants: "Picket". */
  name: string;
  /** With its material: "Vinyl picket". */
  fullName: string;
} & Partial<Pick<Material, 'openPercent' | 'hasFinishedSide' | 'picketLayout'>>;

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
  /** The first is `standard`. */
  variants: Variant[];
  /** The rails of one panel, where they slot into the posts. */
  panelRailCount?: number;
  /** Its color is a stain or paint, so every color is the same product. */
  isColoredOnSite?: boolean;
  /** The first is drawn while a style has no color. */
  colorIds: ColorId[];
};

const COLORS_BY_ID: Record<ColorId, FenceColor> = {
  natural: { id: 'natural', name: 'Natural', hex: '#D2A56D' },
  cedar: { id: 'cedar', name: 'Cedar-tone', hex: '#B9743F' },
  brown: { id: 'brown', name: 'Brown', hex: '#6B4A32' },
  white: { id: 'white', name: 'White', hex: '#F6F5F0' },
  tan: { id: 'tan', name: 'Tan', hex: '#D9C7A3' },
  gray: { id: 'gray', name: 'Gray', hex: '#9A9C9B' },
  black: { id: 'black', name: 'Black', hex: '#24272A' },
  bronze: { id: 'bronze', name: 'Bronze', hex: '#4E4034' },
  green: { id: 'green', name: 'Green', hex: '#2F5140' },
  galvanized: { id: 'galvanized', name: 'Galvanized', hex: '#A9B0B4' },
};

const WOOD_COLOR_IDS: ColorId[] = ['natural', 'cedar', 'brown', 'gray', 'white', 'black'];

function createStandardVariant(fullName: string, name = 'Standard'): Variant {
  return { id: 'standard', name, fullName };
}

const MATERIALS_BY_ID: Record<MaterialId, Material> = {
  wood_privacy: {
    id: 'wood_privacy',
    name: 'Wood privacy',
    variants: [
      createStandardVariant('Wood privacy', 'Side by side'),
      {
        id: 'board_on_board',
        name: 'Board-on-board',
        fullName: 'Board-on-board wood',
        picketLayout: { widthIn: 5.5, gapIn: -1 },
      },
      {
        id: 'shadowbox',
        name: 'Shadowbox',
        fullName: 'Shadowbox wood',
        hasFinishedSide: false,
        picketLayout: { widthIn: 5.5, gapIn: 3.5 },
      },
      {
        id: 'horizontal',
        name: 'Horizontal',
        fullName: 'Horizontal wood',
        picketLayout: { widthIn: 5.5, gapIn: 0.25 },
      },
    ],
    colorIds: WOOD_COLOR_IDS,
    isColoredOnSite: true,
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
    variants: [createStandardVariant('Wood picket')],
    colorIds: WOOD_COLOR_IDS,
    isColoredOnSite: true,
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
    variants: [createStandardVariant('Wood panel')],
    colorIds: WOOD_COLOR_IDS,
    isColoredOnSite: true,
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
    variants: [
      createStandardVariant('Vinyl', 'Privacy'),
      { id: 'picket', name: 'Picket', fullName: 'Vinyl picket', openPercent: 50 },
    ],
    colorIds: ['white', 'tan', 'gray'],
    openPercent: 0,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 8,
    isPanel: true,
    hasFinishedSide: false,
    hasRoutedPosts: true,
    panelRailCount: 2,
    stockHeightsFt: [3, 4, 5, 6],
  },
  aluminum: {
    id: 'aluminum',
    name: 'Aluminum',
    variants: [createStandardVariant('Aluminum')],
    colorIds: ['black', 'bronze', 'white'],
    openPercent: 80,
    spacingOptionsFt: [6, 8],
    defaultSpacingFt: 6,
    isPanel: true,
    hasFinishedSide: false,
    hasRoutedPosts: true,
    panelRailCount: 3,
    stockHeightsFt: [3, 4, 4.5, 5, 6],
  },
  chain_link: {
    id: 'chain_link',
    name: 'Chain link',
    variants: [createStandardVariant('Chain link')],
    colorIds: ['galvanized', 'black', 'green', 'brown'],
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
    variants: [createStandardVariant('Split rail')],
    colorIds: ['natural'],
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

export function getVariant({
  materialId,
  variantId,
}: Pick<FenceStyle, 'materialId' | 'variantId'>): Variant {
  const { variants } = getMaterial(materialId);
  return variants.find(({ id }) => id === variantId) ?? variants[0];
}

export function listColors(materialId: MaterialId): FenceColor[] {
  return getMaterial(materialId).colorIds.map((colorId) => COLORS_BY_ID[colorId]);
}

/** The color to draw: the style's, or its material's usual one. */
export function getStyleColor({
  materialId,
  colorId,
}: Pick<FenceStyle, 'materialId' | 'colorId'>): FenceColor {
  return COLORS_BY_ID[colorId ?? getMaterial(materialId).colorIds[0]];
}

/** "Wood privacy", "Black aluminum" or "White vinyl picket". */
export function describeStyle(style: FenceStyle): string {
  const { fullName } = getVariant(style);
  return style.colorId ? `${getStyleColor(style).name} ${fullName.toLowerCase()}` : fullName;
}

export function getPicketLayoutKey({ materialId, variantId }: FenceStyle): string {
  return variantId === 'standard' ? materialId : variantId;
}

/** Undefined for a material that is not built board by board. */
export function getPicketLayout(
  style: FenceStyle,
  inputs: TakeoffInputs,
): PicketLayout | undefined {
  const { picketLayout = getMaterial(style.materialId).picketLayout } = getVariant(style);
  return picketLayout && (inputs.picketLayouts[getPicketLayoutKey(style)] ?? picketLayout);
}

/** Whether one face shows the rails. */
export function hasFinishedSide(style: FenceStyle): boolean {
  return getVariant(style).hasFinishedSide ?? getMaterial(style.materialId).hasFinishedSide;
}

/** The open share of the fence's face, seen straight on, from 0 to 100, rounded down. */
export function getOpenPercent(style: FenceStyle, inputs: TakeoffInputs): number {
  const layout = getPicketLayout(style, inputs);
  if (!layout) return getVariant(style).openPercent ?? getMaterial(style.materialId).openPercent;
  const { widthIn, gapIn } = layout;
  // The far side of a shadowbox has a board behind each gap.
  const openIn = style.variantId === 'shadowbox' ? gapIn - widthIn : gapIn;
  return Math.floor((100 * Math.max(0, openIn)) / (widthIn + gapIn));
}
