import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useDeleteRecord } from '@/core/forms/use-delete-record';
import { useMessages } from '@/core/i18n/use-messages';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import {
  type CheckedReminder,
  checkReminder,
  type DepartureReminder,
  findDepartureReminder,
  type ReminderDeparture,
} from '../../domain/departure-reminder';
import { reminderMessages } from '../../messages/reminder-messages';
import { useReminderStores } from '../stores/reminder-stores';

/** Returns a function that finds the reminder of a departure. It is cheap enough for every cell. */
export function useFindReminder(): (departure: ReminderDeparture) => CheckedReminder | undefined {
  const data = useTransitData();
  const reminders = useStore(useReminderStores().departureReminderStore, (state) => state.records);
  return useMemo(() => {
    const checkedReminders = reminders.map((reminder) => checkReminder(data, reminder));
    return (departure) => findDepartureReminder(checkedReminders, departure);
  }, [data, reminders]);
}

/** Returns a function that cancels a reminder and offers to undo that. */
export function useCancelReminder(): (reminder: DepartureReminder) => Promise<boolean> {
  const { departureReminderStore } = useReminderStores();
  return useDeleteRecord(departureReminderStore, useMessages(reminderMessages).cancelled);
}
