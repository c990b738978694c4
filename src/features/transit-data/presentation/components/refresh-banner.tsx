import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { errorMessages } from '@/core/errors/error-messages';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { formatFullDate } from '@/core/time/time';

import { freshnessMessages } from '../../messages';
import { formatFetchedAt, useFreshness } from '../use-freshness';
import { useTransitDataState } from '../use-transit-data';

/** Warns of stale data, a failed refresh or an old source. Renders nothing otherwise. */
export function RefreshBanner(): ReactElement | null {
  const messages = useMessages(freshnessMessages);
  const errorTexts = useMessages(errorMessages);
  const { retry } = useMessages(commonMessages);
  const { status, isStale, fetchedAt, isSourceOld, sourceCheckedAt } = useFreshness();
  const isRefreshing = useTransitDataState((state) => state.isRefreshing);
  const refreshError = useTransitDataState((state) => state.refreshError);
  const refresh = useTransitDataState((state) => state.refresh);

  const sourceOldText =
    isSourceOld && sourceCheckedAt !== undefined
      ? messages.sourceOldText(formatFullDate(sourceCheckedAt))
      : undefined;
  if (status === 'fresh') {
    if (sourceOldText === undefined) return null;
    return <Banner icon={CalendarClock} title={messages.sourceOldTitle} text={sourceOldText} />;
  }

  const ageText =
    fetchedAt === undefined
      ? messages.bundledText
      : messages.lastCheckedText(formatFetchedAt(fetchedAt));
  const refreshText = refreshError === undefined ? ageText : errorTexts[refreshError.messageKey];
  const idleActionTitle = status === 'failed' ? retry : messages.refresh;
  const actionProps = {
    actionTitle: isRefreshing ? messages.refreshing : idleActionTitle,
    onPress: () => void refresh({ isManual: true }),
  };
  if (sourceOldText !== undefined) {
    const text = `${sourceOldText} ${refreshText}`;
    return (
      <Banner icon={CalendarClock} title={messages.sourceOldTitle} text={text} {...actionProps} />
    );
  }
  return (
    <Banner
      icon={CloudOff}
      // A failed refresh of recent data is routine in a tunnel, so it is no warning.
      variant={isStale ? 'warning' : 'neutral'}
      title={isStale ? messages.staleTitle : messages.failedTitle}
      text={refreshText}
      {...actionProps}
    />
  );
}
