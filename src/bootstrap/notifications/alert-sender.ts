import bundledRules from '@assets/data/rules.json';

import { createStoredValue } from '@/core/storage/stored-value';
import { z } from '@/core/validation/zod';
import {
  buildOperationAlert,
  groupByAnnouncement,
  listNewOperations,
} from '@/features/routines/domain/operation-alerts';
import type { RefreshAlert } from '@/features/routines/domain/planned-notification';
import type { ReminderStores } from '@/features/routines/presentation/stores/reminder-stores';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { BaseServices } from '../base-services';

const NOTIFIED_IDS_KEY = 'system/notified-operations';

/** Calls must not overlap. */
export interface AlertSender {
  /** Notifies now, or else stores `alert` to be shown in the app. Resolves to whether either worked. */
  readonly sendAlert: (alert: RefreshAlert) => Promise<boolean>;
  /** Sends one alert per announcement, for its operations that are not past, bundled or sent. */
  readonly announceOperations: (data: TransitData) => Promise<void>;
}

export function createAlertSender(
  { devices, permissionStore, getLanguage }: BaseServices,
  { alertStore }: ReminderStores,
): AlertSender {
  const storedIds = createStoredValue(devices.keyValues, NOTIFIED_IDS_KEY, z.array(z.string()));
  const knownIds = new Set(bundledRules.specialOperations.map(({ id }) => id));

  async function sendAlert(alert: RefreshAlert): Promise<boolean> {
    if (permissionStore.getState().notifications === 'granted') {
      const { id, channel, target, text } = alert;
      const notification = {
        id,
        channel,
        target,
        ...text[getLanguage()],
        deliverAt: devices.clock.now(),
      };
      if ((await devices.notifications.schedule(notification)).isOk()) return true;
    }
    return (await alertStore.getState().save(alert)).isOk();
  }

  async function announceOperations(data: TransitData): Promise<void> {
    const now = devices.clock.now();
    if (listNewOperations(data, knownIds, now).length === 0) return;
    // Reading through `update` proves that storage is writable. If it were not, each launch would
    // notify again.
    const notifiedIds = await storedIds.update((ids = []) => ids);
    if (notifiedIds.isErr()) return;
    for (const id of notifiedIds.value) knownIds.add(id);

    for (const operations of groupByAnnouncement(listNewOperations(data, knownIds, now))) {
      // If the process dies before the ids are stored, the next run replaces this notification.
      if (!(await sendAlert(buildOperationAlert(data, operations)))) continue;
      const sentIds = operations.map(({ id }) => id);
      for (const id of sentIds) knownIds.add(id);
      await storedIds.update((ids = []) => [...ids, ...sentIds]);
    }
  }

  return { sendAlert, announceOperations };
}
