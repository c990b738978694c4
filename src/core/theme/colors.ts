export const WHITE = '#FFFFFF';
export const NEAR_BLACK = '#14161B';

export const lightColors = {
  background: WHITE,
  /** Cards and neutral controls. */
  surface: '#F2F2F4',
  /** A control on top of `surface`. */
  raised: WHITE,
  /** Translucent; for controls over the map. */
  floating: 'rgba(255, 255, 255, 0.92)',
  divider: '#E4E5E9',
  /** Inactive rails, tracks and handles. */
  track: '#CFD1D7',
  text: NEAR_BLACK,
  secondaryText: '#5B616E',
  primary: NEAR_BLACK,
  onPrimary: WHITE,
  warning: '#7A4700',
  warningSurface: '#FFF2D6',
  success: '#0B7239',
  danger: '#B3261E',
  star: '#B7791F',
  rider: '#0A6CFF',
  scrim: 'rgba(20, 22, 27, 0.5)',
  shadow: 'rgba(20, 22, 27, 0.16)',
};

export type Colors = Readonly<typeof lightColors>;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#1B1E25',
  surface: '#292D36',
  raised: '#3A3F4B',
  floating: 'rgba(41, 45, 54, 0.92)',
  divider: '#333843',
  track: '#525866',
  text: '#F3F4F6',
  secondaryText: '#B0B5C0',
  primary: '#F3F4F6',
  onPrimary: NEAR_BLACK,
  warning: '#FFD37A',
  warningSurface: '#3B2F14',
  success: '#5FD38D',
  danger: '#FF9C94',
  star: '#F5C044',
  rider: '#5AA2FF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

/** The strokes of illustrations, which echo the lines' colours. */
export const illustrationColors = {
  red: '#CE0F2E',
  blue: '#014687',
  green: '#01823F',
  orange: '#FF8402',
} as const;
