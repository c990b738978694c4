import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { formatDistance } from '@/core/i18n/format';
import { useLanguage } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { findRelevantOperation } from '@/features/announcements/domain/operations';
import { AnnouncementBanner } from '@/features/announcements/presentation/components/announcement-banner';
import { type Itinerary, listRides } from '@/features/routing/domain/itinerary';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { isLongWalk } from '../../domain/final-walk';
import type { FinalWalk } from '../../domain/plan-request';
import { tripMessages } from '../../messages/trip-messages';

/** One banner with the day's announcement for these lines and whether the times are estimates. */
export function ServiceBanner({ itinerary }: { readonly itinerary: Itinerary }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = tripMessages[language];
  const { serviceDate } = itinerary;
  const lineIds = listRides(itinerary).map((ride) => ride.lineId);
  if (!itinerary.isEstimate) return <AnnouncementBanner lineIds={lineIds} date={serviceDate} />;

  const operation = findRelevantOperation(data, lineIds, serviceDate, serviceDate);
  if (operation === undefined) {
    return <Banner title={messages.estimatedTimesTitle} text={messages.estimatedTimesText} />;
  }
  return (
    <Banner
      title={`${operation.title[language]}.`}
      text={messages.announcedEstimateText}
      onPress={() => router.push(ROUTES.announcements)}
    />
  );
}

export function LongWalkBanner({ walk }: { readonly walk: FinalWalk }): ReactElement | null {
  const language = useLanguage();
  if (!isLongWalk(walk)) return null;
  const text = tripMessages[language].longWalk(formatDistance(walk.meters, language));
  return <Banner icon={Footprints} text={text} />;
}
