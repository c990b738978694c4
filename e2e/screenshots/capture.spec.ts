import path from 'node:path';

import { expect } from '@playwright/test';

import { listAccessibilityProblems } from '../support/accessibility';
import { openPreview, test } from '../support/preview';
import { listScreenStates } from './screen-state';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CAPTURE_INTERVAL_MS = 700;
const MAX_CAPTURE_COUNT = 12;

/** Captures until two pictures are equal, which is when the sheet and the map have settled. */
async function captureStableScreen(page, filePath) {
  let previousImage;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

for (const state of listScreenStates()) {
  test(state.name, async ({ page }, { project }) => {
    const { language, fontScale, insets } = project.metadata;
    await openPreview(page, {
      ...state,
      simulation: { language, fontScale, insets, ...state.simulation },
    });
    await state.prepare?.(page, language);
    await page.waitForLoadState('networkidle');
    await captureStableScreen(page, path.join(OUTPUT_DIRECTORY, project.name, `${state.name}.png`));

    expect(await listAccessibilityProblems(page)).toEqual([]);
  });
}
