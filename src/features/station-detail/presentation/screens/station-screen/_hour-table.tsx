import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { DividedList } from '@/core/components/divided-list';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { sizes, spacing } from '@/core/theme/tokens';
import { formatClockTime, getLocalDate, padTwoDigits } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import type { ReminderDeparture } from '@/features/routines/domain/departure-reminder';
import { ReminderDialog } from '@/features/routines/presentation/components/reminder-dialog';
import { useFindReminder } from '@/features/routines/presentation/hooks/use-departure-reminders';
import type { Departure } from '@/features/timetable/domain/departures';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { groupDeparturesByHour, selectCurrentHours } from '../../../domain/day-timetable';
import { stationDetailMessages } from '../../../messages';
import { DepartureCell } from './_departure-cell';

interface HourTableProps {
  /** One direction's service day; at least one. */
  readonly departures: readonly Departure[];
  /** The end of the line. A train that stops short of it gets a footnote. */
  readonly terminusId: string;
}

const HOURS_PER_DAY = 24;

const styles = StyleSheet.create({
  hour: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm, marginRight: spacing.lg },
  minutes: { flex: 1 },
});

function toReminderDeparture({ stationId, lineId, terminusId, at }: Departure): ReminderDeparture {
  return { fromId: stationId, lineId, terminusId, departAt: at };
}

export function HourTable({ departures, terminusId }: HourTableProps): ReactElement {
  const data = useTransitData();
  const messages = useMessages(stationDetailMessages);
  const now = useNow();
  const findReminder = useFindReminder();
  const [isExpanded, setIsExpanded] = useState(false);
  const [pressedDeparture, setPressedDeparture] = useState<ReminderDeparture>();

  const hours = groupDeparturesByHour(departures, now);
  const last = getItem(departures, departures.length - 1);
  const isLaterDay = last.serviceDate > getLocalDate(now);
  const shownHours = isExpanded || isLaterDay ? hours : selectCurrentHours(hours);
  const shortTerminusIds = new Set(departures.map((departure) => departure.terminusId));
  shortTerminusIds.delete(terminusId);
  const footnotes = new Map(
    [...shortTerminusIds].map((id, index) => [
      id,
      { mark: '*'.repeat(index + 1), text: messages.endsAt(getStation(data, id).name) },
    ]),
  );

  return (
    <>
      <DividedList>
        {shownHours.map(({ hour, entries }) => (
          <Row key={hour} align="flex-start">
            {/* Each cell's label has the hour. */}
            <Row aria-hidden style={styles.hour}>
              <AppText weight="bold" isNumeric>
                {padTwoDigits(hour % HOURS_PER_DAY)}
              </AppText>
            </Row>
            <Row wraps gap="xxs" style={styles.minutes}>
              {entries.map((entry) => (
                <DepartureCell
                  key={entry.departure.tripId}
                  entry={entry}
                  footnote={footnotes.get(entry.departure.terminusId)}
                  hasReminder={findReminder(toReminderDeparture(entry.departure)) !== undefined}
                  onPress={() => setPressedDeparture(toReminderDeparture(entry.departure))}
                />
              ))}
            </Row>
          </Row>
        ))}
      </DividedList>
      {[...footnotes.values()].map(({ mark, text }) => (
        <AppText key={mark} variant="caption" tone="secondaryText">{`${mark} ${text}`}</AppText>
      ))}
      {shownHours.length < hours.length && (
        <Button
          variant="secondary"
          title={messages.showWholeDay(formatClockTime(last.seconds))}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {last.at >= now && <IconLabel icon={Bell} text={messages.reminderHint} />}
      {pressedDeparture !== undefined && (
        <ReminderDialog
          departure={pressedDeparture}
          onClose={() => setPressedDeparture(undefined)}
        />
      )}
    </>
  );
}
