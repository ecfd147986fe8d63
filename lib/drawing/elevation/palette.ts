import type { MaterialId } from '@/lib/model/takeoffInputs';

export type ElevationPalette = {
  text: string;
  /** Dimension lines and the grade line. */
  line: string;
  ground: string;
  footing: string;
  /** Selects material colors that stand out on the page: `print` outlines every part in black. */
  background: 'light' | 'dark' | 'print';
};

export const PRINT_ELEVATION_PALETTE: ElevationPalette = {
  text: '#17211C',
  line: '#17211C',
  ground: '#F1EEE6',
  footing: '#D5D3CC',
  background: 'print',
};

export type MaterialColors = {
  /** Adjacent boards take different tones. */
  boards: string[];
  rail: string;
  post: string;
  edge: string;
  hardware: string;
};

const BLACK_STEEL = '#24282A';
const GALVANIZED_STEEL = '#6C777C';

const MATERIAL_COLORS: Record<MaterialId, MaterialColors> = {
  wood_privacy: {
    boards: ['#CF9A62', '#C48C53', '#D6A56F'],
    rail: '#A5733F',
    post: '#8A5D35',
    edge: '#8A5D35',
    hardware: BLACK_STEEL,
  },
  wood_picket: {
    boards: ['#EBCB98', '#E3BF87', '#F0D4A6'],
    rail: '#BE9560',
    post: '#AD8250',
    edge: '#97703F',
    hardware: BLACK_STEEL,
  },
  wood_panel: {
    boards: ['#B9744A', '#AE6A41', '#C17E53'],
    rail: '#95562F',
    post: '#7A4526',
    edge: '#6E3D20',
    hardware: BLACK_STEEL,
  },
  vinyl: {
    boards: ['#F4F5F2', '#EDEFEB'],
    rail: '#FCFCFA',
    post: '#FFFFFF',
    edge: '#9FA8A3',
    hardware: BLACK_STEEL,
  },
  aluminum: {
    boards: ['#30363A'],
    rail: '#272C2F',
    post: '#1F2426',
    edge: '#1F2426',
    hardware: '#8F999E',
  },
  chain_link: {
    boards: ['#87939A'],
    rail: '#B4BDC1',
    post: '#A3ADB2',
    edge: GALVANIZED_STEEL,
    hardware: GALVANIZED_STEEL,
  },
  split_rail: {
    boards: ['#B39572', '#A68764', '#BDA17F'],
    rail: '#A68764',
    post: '#886B4C',
    edge: '#6B5238',
    hardware: BLACK_STEEL,
  },
};

const ALUMINUM_ON_DARK: MaterialColors = {
  boards: ['#7C868B'],
  rail: '#8A949A',
  post: '#8A949A',
  edge: '#8A949A',
  hardware: '#D5DBDE',
};

export function getMaterialColors(
  materialId: MaterialId,
  background: ElevationPalette['background'],
): MaterialColors {
  const colors = MATERIAL_COLORS[materialId];
  if (background === 'print') return { ...colors, edge: BLACK_STEEL };
  return background === 'dark' && materialId === 'aluminum' ? ALUMINUM_ON_DARK : colors;
}
