import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';

import { capitalizeText, formatWeekday } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { formatFullDate, formatInstantTime, getWeekday, SUNDAY } from '@/core/time/time';
import { useNow, useToday } from '@/core/time/use-now';
import type { LineService } from '@/features/timetable/domain/line-service';
import type { Station } from '@/features/transit-data/domain/timetable';
import { getLine } from '@/features/transit-data/domain/transit-data';
import {
  useTransitData,
  useTransitDataState,
} from '@/features/transit-data/presentation/use-transit-data';

import { findServiceInterruption } from '../../../domain/service-interruption';
import { homeMessages } from '../../../messages';
import { NoTrainsCard } from './_no-trains-card';
import { StatusCard } from './_status-card';

function ExpiredCard(): ReactElement {
  const messages = useMessages(homeMessages);
  const refresh = useTransitDataState((state) => state.refresh);
  const isRefreshing = useTransitDataState((state) => state.isRefreshing);
  return (
    <StatusCard
      icon={CalendarX}
      context={formatFullDate(useToday())}
      title={messages.expired}
      spokenText={`${messages.expired}. ${messages.expiredDescription}`}
      action={{
        title: messages.updateTimetable,
        isBusy: isRefreshing,
        onPress: () => void refresh({ isManual: true }),
      }}
    >
      {messages.expiredDescription}
    </StatusCard>
  );
}

/** Shown only while the rider cannot count on a train from `station` for the rest of today. */
export function InterruptionCard({ station }: { readonly station?: Station }): ReactElement | null {
  const data = useTransitData();
  const today = useToday();
  const language = useLanguage();
  const messages = useMessages(homeMessages);
  const interruption = findServiceInterruption(data, station, useNow());

  function formatCause({ operation, holiday }: LineService): string {
    if (operation !== undefined) return operation.title[language];
    if (holiday !== undefined) return `${messages.holiday}: ${holiday.name[language]}`;
    // On any day but Sunday the other lines run, so the closed ones are named.
    const closedLineIds = getWeekday(today) === SUNDAY ? [] : (station?.lineIds ?? []);
    return [
      capitalizeText(formatWeekday(today, language)),
      ...closedLineIds.map((lineId) => getLine(data, lineId).name),
    ].join(' · ');
  }

  switch (interruption?.status) {
    case undefined:
      return null;
    case 'expired':
      return <ExpiredCard />;
    case 'closed':
      return (
        <NoTrainsCard
          icon={CalendarOff}
          context={formatCause(interruption.cause)}
          title={messages.noService}
          resuming={interruption.resuming}
        />
      );
    case 'ended':
      return (
        <NoTrainsCard
          icon={MoonStar}
          context={messages.lastTrainLeft(formatInstantTime(interruption.last.at))}
          title={messages.serviceEnded}
          resuming={interruption.resuming}
        />
      );
    case 'unconfirmed': {
      const { cause, hasEstimates } = interruption;
      const description = hasEstimates ? messages.estimatesShown : messages.noEstimates;
      return (
        <StatusCard
          icon={Megaphone}
          context={formatCause(cause)}
          title={messages.unconfirmed}
          spokenText={`${messages.unconfirmed}. ${description}`}
          action={
            hasEstimates
              ? undefined
              : {
                  title: messages.seeAnnouncements,
                  onPress: () => router.push(ROUTES.announcements),
                }
          }
        >
          {description}
        </StatusCard>
      );
    }
  }
}
