import { err, ok, type Result } from 'neverthrow';

import type { Devices } from '@/core/devices/devices';
import {
  IMMEDIATE_DELIVERY_WINDOW_MS,
  type LocalNotification,
} from '@/core/devices/notification-scheduler';
import type { AppError } from '@/core/errors/app-error';

/** Travel mode schedules and cancels the notifications with this prefix itself. */
const TRAVEL_ID_PREFIX = 'travel/';

function serializeContent(notification: LocalNotification): string {
  const { title, body, channel, target, deliverAt } = notification;
  const address = target.type === 'route' ? target.href : target.url;
  return JSON.stringify([title, body, channel, address, deliverAt]);
}

/**
 * Makes the pending notifications equal `plan`, and resolves to the first error. Calls must not
 * overlap.
 *
 * An entry that is already due is left as it is. Scheduling it could deliver it a second time, and
 * cancelling it would drop an inexact alarm that Android has yet to deliver.
 */
export async function syncNotifications(
  { notifications, clock }: Pick<Devices, 'notifications' | 'clock'>,
  plan: readonly LocalNotification[],
): Promise<Result<void, AppError>> {
  const pending = await notifications.listPending();
  if (pending.isErr()) return err(pending.error);
  const pendingById = new Map(pending.value.map((notification) => [notification.id, notification]));
  const planById = new Map(plan.map((notification) => [notification.id, notification]));
  const isDue = ({ deliverAt }: LocalNotification): boolean =>
    deliverAt <= clock.now() + IMMEDIATE_DELIVERY_WINDOW_MS;
  const results: Result<void, AppError>[] = [];

  // Cancelling first keeps the count within iOS's limit.
  for (const current of pending.value) {
    if (current.id.startsWith(TRAVEL_ID_PREFIX)) continue;
    const planned = planById.get(current.id);
    const isObsolete = planned === undefined || (isDue(planned) && !isDue(current));
    if (isObsolete) results.push(await notifications.cancel(current.id));
  }
  for (const planned of plan) {
    const current = pendingById.get(planned.id);
    const isUnchanged =
      current !== undefined && serializeContent(current) === serializeContent(planned);
    if (isDue(planned) || isUnchanged) continue;
    results.push(await notifications.schedule(planned));
  }
  return results.find((result) => result.isErr()) ?? ok();
}
