import { expect } from '@playwright/test';

import { findButton, findByLabel, findByText, planTripTo } from './support/actions';
import { test } from './support/preview';

function findMarker(page) {
  return findButton(page, /^Simulat/);
}

// The data server has one mode at a time, so these tests run in order.
test.describe.configure({ mode: 'default' });

test.beforeEach(({ page }) => page.goto('/?language=en&clock=frozen'));

test("a first visit shows Parangaba's departures", async ({ page }) => {
  await expect(findByLabel(page, /towards Chico da Silva, in 5 minutes, at 07:24/)).toBeVisible();
});

test('a simulated ride plays through the alert to the arrival', async ({ page }) => {
  await planTripTo(page, 'jose de alencar', /^José de Alencar/);
  await findButton(page, /^Leaves at 07:24/).tap();
  await findButton(page, 'Start travel mode').tap();
  await findMarker(page).tap();
  await page.getByRole('radio', { name: '30×' }).tap();
  await findButton(page, 'Play the ride').tap();
  await findButton(page, 'Close the control panel').tap();

  await expect(findButton(page, 'Got it')).toBeVisible({ timeout: 200_000 });
  await expect(findByText(page, 'You have arrived at José de Alencar')).toBeVisible({
    timeout: 60_000,
  });
});

test('the background task announces a special operation from the data server', async ({ page }) => {
  await expect(findByText(page, /^Timetable checked/)).toBeAttached();
  await findMarker(page).tap();
  await findButton(page, 'New special operation').tap();
  await findButton(page, 'Run the background task').tap();

  await expect(findByLabel(page, /Sunday service \(simulated\)/)).toBeVisible();
});
