import type { Page } from '@playwright/test';
import { MORNING_COMMUTE, NIGHT_COMMUTE, toCommuteRecords } from '@tests/support/commutes';

import type { Commute } from '@/features/commutes/domain/commute';

import type { ScreenState } from '../screen-state';

const PROFILE = { homeStationId: 'maracanau', workStationId: 'jose-de-alencar' };
const NEAR_MARACANAU = '-3.8765,-38.6225';
const OUTDATED_COMMUTE = { ...MORNING_COMMUTE, id: 'outdated', toId: 'removed' };
const AIRPORT_COMMUTE = {
  ...MORNING_COMMUTE,
  fromId: 'aeroporto',
  toId: 'juscelino-kubitschek',
  weekdays: [true, true, true, true, true, true, true],
};

function createCardState(name: string, now: string, commute: Commute): ScreenState {
  return {
    name: `commute-card-${name}`,
    href: '/',
    simulation: { now, position: NEAR_MARACANAU },
    profile: PROFILE,
    records: toCommuteRecords(commute),
  };
}

function tapSave(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^(Salvar|Save)$/ }).tap();
}

/** Drags the row to the left, far enough to delete it, and does not release it. */
async function dragFirstRow(page: Page): Promise<void> {
  const box = await page.getByRole('button', { name: /06:00/ }).boundingBox();
  if (box === null) throw new Error('The first commute is not visible');
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 200, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 20, y, { steps: 12 });
}

export const states: readonly ScreenState[] = [
  createCardState('active', '2027-01-12T06:50', MORNING_COMMUTE),
  createCardState('transfers', '2027-01-12T06:50', AIRPORT_COMMUTE),
  createCardState('upcoming', '2027-01-12T12:00', MORNING_COMMUTE),
  createCardState('last-train', '2027-01-12T22:10', NIGHT_COMMUTE),
  createCardState('after-last-train', '2027-01-12T22:40', NIGHT_COMMUTE),
  createCardState('closed-line', '2027-01-16T07:00', AIRPORT_COMMUTE),
  createCardState('holiday-eve', '2027-02-08T23:20', NIGHT_COMMUTE),
  createCardState('holiday-night', '2027-02-09T23:20', NIGHT_COMMUTE),
  createCardState('early-closing', '2026-12-24T21:10', NIGHT_COMMUTE),
  createCardState('early-closing-upcoming', '2026-12-24T12:00', NIGHT_COMMUTE),
  createCardState('expired', '2028-01-04T08:00', MORNING_COMMUTE),
  createCardState('unpublished', '2026-11-08T08:00', AIRPORT_COMMUTE),
  createCardState('removed-station', '2027-01-12T06:50', OUTDATED_COMMUTE),
  { name: 'commutes-empty', href: '/commutes' },
  {
    name: 'commutes-list',
    href: '/commutes',
    records: toCommuteRecords(MORNING_COMMUTE, NIGHT_COMMUTE, OUTDATED_COMMUTE),
  },
  {
    name: 'commutes-undo',
    href: '/commutes',
    records: toCommuteRecords(MORNING_COMMUTE, NIGHT_COMMUTE),
    async prepare(page) {
      await dragFirstRow(page);
      await page.mouse.up();
      await page.getByRole('button', { name: /^(Desfazer|Undo)$/ }).waitFor();
    },
  },
  {
    name: 'commutes-swipe',
    href: '/commutes',
    records: toCommuteRecords(MORNING_COMMUTE, NIGHT_COMMUTE),
    prepare: dragFirstRow,
  },
  { name: 'commutes-editor-errors', href: '/commutes/edit', prepare: tapSave },
  {
    name: 'commutes-editor-overnight',
    href: '/commutes/edit?id=night',
    records: toCommuteRecords(NIGHT_COMMUTE),
  },
  {
    name: 'commutes-editor-return-offer',
    href: '/commutes/edit',
    profile: PROFILE,
    prepare: tapSave,
  },
];
