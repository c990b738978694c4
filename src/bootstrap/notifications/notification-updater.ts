import { createTaskQueue } from '@/core/async/task-queue';
import type { Language } from '@/core/i18n/messages';
import { syncNotifications } from '@/core/notifications/sync-notifications';
import type { CommuteStore } from '@/features/commutes/presentation/stores/commute-store';
import { isReminderObsolete } from '@/features/routines/domain/departure-reminder';
import { buildNotificationPlan } from '@/features/routines/domain/notification-plan';
import { buildChangeAlerts } from '@/features/routines/domain/train-change-alerts';
import { findTrainChanges } from '@/features/routines/domain/train-changes';
import type { ReminderStores } from '@/features/routines/presentation/stores/reminder-stores';
import { listRiderStations } from '@/features/stations/domain/rider-station';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { BaseServices } from '../base-services';
import { createAlertSender } from './alert-sender';

export interface NotificationUpdater {
  /** Enables updates. The stores must be hydrated. */
  readonly start: () => void;
  /** Disables updates, and resolves when the one in progress has ended. */
  readonly stop: () => Promise<void>;
  /** Brings every notification in line with the stores. Updates run one at a time. */
  readonly update: () => Promise<void>;
}

/** What the last update worked from. */
interface Baseline {
  readonly data: TransitData;
  readonly language: Language;
}

export function createNotificationUpdater(
  base: BaseServices,
  stores: ReminderStores,
  commuteStore: CommuteStore,
): NotificationUpdater {
  const { devices, permissionStore, profileStore } = base;
  const { routineStore, departureReminderStore, alertStore, planStore } = stores;
  const { sendAlert, announceOperations } = createAlertSender(base, stores);
  const queue = createTaskQueue();
  /** Undefined while updates are disabled. */
  let baseline: Baseline | undefined;
  /** The update that has not started yet; it will see every change made until then. */
  let queuedUpdate: Promise<void> | undefined;

  function readBaseline(): Baseline {
    return { data: base.transitDataStore.getState().getData(), language: base.getLanguage() };
  }

  async function reportTrainChanges(previousData: TransitData, data: TransitData): Promise<void> {
    const changes = findTrainChanges(
      { previousData, data, now: devices.clock.now() },
      {
        routines: routineStore.getState().records,
        commutes: commuteStore.getState().records,
        reminders: departureReminderStore.getState().records,
      },
    );
    for (const alert of buildChangeAlerts(data, changes)) await sendAlert(alert);
  }

  async function applyPlan({ data, language }: Baseline): Promise<void> {
    const { profile } = profileStore.getState();
    const { isSundayNoticeEnabled, setPlan } = planStore.getState();
    const state = {
      data,
      language,
      routines: routineStore.getState().records,
      reminders: departureReminderStore.getState().records,
      isSundayNoticeEnabled: isSundayNoticeEnabled && profile.hasCompletedOnboarding,
      // Today's position says nothing about where the rider will be on Sunday.
      riderStation: listRiderStations(data, profile, undefined)[0]?.station,
    };
    const plan = buildNotificationPlan(state, devices.clock.now());
    setPlan(plan);
    const result = await syncNotifications(devices, plan);
    // iOS refuses to schedule without permission, which the screens already explain.
    const isGranted = permissionStore.getState().notifications === 'granted';
    if (isGranted && devices.lifecycle.isActive())
      result.orTee(base.noticeStore.getState().showError);
  }

  async function removeExpiredRecords(): Promise<void> {
    const now = devices.clock.now();
    const reminders = departureReminderStore.getState();
    const alerts = alertStore.getState();
    await Promise.all([
      ...reminders.records
        .filter((reminder) => isReminderObsolete(reminder, now))
        .map(({ id }) => reminders.remove(id)),
      ...alerts.records
        .filter(({ expiresAt }) => expiresAt <= now)
        .map(({ id }) => alerts.remove(id)),
    ]);
  }

  async function runUpdate(): Promise<void> {
    queuedUpdate = undefined;
    if (baseline === undefined) return;
    const previous = baseline;
    const current = readBaseline();
    baseline = current;

    if (current.language !== previous.language) {
      await devices.notifications.configureChannels(current.language);
    }
    if (current.data !== previous.data) await reportTrainChanges(previous.data, current.data);
    await announceOperations(current.data);
    await applyPlan(current);
    await removeExpiredRecords();
  }

  return {
    start() {
      baseline = readBaseline();
    },
    stop() {
      baseline = undefined;
      return queue(() => Promise.resolve());
    },
    update: () =>
      baseline === undefined ? Promise.resolve() : (queuedUpdate ??= queue(runUpdate)),
  };
}
