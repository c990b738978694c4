import { darkColors, lightColors, NEAR_BLACK, WHITE } from '@/core/theme/colors';
import type { Theme } from '@/core/theme/use-theme';

const lightMapColors = {
  land: '#F1F0EA',
  water: '#C6E0EE',
  street: WHITE,
  stationFill: WHITE,
  stationRing: NEAR_BLACK,
  stationLabel: lightColors.text,
  areaLabel: '#686B72',
  landmarkLabel: '#666A73',
  natureLabel: '#48734F',
  rider: lightColors.rider,
  riderRing: WHITE,
  attributionSurface: 'rgba(241, 240, 234, 0.8)',
};

export type MapColors = Readonly<typeof lightMapColors>;

const darkMapColors: MapColors = {
  land: '#121419',
  water: '#0F2535',
  street: '#252932',
  stationFill: NEAR_BLACK,
  stationRing: darkColors.text,
  stationLabel: darkColors.text,
  areaLabel: '#848A96',
  landmarkLabel: '#9197A3',
  natureLabel: '#7FA888',
  rider: darkColors.rider,
  riderRing: WHITE,
  attributionSurface: 'rgba(18, 20, 25, 0.8)',
};

export function getMapColors(theme: Theme): MapColors {
  return theme.isDark ? darkMapColors : lightMapColors;
}
