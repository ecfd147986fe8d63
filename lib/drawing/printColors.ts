/** The packet's palette. Its tones stay distinct when printed in black and white. */
export const PRINT_COLORS = {
  ink: '#111111',
  muted: '#555555',
  faint: '#9A9A9A',
  rule: '#CCCCCC',
  building: '#E2E2E2',
  easement: '#EDEDED',
  tint: '#F4F4F4',
  paper: '#FFFFFF',
  water: '#DDECF2',
  fence: '#C2410C',
  fail: '#B42318',
};

/** Dark blue, which sets values apart from the form and still copies as black. */
export const INK_COLOR = '#14286E';
