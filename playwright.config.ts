import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from './e2e/support/config';

export default defineConfig({
  ...createPreviewConfig(),
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
});
