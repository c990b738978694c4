import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { useLanguage } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import type { LocalDate } from '@/core/time/time';
import { useToday } from '@/core/time/use-now';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { findRelevantOperation } from '../../domain/operations';
import { formatEventDate } from '../format-event-date';

interface AnnouncementBannerProps {
  readonly lineIds: readonly string[];
  /** Limits the banner to one day. Without it, the banner covers the coming week. */
  readonly date?: LocalDate;
}

/** Shows the first special operation on `lineIds`, or nothing, and leads to the full list. */
export function AnnouncementBanner({
  lineIds,
  date,
}: AnnouncementBannerProps): ReactElement | null {
  const language = useLanguage();
  const today = useToday();
  const operation = findRelevantOperation(useTransitData(), lineIds, date ?? today, date);
  if (operation === undefined) return null;
  return (
    <Banner
      icon={Megaphone}
      variant={operation.effect.type === 'information' ? 'neutral' : 'warning'}
      title={`${formatEventDate(operation.date, today, language)}:`}
      text={operation.title[language]}
      onPress={() => router.push(ROUTES.announcements)}
    />
  );
}
