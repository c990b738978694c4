import { createTaskQueue } from '@/core/async/task-queue';
import type { Devices } from '@/core/devices/devices';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { GetOffAlert } from '../../domain/get-off-alert';
import type { PlanChange, Transition } from '../../domain/transition';
import type { TravelSession } from '../../domain/travel-session';
import { playAlertFeedback } from './alert-feedback';
import { type AnnouncementText, formatAlert, formatPlanChange } from './announcement-texts';
import type { AlertPreferences, TravelNotifier } from './travel-notifier';

export interface TravelAnnouncer {
  /** Posts the notifications of `transition` and starts its audio, without waiting for that. */
  readonly announce: (data: TransitData, transition: Transition) => Promise<void>;
  readonly waitForAudio: () => Promise<void>;
}

function toSpokenText({ title, body }: AnnouncementText): string {
  return `${title}. ${body}`;
}

export function createTravelAnnouncer(
  devices: Pick<Devices, 'haptics' | 'sound' | 'speech'>,
  notifier: TravelNotifier,
  getPreferences: () => AlertPreferences,
): TravelAnnouncer {
  const audioQueue = createTaskQueue();

  async function announceAlert(data: TransitData, alert: GetOffAlert): Promise<void> {
    const preferences = getPreferences();
    const text = formatAlert(data, alert, preferences.language);
    await notifier.postAlert(alert, text);
    void audioQueue(() => playAlertFeedback(devices, preferences, toSpokenText(text)));
  }

  async function announcePlanChange(
    data: TransitData,
    session: TravelSession,
    change: PlanChange,
  ): Promise<void> {
    const { voice, language } = getPreferences();
    const text = formatPlanChange(data, session, change, language);
    await notifier.postPlanChange(text);
    if (voice) void audioQueue(() => devices.speech.speak(toSpokenText(text), language));
  }

  /** A scheduled alert is repeated only if it never reached the rider and still concerns them. */
  async function isMissing(session: TravelSession, alert: GetOffAlert): Promise<boolean> {
    return alert.rideIndex >= session.rideIndex && !(await notifier.wasDelivered(alert));
  }

  return {
    async announce(data, { session, effects }) {
      for (const effect of effects) {
        if (effect.type === 'end') continue;
        if (effect.type !== 'alert') await announcePlanChange(data, session, effect);
        else if (!effect.wasScheduled || (await isMissing(session, effect.alert))) {
          await announceAlert(data, effect.alert);
        }
      }
    },
    waitForAudio: () => audioQueue(() => Promise.resolve()),
  };
}
