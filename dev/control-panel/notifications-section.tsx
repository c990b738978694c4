import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import type { LocalNotification } from '@/core/devices/notification-scheduler';

import type { DevContext } from '../dev-context';
import { formatLocalDateTime } from '../local-date-time';
import { IS_BROWSER } from './section-props';
import { tapNotification } from './tap-notification';

const MAX_ROW_COUNT = 8;

interface LogRow {
  readonly title: string;
  readonly subtitle: string;
  readonly onPress?: () => void;
}

function LogList({
  title,
  rows,
}: {
  readonly title: string;
  readonly rows: readonly LogRow[];
}): ReactElement {
  const summary = rows.length > MAX_ROW_COUNT ? `${MAX_ROW_COUNT} of ${rows.length}` : rows.length;
  return (
    <Section
      title={title}
      accessory={
        <AppText variant="callout" tone="secondaryText">
          {rows.length === 0 ? 'None' : summary}
        </AppText>
      }
    >
      <DividedList>
        {rows.slice(0, MAX_ROW_COUNT).map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </DividedList>
    </Section>
  );
}

function toLogRow({ title, body, deliverAt }: LocalNotification): LogRow {
  return { title, subtitle: `${formatLocalDateTime(deliverAt)} · ${body}` };
}

interface NotificationsSectionProps {
  readonly context: DevContext;
  /** The pending list is read again whenever this changes. */
  readonly revision: number;
  readonly onOpenApp: () => void;
}

export function NotificationsSection({
  context,
  revision,
  onOpenApp,
}: NotificationsSectionProps): ReactElement {
  const { appDevices, devices } = context;
  const [pending, setPending] = useState<readonly LocalNotification[]>([]);
  useEffect(() => {
    void appDevices.notifications.listPending().map(setPending);
  }, [appDevices, revision]);

  const pendingRows = [...pending]
    .sort((first, second) => first.deliverAt - second.deliverAt)
    .map(toLogRow);
  const deliveredRows = devices.notifications.getDelivered().map((notification) => ({
    ...toLogRow({ ...notification, deliverAt: notification.deliveredAt }),
    onPress: () => {
      onOpenApp();
      tapNotification(devices, notification.id);
    },
  }));
  const spokenRows = devices.speech
    .getSpoken()
    .map(({ text, language }) => ({ title: text, subtitle: language }));

  return (
    <>
      <LogList title="Pending notifications" rows={pendingRows} />
      {IS_BROWSER && <LogList title="Delivered notifications" rows={deliveredRows.reverse()} />}
      <LogList title="Spoken texts" rows={spokenRows.reverse()} />
    </>
  );
}
