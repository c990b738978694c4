import type { Locator, Page } from '@playwright/test';

/** Screens beneath the current one stay in the page, hidden. */
export function findByLabel(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label).filter({ visible: true }).first();
}

export function findByText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).first();
}

/** From Home, searches for `text` and opens the planner on the result named `resultName`. */
export async function planTripTo(page: Page, text: string, resultName: RegExp): Promise<void> {
  await findButton(page, 'Where to?').tap();
  await page.getByRole('searchbox').pressSequentially(text);
  await findButton(page, resultName).tap();
}
