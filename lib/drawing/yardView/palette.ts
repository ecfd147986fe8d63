export type YardViewScheme = 'light' | 'dark' | 'print';

/** A pair of tones: for a face that is turned toward the light, and for one turned away. */
type Tones = [lit: string, shaded: string];

export type YardPalette = {
  ground: string;
  street: string;
  lawn: string;
  lotLine: string;
  pavement: string;
  deck: string;
  water: string;
  shadow: string;
  walls: Tones;
  roofs: Tones;
  flatRoof: string;
  buildingEdge: string;
  foliage: Tones;
  trunk: string;
  existingFence: string;
  highlight: string;
};

const LIGHT_PALETTE: YardPalette = {
  ground: '#E8EBDC',
  street: '#D2CFC8',
  lawn: '#BFD9A2',
  lotLine: '#4F5B53',
  pavement: '#DFDBD0',
  deck: '#F3EFE6',
  water: '#93CDE2',
  shadow: '#24401F',
  walls: ['#FCFAF5', '#E4DFD3'],
  roofs: ['#A6AEA8', '#87908A'],
  flatRoof: '#B4BAB4',
  buildingEdge: '#7D857F',
  foliage: ['#8DBB78', '#6FA362'],
  trunk: '#7A6248',
  existingFence: '#A9ADA6',
  highlight: '#D9500B',
};

/** In black and white, the lawn is nearly paper and every building has a dark outline. */
export const YARD_PALETTES: Record<YardViewScheme, YardPalette> = {
  light: LIGHT_PALETTE,
  print: {
    ...LIGHT_PALETTE,
    ground: '#F4F5EE',
    street: '#DAD8D2',
    lawn: '#D3E6BE',
    lotLine: '#333333',
    buildingEdge: '#444444',
    highlight: '#C2410C',
  },
  dark: {
    ground: '#333F37',
    street: '#242A27',
    lawn: '#55784F',
    lotLine: '#B9C4BC',
    pavement: '#6D746D',
    deck: '#90968E',
    water: '#3B7E97',
    shadow: '#000000',
    walls: ['#A3A79F', '#80857E'],
    roofs: ['#5A635E', '#444C48'],
    flatRoof: '#5A635E',
    buildingEdge: '#2A312D',
    foliage: ['#5E8F58', '#4A7849'],
    trunk: '#6B5843',
    existingFence: '#7F8780',
    highlight: '#FF8A3D',
  },
};
