import { LANGUAGES } from '@/core/i18n/messages';
import { z } from '@/core/validation/zod';

import { ACCESS_NEEDS, type Profile, THEME_PREFERENCES } from '../domain/profile';

export const PROFILE_KEY = 'profile';

export const profileSchema: z.ZodMiniType<Profile> = z.object({
  bike: z.boolean(),
  access: z.enum(ACCESS_NEEDS),
  homeStationId: z.optional(z.string()),
  workStationId: z.optional(z.string()),
  starredStationIds: z.array(z.string()),
  pickedStationId: z.optional(z.string()),
  sound: z.boolean(),
  voice: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(THEME_PREFERENCES),
  hasCompletedOnboarding: z.boolean(),
});
