import type { NotificationTarget } from '@/core/devices/notification-scheduler';
import { z } from '@/core/validation/zod';

export const notificationTargetSchema: z.ZodMiniType<NotificationTarget> = z.union([
  z.object({ type: z.literal('route'), href: z.string() }),
  z.object({ type: z.literal('link'), url: z.string() }),
]);
