import { AccessibilityInfo, Dimensions } from 'react-native';

export interface VerticalInsets {
  readonly top: number;
  readonly bottom: number;
}

function addStyleRule(rule: string): void {
  const style = document.createElement('style');
  style.textContent = rule;
  document.head.append(style);
}

/** Stands in for the system text size. Must run before the first render. */
export function simulateFontScale(fontScale: number): void {
  addStyleRule(`html, html * { text-size-adjust: ${fontScale * 100}% !important; }`);
  // react-native-web has no setter, and reports 1 again after each resize.
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}

/** In a browser, the safe-area provider measures a hidden element that is padded by `env()`. */
export function simulateInsets({ top, bottom }: VerticalInsets): void {
  addStyleRule(
    `body > [style*="safe-area-inset-top"] { padding: ${top}px 0 ${bottom}px !important; }`,
  );
}

/** react-native-web always reports a screen reader, which would keep the sheet over the map. */
export function simulateNoScreenReader(): void {
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
}
