import type { Language } from '@/core/i18n/messages';

export const ACCESS_NEEDS = ['none', 'step_free', 'wheelchair'] as const;
export type AccessNeed = (typeof ACCESS_NEEDS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Profile {
  readonly bike: boolean;
  readonly access: AccessNeed;
  readonly homeStationId?: string;
  readonly workStationId?: string;
  readonly starredStationIds: readonly string[];
  /** The station picked on Home when there is no position, star or Home station. */
  readonly pickedStationId?: string;
  readonly sound: boolean;
  readonly voice: boolean;
  readonly language: Language | 'system';
  readonly theme: ThemePreference;
  readonly hasCompletedOnboarding: boolean;
}

export const DEFAULT_PROFILE: Profile = {
  bike: false,
  access: 'none',
  starredStationIds: [],
  sound: true,
  voice: false,
  language: 'system',
  theme: 'system',
  hasCompletedOnboarding: false,
};
