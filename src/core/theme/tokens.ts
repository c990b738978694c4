import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  chip: 40,
  iconCircle: 44,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  divider: 1,
  outline: 2,
  dialogWidth: 400,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const PRESSED_SCALE = 0.98;

/** Android selects a custom font's weight by family name only, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 58, letterSpacing: -1.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  countdown: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
export type FontWeight = keyof typeof fontFamilies;
