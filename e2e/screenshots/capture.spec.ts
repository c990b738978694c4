import path from 'node:path';

import { expect } from '@playwright/test';

import { listAccessibilityProblems } from '../support/accessibility';
import { openPreview, test } from '../support/preview';
import { listScreenStates } from './screen-state';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Time for the sheet's spring and the map's labels to settle. */
const ANIMATION_DURATION_MS = 1200;

for (const state of listScreenStates()) {
  test(state.name, async ({ page }, { project }) => {
    const { language, fontScale, insets } = project.metadata;
    await openPreview(page, {
      ...state,
      simulation: { language, fontScale, insets, ...state.simulation },
    });
    await state.prepare?.(page, language);
    await page.waitForLoadState('networkidle');
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${state.name}.png`) });

    expect(await listAccessibilityProblems(page)).toEqual([]);
  });
}
