import type { Page } from '@playwright/test';

import type { Language } from '@/core/i18n/messages';
import { mapMessages } from '@/features/map/messages';

/** The sheet's content scrolls only while the sheet is expanded. */
export async function expandSheet(page: Page, language: Language): Promise<void> {
  const { collapseSheet, expandSheet: expandLabel } = mapMessages[language];
  await page.getByRole('button', { name: expandLabel }).tap();
  await page.getByRole('button', { name: collapseSheet }).waitFor();
}

/** Expands the sheet and scrolls the section with the title `heading` to its top. */
export async function scrollSheetTo(
  page: Page,
  language: Language,
  heading: string,
): Promise<void> {
  await expandSheet(page, language);
  await page.getByRole('heading', { name: heading, exact: true }).evaluate((element) => {
    // `scrollIntoView` would also shift the clipped views around the sheet.
    const scrollView = element.closest('[data-testid="sheet-content"]');
    if (scrollView === null) throw new Error(`"${element.textContent}" is not in the sheet`);
    scrollView.scrollTop +=
      element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
  });
}
