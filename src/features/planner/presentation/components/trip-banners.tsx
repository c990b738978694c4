import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { formatDistance } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { AnnouncementBanner } from '@/features/announcements/presentation/components/announcement-banner';
import { type Itinerary, listRides } from '@/features/routing/domain/itinerary';

import { isLongWalk } from '../../domain/final-walk';
import type { FinalWalk } from '../../domain/plan-request';
import { tripMessages } from '../../messages/trip-messages';

/** Says that the times are unconfirmed, or else shows the day's announcement for these lines. */
export function ServiceBanner({ itinerary }: { readonly itinerary: Itinerary }): ReactElement {
  const messages = useMessages(tripMessages);
  if (itinerary.isEstimate) {
    return <Banner title={messages.estimatedTimesTitle} text={messages.estimatedTimesText} />;
  }
  const lineIds = listRides(itinerary).map((ride) => ride.lineId);
  return <AnnouncementBanner lineIds={lineIds} date={itinerary.serviceDate} />;
}

export function LongWalkBanner({ walk }: { readonly walk: FinalWalk }): ReactElement | null {
  const language = useLanguage();
  if (!isLongWalk(walk)) return null;
  const text = tripMessages[language].longWalk(formatDistance(walk.meters, language));
  return <Banner icon={Footprints} text={text} />;
}
