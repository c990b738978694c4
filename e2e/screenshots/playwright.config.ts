import { defineConfig } from '@playwright/test';

import type { Language } from '@/core/i18n/messages';

import { createPreviewConfig } from '../support/config';

export interface ScreenVariant {
  readonly language: Language;
  readonly fontScale: string;
  readonly insets: string;
}

const REGULAR = { viewport: { width: 390, height: 844 }, insets: '47,34', fontScale: '1' };
const SMALL = { viewport: { width: 360, height: 640 }, insets: '24,16', fontScale: '1' };
/** Taller than any phone, to show what a rider reaches by scrolling. */
const FULL = { ...REGULAR, viewport: { width: 390, height: 1700 } };

/** Each language meets each theme and each phone size. */
const VARIANTS = [
  { name: 'pt-light', language: 'pt', colorScheme: 'light', ...REGULAR },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', ...REGULAR },
  { name: 'pt-dark-small', language: 'pt', colorScheme: 'dark', ...SMALL },
  { name: 'en-light-small', language: 'en', colorScheme: 'light', ...SMALL },
  { name: 'pt-large-text', language: 'pt', colorScheme: 'light', ...REGULAR, fontScale: '2' },
  { name: 'pt-full', language: 'pt', colorScheme: 'light', ...FULL },
] as const;

export default defineConfig({
  ...createPreviewConfig(),
  outputDir: '../../test-results/screenshots',
  projects: VARIANTS.map(({ name, viewport, colorScheme, ...variant }) => ({
    name,
    use: { viewport, colorScheme, reducedMotion: 'reduce' },
    metadata: variant satisfies ScreenVariant,
  })),
});
