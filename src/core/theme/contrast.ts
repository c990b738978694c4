import { darkColors, NEAR_BLACK, WHITE } from './colors';

export const MIN_TEXT_CONTRAST = 4.5;
const MIN_STROKE_CONTRAST = 4;
const BRIGHTEN_FACTOR = 1.08;
const BRIGHTEN_OFFSET = 5;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white or near-black, whichever is readable on `fillColor`. */
export function getReadableTextColor(fillColor: string): string {
  return getContrastRatio(fillColor, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : NEAR_BLACK;
}

/** Raises the brightness more than it adds white, which keeps the hue saturated. */
function brightenColor(hexColor: string): string {
  const channels = parseChannels(hexColor).map((channel) =>
    Math.min(255, Math.ceil(channel * BRIGHTEN_FACTOR + BRIGHTEN_OFFSET)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns a line's colour for rails and map strokes: lightened on the dark theme until it stands out. */
export function getStrokeColor(lineColor: string, isDark: boolean): string {
  let color = lineColor;
  while (isDark && getContrastRatio(color, darkColors.background) < MIN_STROKE_CONTRAST) {
    color = brightenColor(color);
  }
  return color;
}
