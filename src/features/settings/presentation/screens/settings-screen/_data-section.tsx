import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { errorMessages } from '@/core/errors/error-messages';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';
import { formatFullDate, formatInstantTime, getLocalDate } from '@/core/time/time';
import { settingsMessages } from '@/features/settings/messages';
import { useFreshness } from '@/features/transit-data/presentation/use-freshness';
import { useTransitDataState } from '@/features/transit-data/presentation/use-transit-data';

const STATUS_ICONS = { fresh: CircleCheck, stale: ClockAlert, failed: CloudOff } as const;

export function DataSection(): ReactElement {
  const messages = useMessages(settingsMessages);
  const errorTexts = useMessages(errorMessages);
  const { retry } = useMessages(commonMessages);
  const { showMessage } = useNotices();
  const { versions, isRefreshing, refreshError, refresh } = useTransitDataState((state) => state);
  const freshness = useFreshness();
  const { fetchedAt, isStale } = freshness;
  const idleTitle = freshness.status === 'failed' ? retry : messages.refresh;

  async function refreshData(): Promise<void> {
    const result = await refresh({ isManual: true });
    if (result.isOk()) showMessage(messages.refreshed);
  }

  return (
    <Section title={messages.data}>
      <AppText variant="callout" tone="secondaryText">
        {fetchedAt === undefined
          ? messages.neverUpdated
          : messages.lastUpdate(
              formatFullDate(getLocalDate(fetchedAt)),
              formatInstantTime(fetchedAt),
            )}
      </AppText>
      <DividedList>
        {[versions.timetable, versions.rules].map((file) => {
          const status = file.status === 'fresh' && isStale ? 'stale' : file.status;
          return (
            <ListRow
              key={file.kind}
              icon={STATUS_ICONS[status]}
              title={messages.files[file.kind]}
              subtitle={`${messages.fileStatuses[status]}\n${messages.version(file.version)}`}
            />
          );
        })}
      </DividedList>
      {refreshError !== undefined && (
        <Banner title={errorTexts[refreshError.messageKey]} text={messages.keptData} />
      )}
      <Button
        title={isRefreshing ? messages.refreshing : idleTitle}
        icon={RefreshCw}
        variant="secondary"
        isBusy={isRefreshing}
        onPress={() => void refreshData()}
      />
    </Section>
  );
}
