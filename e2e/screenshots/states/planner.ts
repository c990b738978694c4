import type { Page } from '@playwright/test';
import { parseInstant } from '@tests/support/instants';

import { getItineraryHref, getPlannerHref } from '@/core/navigation/routes';

import type { ScreenState } from '../screen-state';

type Ends = Parameters<typeof getPlannerHref>[0];

const TUESDAY = '2027-01-12 08:30';
const SUNDAY = '2027-01-17 10:00';
const TO_PAPICU = { fromId: 'maracanau', toId: 'papicu' };
const TO_HOSPITAL = { ...TO_PAPICU, placeId: 'hospital-geral-de-fortaleza' };
const TO_UNIFOR = { fromId: 'benfica', toId: 'antonio-sales', placeId: 'unifor' };
const WHEELCHAIR = { profile: { access: 'wheelchair' } } as const;

function createPlannerState(
  name: string,
  now: string,
  ends: Ends,
  overrides: Partial<ScreenState> = {},
): ScreenState {
  return {
    name: `planner-${name}`,
    href: getPlannerHref(ends),
    ...overrides,
    simulation: { now: now.replace(' ', 'T'), ...overrides.simulation },
  };
}

function createItineraryState(
  name: string,
  now: string,
  ends: Omit<Parameters<typeof getItineraryHref>[0], 'departAt'> & Ends,
  overrides: Partial<ScreenState> = {},
): ScreenState {
  return {
    ...createPlannerState(name, now, ends, overrides),
    name: `itinerary-${name}`,
    href: getItineraryHref({ departAt: parseInstant(now), ...ends }),
  };
}

function tapButton(name: RegExp): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).first().tap();
}

async function pickNineOClockDeadline(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /Arrive by|Chegar até/ }).tap();
  await page.getByRole('textbox', { name: /Hour|Hora/ }).fill('09');
  await page.getByRole('textbox', { name: /Minute|Minuto/ }).fill('00');
  await page.getByRole('button', { name: /^(OK|Confirm|Done|Pronto)/ }).tap();
}

export const states: readonly ScreenState[] = [
  createPlannerState('results', TUESDAY, TO_PAPICU),
  createPlannerState('long-names', TUESDAY, {
    fromId: 'expedicionarios',
    toId: 'juscelino-kubitschek',
  }),
  createPlannerState('place', TUESDAY, TO_HOSPITAL, WHEELCHAIR),
  createPlannerState('long-walk', TUESDAY, TO_UNIFOR),
  createPlannerState('bike', '2027-01-12 14:25', TO_PAPICU, { profile: { bike: true } }),
  createPlannerState('two-parts', '2027-01-12 07:00', { fromId: 'caucaia', toId: 'aeroporto' }),
  createPlannerState('tomorrow', TUESDAY, {
    fromId: 'cohab-iii',
    toId: 'boulevard-do-arco',
    departAt: parseInstant('2027-01-13 07:00'),
  }),
  createPlannerState('holiday', '2027-04-21 08:30', {
    fromId: 'crato',
    toId: 'padre-cicero-crato',
  }),
  createPlannerState('early-closing', '2026-12-24 10:00', TO_PAPICU),
  createPlannerState('no-way-back', '2027-01-12 19:00', { fromId: 'caucaia', toId: 'benfica' }),
  createPlannerState('no-destination', TUESDAY, {}),
  createPlannerState(
    'no-origin',
    TUESDAY,
    { toId: 'papicu' },
    { simulation: { location: 'denied' } },
  ),
  createPlannerState('sunday', SUNDAY, TO_PAPICU),
  createPlannerState('line-closed', '2027-01-16 10:00', { fromId: 'aeroporto', toId: 'benfica' }),
  createPlannerState('region-closed', '2027-01-16 10:00', { fromId: 'junco', toId: 'sumare' }),
  createPlannerState('after-last', '2027-01-12 22:40', { fromId: 'papicu', toId: 'maracanau' }),
  createPlannerState('too-late', TUESDAY, TO_PAPICU, { prepare: pickNineOClockDeadline }),
  createPlannerState('unpublished', '2026-11-08 10:00', TO_PAPICU),
  createPlannerState('expired', '2028-01-04 10:00', TO_PAPICU),
  createPlannerState('other-region', TUESDAY, { fromId: 'benfica', toId: 'crato' }),
  createPlannerState('same-station', TUESDAY, { fromId: 'benfica', toId: 'benfica' }),
  createPlannerState('no-train-needed', TUESDAY, { ...TO_HOSPITAL, fromId: 'papicu' }),

  createItineraryState('transfer', '2027-01-12 08:50', TO_PAPICU),
  createItineraryState('wheelchair', '2027-01-12 08:50', TO_HOSPITAL, WHEELCHAIR),
  createItineraryState('staff-card', '2027-01-12 08:50', TO_HOSPITAL, {
    ...WHEELCHAIR,
    prepare: tapButton(/Card to show staff|Cartão para o funcionário/),
  }),
  createItineraryState(
    'stops',
    TUESDAY,
    { fromId: 'parangaba', toId: 'papicu' },
    {
      ...WHEELCHAIR,
      prepare: tapButton(/stops|paradas/),
    },
  ),
  createItineraryState(
    'walking-transfer',
    TUESDAY,
    { fromId: 'caucaia', toId: 'montese' },
    {
      profile: { bike: true },
    },
  ),
  createItineraryState('long-walk', TUESDAY, TO_UNIFOR),
  createItineraryState('walk-only', TUESDAY, { fromId: 'chico-da-silva', toId: 'moura-brasil' }),
  createItineraryState('exam-day', '2026-11-15 10:30', TO_PAPICU),
  createItineraryState('tomorrow', SUNDAY, {
    ...TO_PAPICU,
    departAt: parseInstant('2027-01-18 07:00'),
  }),
];
