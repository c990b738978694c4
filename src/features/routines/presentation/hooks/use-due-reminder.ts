import { useStore } from 'zustand';

import type { NotificationTarget } from '@/core/devices/notification-scheduler';
import { useLanguage } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';
import { usePermissions } from '@/core/permissions/use-permissions';
import { useClockValue } from '@/core/time/use-now';

import type { NotificationText } from '../../domain/planned-notification';
import { useReminderStores } from '../stores/reminder-stores';

export interface DueReminder extends NotificationText {
  readonly target: NotificationTarget;
  readonly dismiss: () => void;
}

/**
 * Returns what the rider could not be notified of: a due routine or one-off reminder, else a new
 * announcement or a changed train. The Sunday notice is left out, because Home already says it.
 */
export function useDueReminder(): DueReminder | undefined {
  const { planStore, alertStore } = useReminderStores();
  const { plan, dismissedIds, dismissNotification } = useStore(planStore);
  const { records: alerts, remove: removeAlert } = useStore(alertStore);
  const isGranted = usePermissions().notifications === 'granted';
  const language = useLanguage();
  const { showError } = useNotices();

  const candidates = isGranted
    ? []
    : plan.filter(({ id, kind }) => kind !== 'sunday' && !dismissedIds.includes(id));
  const dueId = useClockValue(
    (now) =>
      candidates.find(({ deliverAt, expiresAt }) => deliverAt <= now && now < expiresAt)?.id ??
      alerts.find(({ expiresAt }) => now < expiresAt)?.id,
  );

  const notification = candidates.find(({ id }) => id === dueId);
  if (notification !== undefined) {
    const { id, title, body, target } = notification;
    return { title, body, target, dismiss: () => dismissNotification(id) };
  }
  const alert = alerts.find(({ id }) => id === dueId);
  if (alert === undefined) return undefined;
  const dismiss = (): void => void removeAlert(alert.id).orTee(showError);
  return { ...alert.text[language], target: alert.target, dismiss };
}
