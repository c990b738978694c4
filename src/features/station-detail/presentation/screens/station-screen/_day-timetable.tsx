import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { IconLabel } from '@/core/components/icon-label';
import { formatWeekday } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { formatClockTime, formatDayMonth, type LocalDate } from '@/core/time/time';
import { findResumingDeparture, listDepartures } from '@/features/timetable/domain/departures';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { StationDirection } from '@/features/timetable/domain/station-board';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { stationDetailMessages } from '../../../messages';
import { HourTable } from './_hour-table';

interface DayTimetableProps {
  readonly direction: StationDirection;
  readonly date: LocalDate;
  readonly onShowDate: (date: LocalDate) => void;
}

function EmptyDay({ direction, date, onShowDate }: DayTimetableProps): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(stationDetailMessages);
  const { status, operation } = getLineService(data, direction.lineId, date);

  if (status === 'expired') {
    return (
      <EmptyState
        icon={CalendarClock}
        isInterrupted
        title={messages.expiredTitle}
        description={messages.expiredDescription}
        action={{
          title: messages.updateData,
          variant: 'secondary',
          onPress: () => router.push(ROUTES.settings),
        }}
      />
    );
  }
  if (status === 'unconfirmed') {
    return (
      <EmptyState
        icon={CalendarClock}
        title={messages.unpublishedTitle}
        description={messages.unpublishedDescription}
      />
    );
  }

  const closedProps = { icon: CalendarOff, isInterrupted: true, title: messages.closedTitle };
  const reason = operation?.title[language];
  const resuming = findResumingDeparture(data, direction, date);
  if (resuming === undefined) return <EmptyState {...closedProps} description={reason} />;

  const { serviceDate, seconds, isEstimate } = resuming;
  const weekday = formatWeekday(serviceDate, language);
  const resumeTexts = [
    messages.resumes(weekday, formatDayMonth(serviceDate), formatClockTime(seconds)),
    ...(isEstimate ? [messages.estimateTitle] : []),
  ];
  return (
    <EmptyState
      {...closedProps}
      description={[...(reason === undefined ? [] : [`${reason}.`]), ...resumeTexts].join(' ')}
      action={{
        title: messages.showDay(weekday),
        variant: 'secondary',
        onPress: () => onShowDate(serviceDate),
      }}
    />
  );
}

/** One direction's trains on one service day, or why there are none. */
export function DayTimetable(props: DayTimetableProps): ReactElement {
  const { direction, date } = props;
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(stationDetailMessages);
  const { status, service, operation, holiday } = getLineService(data, direction.lineId, date);
  const departures = listDepartures(data, direction, date);
  if (service === undefined || departures.length === 0) return <EmptyDay {...props} />;

  const estimateReason =
    operation === undefined && holiday !== undefined
      ? messages.unconfirmedHoliday(holiday.name[language])
      : messages.unconfirmedOperation;
  return (
    <>
      {status === 'unconfirmed' && <Banner title={messages.estimateTitle} text={estimateReason} />}
      {status === 'running' && operation !== undefined && (
        <IconLabel
          icon={CalendarClock}
          variant="label"
          tone="text"
          text={operation.title[language]}
        />
      )}
      <HourTable departures={departures} terminusId={direction.terminusId} />
      <SourceLine source={service.source} />
    </>
  );
}
