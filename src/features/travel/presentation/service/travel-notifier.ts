import type { Devices } from '@/core/devices/devices';
import type { LocalNotification } from '@/core/devices/notification-scheduler';
import type { Language } from '@/core/i18n/messages';
import { ROUTES } from '@/core/navigation/routes';
import type { Instant } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { describeAlert, type GetOffAlert } from '../../domain/get-off-alert';
import type { TravelSession } from '../../domain/travel-session';
import { type AnnouncementText, formatAlert } from './announcement-texts';

export interface AlertPreferences {
  readonly sound: boolean;
  readonly voice: boolean;
  readonly language: Language;
}

export interface TravelNotifier {
  /** Keeps one fallback notification per pending alert. Resolves to whether all are scheduled. */
  readonly scheduleAlerts: (data: TransitData, session: TravelSession) => Promise<boolean>;
  /** Makes the next `scheduleAlerts` schedule every notification again. */
  readonly invalidate: () => void;
  /** For an alert whose time has passed, returns whether the system has shown its notification. */
  readonly wasDelivered: (alert: GetOffAlert) => Promise<boolean>;
  /** Shows the alert now, in place of its fallback notification. */
  readonly postAlert: (alert: GetOffAlert, text: AnnouncementText) => Promise<void>;
  readonly postPlanChange: (text: AnnouncementText) => Promise<void>;
  readonly cancelAlerts: () => Promise<void>;
}

export const ALERT_ID_PREFIX = 'travel/alert/';
const PLAN_CHANGE_ID = 'travel/plan-change';

function getAlertId(rideIndex: number): string {
  return `${ALERT_ID_PREFIX}${rideIndex}`;
}

function buildNotification(
  id: string,
  text: AnnouncementText,
  deliverAt: Instant,
  hasSound: boolean,
): LocalNotification {
  const channel = hasSound ? 'travel-sound' : 'travel-silent';
  return { id, ...text, channel, deliverAt, target: { type: 'route', href: ROUTES.travel } };
}

export function createTravelNotifier(
  { notifications, clock, lifecycle }: Pick<Devices, 'notifications' | 'clock' | 'lifecycle'>,
  getPreferences: () => AlertPreferences,
): TravelNotifier {
  /** The JSON of each notification as last scheduled; empty when it must be scheduled again. */
  const scheduledJsonById = new Map<string, string>();
  const failedIds = new Set<string>();

  function listFallbacks(data: TransitData, session: TravelSession): LocalNotification[] {
    const { sound, language } = getPreferences();
    return session.rides.flatMap(({ alert }, rideIndex) => {
      if (alert.status !== 'pending' || alert.at === undefined) return [];
      const details = describeAlert(data, session, rideIndex, { isEstimate: true });
      const text = formatAlert(data, details, language);
      return buildNotification(getAlertId(rideIndex), text, alert.at, sound);
    });
  }

  async function scheduleFallback(notification: LocalNotification): Promise<void> {
    const json = JSON.stringify(notification);
    if (scheduledJsonById.get(notification.id) === json) return;
    const isScheduled = (await notifications.schedule(notification)).isOk();
    scheduledJsonById.set(notification.id, isScheduled ? json : '');
    if (isScheduled) failedIds.delete(notification.id);
    else failedIds.add(notification.id);
  }

  async function cancelFallback(id: string): Promise<void> {
    scheduledJsonById.delete(id);
    failedIds.delete(id);
    await notifications.cancel(id);
  }

  async function listPendingIds(): Promise<string[]> {
    return (await notifications.listPending().unwrapOr([])).map(({ id }) => id);
  }

  return {
    async scheduleAlerts(data, session) {
      const fallbacks = listFallbacks(data, session);
      for (const id of [...scheduledJsonById.keys()]) {
        if (!fallbacks.some((fallback) => fallback.id === id)) await cancelFallback(id);
      }
      for (const fallback of fallbacks) await scheduleFallback(fallback);
      return failedIds.size === 0;
    },

    invalidate() {
      for (const id of scheduledJsonById.keys()) scheduledJsonById.set(id, '');
    },

    async wasDelivered({ rideIndex }) {
      const id = getAlertId(rideIndex);
      if (failedIds.has(id) || (await notifications.getPermission()) !== 'granted') return false;
      // Without exact-alarm access, Android keeps a due notification pending for minutes.
      return !(await listPendingIds()).includes(id);
    },

    async postAlert({ rideIndex }, text) {
      const id = getAlertId(rideIndex);
      scheduledJsonById.delete(id);
      failedIds.delete(id);
      // The system can mute a background app's own audio, so the notification rings then too.
      const hasSound = getPreferences().sound && !lifecycle.isActive();
      await notifications.schedule(buildNotification(id, text, clock.now(), hasSound));
    },

    async postPlanChange(text) {
      // It only vibrates: the triangle's ring always means "get off".
      await notifications.schedule(buildNotification(PLAN_CHANGE_ID, text, clock.now(), false));
    },

    async cancelAlerts() {
      const pendingIds = (await listPendingIds()).filter((id) => id.startsWith(ALERT_ID_PREFIX));
      for (const id of new Set([...scheduledJsonById.keys(), ...pendingIds])) {
        await cancelFallback(id);
      }
    },
  };
}
