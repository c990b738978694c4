import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { useMessages } from '@/core/i18n/use-messages';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { useToday } from '@/core/time/use-now';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import { FreshnessLine } from '@/features/transit-data/presentation/components/freshness-line';
import { RefreshBanner } from '@/features/transit-data/presentation/components/refresh-banner';
import { useFreshness } from '@/features/transit-data/presentation/use-freshness';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import {
  listPastOperations,
  listUnannouncedHolidays,
  listUpcomingOperations,
} from '../../../domain/operations';
import { announcementMessages } from '../../../messages';
import { OperationRow } from '../../components/operation-row';
import { HolidayRow } from './_holiday-row';

const MAX_HOLIDAY_COUNT = 2;
const MAX_PAST_OPERATION_COUNT = 20;

interface OperationSectionProps {
  readonly title: string;
  readonly operations: readonly SpecialOperation[];
}

function OperationSection({ title, operations }: OperationSectionProps): ReactElement | null {
  if (operations.length === 0) return null;
  return (
    <Section title={title}>
      <DividedList>
        {operations.map((operation) => (
          <OperationRow key={operation.id} operation={operation} />
        ))}
      </DividedList>
    </Section>
  );
}

export function AnnouncementsScreen(): ReactElement {
  const data = useTransitData();
  const messages = useMessages(announcementMessages);
  const today = useToday();
  const { status } = useFreshness();
  const upcomingOperations = listUpcomingOperations(data, today);
  const pastOperations = listPastOperations(data, today).slice(0, MAX_PAST_OPERATION_COUNT);
  const holidays = listUnannouncedHolidays(data, today).slice(0, MAX_HOLIDAY_COUNT);

  return (
    <Page title={messages.title}>
      {upcomingOperations.length === 0 && (
        <EmptyState
          icon={Megaphone}
          title={messages.emptyTitle}
          description={messages.emptyDescription}
        />
      )}
      <OperationSection title={messages.upcoming} operations={upcomingOperations} />
      {/* Either one is a reason for which the rider could miss an announcement. */}
      {status === 'fresh' ? <NotificationHint /> : <RefreshBanner />}
      {holidays.length > 0 && (
        <Section title={messages.holidays}>
          <DividedList>
            {holidays.map((holiday) => (
              <HolidayRow key={`${holiday.date} ${holiday.region}`} holiday={holiday} />
            ))}
          </DividedList>
        </Section>
      )}
      <OperationSection title={messages.past} operations={pastOperations} />
      <FreshnessLine />
    </Page>
  );
}
