import { onboardingMessages } from '@/features/onboarding/messages';

import type { ScreenState } from '../screen-state';

const FRESH_INSTALL = {
  href: '/onboarding',
  profile: { hasCompletedOnboarding: false },
  simulation: { location: 'undetermined', notifications: 'undetermined' },
};
const STEPS = ['welcome', 'bike', 'access', 'home', 'work', 'location', 'notifications'];

export const states: readonly ScreenState[] = [
  ...STEPS.map((step, stepIndex): ScreenState => ({
    ...FRESH_INSTALL,
    name: `onboarding-${stepIndex}-${step}`,
    async prepare(page) {
      // The footer's last button passes over the step.
      for (let index = 0; index < stepIndex; index++) {
        await page.getByRole('button').last().click();
      }
    },
  })),
  {
    ...FRESH_INSTALL,
    name: 'onboarding-answered',
    async prepare(page, language) {
      await page.getByRole('button', { name: onboardingMessages[language].start }).click();
      await page.getByRole('radio').first().click();
      await page.getByRole('radio').nth(1).click();
      await page.getByRole('button').first().click();
    },
  },
];
