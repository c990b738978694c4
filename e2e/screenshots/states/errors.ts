import type { Page } from '@playwright/test';

import type { ScreenState } from '../screen-state';

/** Makes the About screen throw when it reads the version, then opens it. */
async function openThrowingScreen(page: Page): Promise<void> {
  await page.evaluate(() => {
    // React logs the error that this state provokes on purpose.
    console.error = () => undefined;
    Object.defineProperty(globalThis.chegadinhoDev.services.devices, 'appVersion', {
      get() {
        throw new Error('simulated rendering error');
      },
    });
  });
  await page.getByRole('button', { name: /^(About|Sobre)/ }).tap();
}

export const states: readonly ScreenState[] = [
  { name: 'not-found', href: '/no-such-page' },
  { name: 'rendering-error', href: '/settings', prepare: openThrowingScreen },
];
