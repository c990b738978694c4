import { expect } from '@playwright/test';
import { MORNING_COMMUTE, toCommuteRecords } from '@tests/support/commutes';
import { parseInstant } from '@tests/support/instants';

import { findButton, findByLabel, findByText, planTripTo } from './support/actions';
import { openPreview, test } from './support/preview';

const MARACANAU = '-3.8765,-38.6225';
const AIRPORT = '-3.7795,-38.5415';
const SOBRAL = '-3.6675,-40.3735';

function openHome(page, now, position, setup = {}) {
  return openPreview(page, { href: '/', simulation: { now, position }, ...setup });
}

test.describe('a commuter from Maracanaú to José de Alencar', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  test.beforeEach(({ page }) =>
    openHome(page, '2027-01-12T06:50', MARACANAU, { records: toCommuteRecords(MORNING_COMMUTE) }),
  );

  test('sees the train with no tap or scroll', async ({ page }) => {
    await expect(findByLabel(page, /13 minutes, at 07:03.*07:37/)).toBeInViewport({ ratio: 1 });
  });

  test('starts the alert with one tap, and is told before the destination', async ({ page }) => {
    await findButton(page, 'Tell me when to get off').tap();
    await expect(findButton(page, 'Stop trip')).toBeVisible();

    await page.evaluate(
      (now) => globalThis.chegadinhoDev.devices.clock.setNow(now),
      parseInstant('2027-01-12 07:34'),
    );
    await expect(findButton(page, 'Got it')).toBeVisible();
  });
});

test('a wheelchair user goes from Maracanaú to the HGF hospital', async ({ page }) => {
  await openHome(page, '2027-01-12T08:50', MARACANAU, { profile: { access: 'wheelchair' } });
  await planTripTo(page, 'hgf', /^Hospital Geral de Fortaleza/);
  await findButton(page, /^Leaves at 09:03/).tap();
  await expect(findByLabel(page, /board at Maracanaú.*Ask staff to operate/)).toBeVisible();

  await findButton(page, 'Card to show staff').tap();
  await expect(findByText(page, 'Vou para Papicu.')).toBeVisible();
});

test.describe('an English-speaking visitor at the airport', () => {
  test('reaches the bus station on a weekday', async ({ page }) => {
    await openHome(page, '2027-01-12T10:00', AIRPORT);
    await planTripTo(page, 'bus station', /^Rodoviária de Fortaleza/);
    await findButton(page, /^Leaves at 10:00/).tap();
    await expect(findByLabel(page, /get off at Expedicionários.*free transfer/)).toBeVisible();
  });

  test('is sent to a station with trains on a Saturday', async ({ page }) => {
    await openHome(page, '2027-01-23T10:00', AIRPORT);
    await expect(findByLabel(page, /VLT Aeroporto\. No service today/)).toBeVisible();

    await planTripTo(page, 'papicu', /^Papicu/);
    await findButton(page, 'Start from Expedicionários').tap();
    await expect(findButton(page, /^Leaves at/)).toBeVisible();
  });
});

test.describe('a cyclist', () => {
  const CYCLIST = { profile: { bike: true } };

  test('at 07:00 learns when bikes are allowed', async ({ page }) => {
    await openHome(page, '2027-01-12T07:00', MARACANAU, CYCLIST);
    await findButton(page, /Bike on board: no.*09:00/).tap();
    await expect(findByText(page, 'Bike allowed on board now?')).toBeVisible();
    await expect(findByLabel(page, /No.*allowed from 09:00/)).toBeVisible();
  });

  test('at 14:25 is offered a trip whose connection takes bikes too', async ({ page }) => {
    await openHome(page, '2027-01-12T14:25', MARACANAU, CYCLIST);
    await planTripTo(page, 'papicu', /^Papicu/);
    await expect(
      findButton(page, /^Leaves at 14:.*Bike not allowed on Linha Nordeste/),
    ).toBeVisible();

    await findButton(page, /^With your bike/).tap();
    await expect(findByLabel(page, /^At 20:\d\d, board at Maracanaú/)).toBeVisible();
  });
});

test('a student on the exam Sunday goes from the announcement to the last way back', async ({
  page,
}) => {
  await openHome(page, '2026-11-15T10:20', MARACANAU);
  await findButton(page, /ENEM exam Sunday/).tap();
  await expect(findByLabel(page, /second ENEM exam Sunday.*Free fare/)).toBeVisible();

  await findButton(page, 'Back').tap();
  await planTripTo(page, 'benfica', /^Benfica/);
  await expect(findButton(page, /^Leaves at 10:33.*Free/)).toBeVisible();
  await expect(findByLabel(page, 'Last way back today: 19:17, from Benfica')).toBeVisible();
});

test.describe('a rider in Sobral', () => {
  test('on Friday has trains, and is warned about Saturday', async ({ page }) => {
    await openHome(page, '2027-01-15T07:00', SOBRAL);
    await expect(findButton(page, /No trains in Sobral and Cariri/)).toBeVisible();

    await planTripTo(page, 'boulevard', /^Boulevard do Arco/);
    await expect(findButton(page, /arrives at 07:19.*Tight transfer/)).toBeVisible();
  });

  test('on Saturday is told when trains resume', async ({ page }) => {
    await openHome(page, '2027-01-16T07:00', SOBRAL);
    await expect(findByLabel(page, /No service today; resumes Monday 05:27/)).toBeVisible();

    await findButton(page, 'Plan for Monday').tap();
    await expect(findByText(page, /Leaving .*Monday.* at 05:27/)).toBeVisible();
  });
});
