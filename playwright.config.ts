import { defineConfig } from '@playwright/test';

import { PREVIEW_CONFIG } from './e2e/support/config';

export default defineConfig({ ...PREVIEW_CONFIG, testDir: 'e2e', testIgnore: 'screenshots/**' });
