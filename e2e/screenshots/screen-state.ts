import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Language } from '@/core/i18n/messages';

import type { PreviewSetup } from '../support/preview';

export interface ScreenState extends PreviewSetup {
  /** Unique; the screenshot's file name. */
  readonly name: string;
  /** Brings the opened screen into the state. */
  readonly prepare?: (page: Page, language: Language) => Promise<void>;
}

/** Returns the `states` that each file in `states/` exports. */
export function listScreenStates(): ScreenState[] {
  const directory = path.join(__dirname, 'states');
  const loadModule = createRequire(__filename);
  return readdirSync(directory).flatMap(
    (fileName): ScreenState[] => loadModule(path.join(directory, fileName)).states,
  );
}
