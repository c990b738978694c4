import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { darkColors, lightColors } from './colors';
import {
  getContrastRatio,
  getReadableTextColor,
  getStrokeColor,
  MIN_TEXT_CONTRAST,
} from './contrast';

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'warning', 'success', 'danger'].flatMap((text) =>
    ['background', 'surface', 'raised'].map((fill) => [text, fill]),
  ),
  ['warning', 'warningSurface'],
  ['onPrimary', 'primary'],
];
const LINE_COLORS = [...new Set(loadBundledData().timetable.lines.map((line) => line.color))];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(LINE_COLORS)('text is readable on the line colour %s', (color) => {
  expect(getContrastRatio(color, getReadableTextColor(color))).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

test.each([...LINE_COLORS, '#000000'])('a %s stroke stands out on the dark theme', (color) => {
  expect(getContrastRatio(getStrokeColor(color, true), darkColors.background)).toBeGreaterThan(3);
});
