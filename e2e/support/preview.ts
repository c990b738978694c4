import { expect, type Page, test as baseTest } from '@playwright/test';

import { PROFILE_KEY } from '@/features/profile/data/profile-schema';
import { DEFAULT_PROFILE, type Profile } from '@/features/profile/domain/profile';

export interface PreviewSetup {
  /** The route, with its own parameters. */
  readonly href: string;
  /** The preview's URL parameters, such as `now` and `position`; see docs/building.md. */
  readonly simulation?: Readonly<Record<string, string>>;
  /** Merged into a profile that has completed onboarding. */
  readonly profile?: Partial<Profile>;
  /** Other stored records, by key. */
  readonly records?: Readonly<Record<string, unknown>>;
}

const LOCAL_URL_PATTERN = /^(data:|blob:|http:\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Fails a test in which the page logs an error or requests anything outside loopback. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`console: ${message.text()}`);
    });
    await page.route(
      (url) => !LOCAL_URL_PATTERN.test(url.href),
      async (route) => {
        problems.push(`request outside loopback: ${route.request().url()}`);
        await route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview in English with a frozen clock and no network, unless `simulation` differs. */
export async function openPreview(page: Page, setup: PreviewSetup): Promise<void> {
  const profile = { ...DEFAULT_PROFILE, hasCompletedOnboarding: true, ...setup.profile };
  const query = new URLSearchParams({
    clock: 'frozen',
    language: 'en',
    marker: 'hidden',
    network: 'offline',
    storage: JSON.stringify({ [PROFILE_KEY]: profile, ...setup.records }),
    ...setup.simulation,
  });
  await page.goto(`${setup.href}${setup.href.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('button').first().waitFor();
}
