export const LIGHT_COLORS = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#E9E5DA',
  surfaceRaised: '#FFFFFF',
  border: '#E2DED3',
  /** The boundary of a control, at 3:1 against the surface. */
  outline: '#858D86',
  text: '#17211C',
  textMuted: '#5B665F',
  primary: '#1E5B43',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEE7',
  fence: '#D9500B',
  /** The fence color where it is behind `onFence` text, and in print. */
  fenceStrong: '#C2410C',
  onFence: '#FFFFFF',
  gridMinor: '#E7E3D8',
  gridMajor: '#D6D1C2',
  lotFill: '#EBF0E2',
  lotLineOverImagery: '#FFD84D',
  buildingFill: '#D9D5C9',
  pavementFill: '#E9E7E0',
  waterFill: '#CFE4EC',
  pass: '#17693D',
  passContainer: '#E2F3E8',
  check: '#7A4F00',
  checkContainer: '#FFF1CF',
  fail: '#B42318',
  failContainer: '#FDE7E4',
  scrim: 'rgba(12, 18, 15, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#111613',
  surface: '#1B221E',
  surfaceMuted: '#28312C',
  surfaceRaised: '#45524A',
  border: '#2C3530',
  outline: '#6B776F',
  text: '#EEF1EC',
  textMuted: '#A2ADA5',
  primary: '#6FCF9F',
  onPrimary: '#0C2318',
  primaryContainer: '#1D3529',
  fence: '#FF8A3D',
  fenceStrong: '#FF8A3D',
  onFence: '#241103',
  gridMinor: '#19201C',
  gridMajor: '#242D28',
  lotFill: '#18261E',
  lotLineOverImagery: '#FFD84D',
  buildingFill: '#333C36',
  pavementFill: '#252C28',
  waterFill: '#1C3A45',
  pass: '#7BDCA4',
  passContainer: '#153323',
  check: '#F5C45E',
  checkContainer: '#3A2D0E',
  fail: '#FF9A8F',
  failContainer: '#41191A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background pairs for chips, notices and tinted buttons. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  pass: { foreground: 'pass', background: 'passContainer' },
  check: { foreground: 'check', background: 'checkContainer' },
  fail: { foreground: 'fail', background: 'failContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
