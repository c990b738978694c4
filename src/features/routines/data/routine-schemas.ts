import { notificationTargetSchema } from '@/core/notifications/notification-target-schema';
import { clockTimeSchema, weeklyTripShape } from '@/core/validation/weekly-trip';
import { z } from '@/core/validation/zod';

import type { DepartureReminder } from '../domain/departure-reminder';
import type { RefreshAlert } from '../domain/planned-notification';
import { isValidName, isValidOffset, type Routine } from '../domain/routine';

/** 2100-01-01. An instant beyond the range of `Date` would make date formatting throw. */
const MAX_INSTANT = Date.UTC(2100, 0);

const offsetSchema = z.number().check(z.refine(isValidOffset));
const instantSchema = z.number().check(z.gte(0), z.lte(MAX_INSTANT));

export const routineSchema: z.ZodMiniType<Routine> = z.object({
  id: z.string(),
  name: z.string().check(z.refine(isValidName)),
  ...weeklyTripShape,
  departTime: clockTimeSchema,
  notifyBeforeMin: offsetSchema,
  enabled: z.boolean(),
});

export const departureReminderSchema: z.ZodMiniType<DepartureReminder> = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.optional(z.string()),
  lineId: z.string(),
  terminusId: z.string(),
  departAt: instantSchema,
  notifyBeforeMin: offsetSchema,
});

const textSchema = z.object({ title: z.string(), body: z.string() });

export const refreshAlertSchema: z.ZodMiniType<RefreshAlert> = z.object({
  id: z.string(),
  channel: z.enum(['announcements', 'reminders']),
  text: z.object({ en: textSchema, pt: textSchema }),
  target: notificationTargetSchema,
  expiresAt: instantSchema,
});
