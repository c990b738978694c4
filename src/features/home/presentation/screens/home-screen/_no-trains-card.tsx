import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { capitalizeText, formatWeekday } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref } from '@/core/navigation/routes';
import { countDaysBetween, formatDayMonth, formatInstantTime } from '@/core/time/time';
import { useToday } from '@/core/time/use-now';
import type { Departure } from '@/features/timetable/domain/departures';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { homeMessages } from '../../../messages';
import { StatusCard } from './_status-card';

interface NoTrainsCardProps {
  readonly icon: LucideIcon;
  readonly context: string;
  readonly title: string;
  readonly resuming?: Departure;
}

/** Says when service resumes, and offers to plan that day. */
export function NoTrainsCard({ resuming, ...cardProps }: NoTrainsCardProps): ReactElement {
  const data = useTransitData();
  const today = useToday();
  const language = useLanguage();
  const messages = useMessages(homeMessages);

  if (resuming === undefined) {
    return (
      <StatusCard {...cardProps} spokenText={`${cardProps.title}; ${messages.noResumption}`}>
        {capitalizeText(messages.noResumption)}
      </StatusCard>
    );
  }

  const { serviceDate, stationId, at, isEstimate } = resuming;
  const weekday = formatWeekday(serviceDate, language);
  const day =
    countDaysBetween(today, serviceDate) < 7
      ? weekday
      : `${weekday} ${formatDayMonth(serviceDate)}`;
  const time = formatInstantTime(at);
  const atStation = messages.atStation(getStation(data, stationId).name);
  const suffix = isEstimate ? messages.asEstimate(atStation) : atStation;

  return (
    <StatusCard
      {...cardProps}
      spokenText={`${cardProps.title}; ${messages.resumes} ${day} ${time} ${suffix}`}
      action={{
        title: messages.planDay(day),
        onPress: () => router.push(getPlannerHref({ departAt: at })),
      }}
    >
      {`${capitalizeText(messages.resumes)} ${day} `}
      <AppText weight="bold">{time}</AppText>
      {` ${suffix}`}
    </StatusCard>
  );
}
