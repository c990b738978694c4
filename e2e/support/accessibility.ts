import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '@/core/theme/tokens';

const CONTROL_SELECTOR =
  'button, input, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox]';

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .disableRules([
      // A phone has no document title, and its scroll views need no keyboard focus.
      'document-title',
      'scrollable-region-focusable',
      // Labels spell out the units that rows abbreviate, so the two differ on purpose.
      'label-content-name-mismatch',
    ])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function listSmallControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => {
          const size = Math.min(offsetWidth, offsetHeight);
          return size > 0 && size < minSize;
        })
        .map((control) => `target under ${minSize} points: ${control.ariaLabel}`),
    sizes.touchTarget,
  );
}

/** Returns axe's serious violations and the controls that are too small for a thumb. */
export async function listAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await listAxeViolations(page)), ...(await listSmallControls(page))];
}
