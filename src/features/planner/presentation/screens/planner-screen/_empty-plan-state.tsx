import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Moon from 'lucide-react-native/icons/moon';
import RouteOff from 'lucide-react-native/icons/route-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { formatList } from '@/core/i18n/format';
import { formatRelativeDate } from '@/core/i18n/format-day';
import type { Language } from '@/core/i18n/messages';
import { useLanguage } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import {
  type DaySeconds,
  formatClockTime,
  formatInstantTime,
  getWeekday,
  SUNDAY,
} from '@/core/time/time';
import { useToday } from '@/core/time/use-now';
import { AnnouncementBanner } from '@/features/announcements/presentation/components/announcement-banner';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { EmptyPlan } from '../../../domain/explain-empty-plan';
import { getFinalArrival } from '../../../domain/final-walk';
import type { PlanRequest } from '../../../domain/plan-request';
import { emptyPlanMessages } from '../../../messages/empty-plan-messages';
import type { PlanActions } from './_plan-actions';

interface EmptyPlanStateProps {
  readonly plan: EmptyPlan;
  readonly request: PlanRequest;
  readonly actions: PlanActions;
}

interface Explanation {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly text?: string;
}

function formatTripTime(itinerary: Itinerary, seconds: DaySeconds, language: Language): string {
  const time = formatClockTime(seconds);
  return itinerary.isEstimate ? `${time} (${commonMessages[language].estimate})` : time;
}

function explainReason(
  data: TransitData,
  { plan: { reason, date, next }, request }: EmptyPlanStateProps,
  day: string,
  language: Language,
): Explanation {
  const messages = emptyPlanMessages[language];
  switch (reason.type) {
    case 'no_service': {
      const text = getWeekday(date) === SUNDAY ? messages.sundayText : undefined;
      return { icon: CalendarOff, title: messages.noServiceTitle(day), text };
    }
    case 'line_closed': {
      const names = reason.lineIds.map((lineId) => getLine(data, lineId).name);
      return {
        icon: Ban,
        title: messages.lineClosedTitle(formatList(names, language), day),
        text: reason.substitute && messages.substituteText(reason.substitute.station.name),
      };
    }
    case 'unpublished':
      return {
        icon: CalendarClock,
        title: messages.unpublishedTitle,
        text: messages.unpublishedText(day),
      };
    case 'expired':
      return { icon: CalendarClock, title: messages.expiredTitle, text: messages.expiredText };
    case 'after_last':
      return {
        icon: Moon,
        title: messages.afterLastTitle(day),
        text: messages.afterLastText(formatTripTime(reason.last, reason.last.departure, language)),
      };
    case 'before_first':
      return {
        icon: Sunrise,
        title: messages.missedDeadlineTitle(formatInstantTime(request.time.at)),
        text:
          next &&
          messages.beforeFirstText(formatClockTime(getFinalArrival(next, request.finalWalk))),
      };
    case 'too_late':
      return {
        icon: ClockAlert,
        title: messages.missedDeadlineTitle(formatInstantTime(request.time.at)),
      };
    case 'no_connection':
      return {
        icon: RouteOff,
        title: messages.noConnectionTitle(day),
        text: messages.noConnectionText,
      };
  }
}

/** Says why there is no itinerary, and offers the next steps, the most useful first. */
export function EmptyPlanState(props: EmptyPlanStateProps): ReactElement {
  const { plan, request, actions } = props;
  const { reason, date, next } = plan;
  const data = useTransitData();
  const language = useLanguage();
  const today = useToday();
  const messages = emptyPlanMessages[language];
  const { icon, title, text } = explainReason(
    data,
    props,
    formatRelativeDate(date, today, language),
    language,
  );

  const sentences = text === undefined ? [] : [text];
  const buttons: ComponentProps<typeof Button>[] = [];
  if (reason.type === 'line_closed' && reason.substitute !== undefined) {
    const { end, station } = reason.substitute;
    buttons.push({
      title: messages.useSubstitute[end](station.name),
      onPress: () => actions.setStation(end, station.id),
    });
  }
  if (next !== undefined) {
    const nextDay = formatRelativeDate(next.serviceDate, today, language);
    // On an unpublished day, earlier trains may well be running.
    const describeNext =
      reason.type === 'unpublished' ? messages.nextPublishedTrip : messages.nextTrip;
    sentences.push(describeNext(nextDay, formatTripTime(next, next.departure, language)));
    if (reason.type === 'too_late') {
      const arrival = getFinalArrival(next, request.finalWalk);
      sentences.push(messages.nextArrival(formatTripTime(next, arrival, language)));
    }
    buttons.push({
      title: reason.type === 'too_late' ? messages.showNextTrip : messages.planNext(nextDay),
      onPress: () => actions.setTime({ type: 'depart', at: getDepartureInstant(next) }),
    });
  }
  if (reason.type === 'expired') {
    buttons.push({ title: messages.updateTimetable, onPress: () => router.push(ROUTES.settings) });
  }
  if (buttons.length === 0) {
    buttons.push({ title: messages.chooseOtherDestination, onPress: () => actions.pickEnd('to') });
  }

  const lineIds =
    reason.type === 'line_closed' ? reason.lineIds : getStation(data, request.fromId).lineIds;
  return (
    <EmptyState icon={icon} isInterrupted title={title} description={sentences.join(' ')}>
      <Column gap="sm">
        {buttons.map((button, index) => (
          <Button key={button.title} {...button} variant={index === 0 ? 'primary' : 'secondary'} />
        ))}
        <AnnouncementBanner lineIds={lineIds} date={date} />
      </Column>
    </EmptyState>
  );
}
