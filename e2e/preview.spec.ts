import { expect } from '@playwright/test';

import { findByLabel } from './support/actions';
import { test } from './support/preview';

test("a first visit shows Parangaba's departures", async ({ page }) => {
  await page.goto('/?language=en');
  await expect(findByLabel(page, /towards Chico da Silva, in \d minutes, at 07:24/)).toBeVisible();
});
