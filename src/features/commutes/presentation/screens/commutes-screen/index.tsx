import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { IconLabel } from '@/core/components/icon-label';
import { Page } from '@/core/components/page';
import { Column, Row } from '@/core/components/stack';
import { SwipeDeleteList, type SwipeDeleteRow } from '@/core/components/swipe-delete-list';
import { errorMessages } from '@/core/errors/error-messages';
import { formatSpokenWeekdays, formatWeekdays } from '@/core/forms/format-weekdays';
import { useDeleteRecord } from '@/core/forms/use-delete-record';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getCommuteEditorHref } from '@/core/navigation/routes';
import type { Commute } from '@/features/commutes/domain/commute';
import { commuteMessages } from '@/features/commutes/messages';
import { useCommuteStore } from '@/features/commutes/presentation/stores/commute-store';
import { useRouteFormatter } from '@/features/commutes/presentation/use-route-formatter';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { CommuteLines } from './_commute-lines';

function useRowRenderer(): (commute: Commute) => SwipeDeleteRow {
  const { stationsById } = useTransitData();
  const language = useLanguage();
  const { spokenWindow, pickAgain } = useMessages(commuteMessages);
  const formatRoute = useRouteFormatter();

  return function renderRow(commute) {
    const { fromId, toId, windowStart, windowEnd, weekdays } = commute;
    const route = formatRoute(commute);
    const hasRemovedStation = !stationsById.has(fromId) || !stationsById.has(toId);
    const spokenParts = [
      route.spoken,
      spokenWindow(windowStart, windowEnd),
      formatSpokenWeekdays(weekdays, language),
    ];
    return {
      name: route.spoken,
      label: [...spokenParts, ...(hasRemovedStation ? [pickAgain] : [])].join(', '),
      content: (
        <>
          <Row wraps>
            <AppText variant="heading">{`${windowStart} – ${windowEnd}`}</AppText>
            <CommuteLines commute={commute} />
          </Row>
          <AppText weight="medium">{route.text}</AppText>
          <AppText variant="callout" tone="secondaryText">
            {formatWeekdays(weekdays, language)}
          </AppText>
          {hasRemovedStation && (
            <IconLabel icon={TriangleAlert} text={pickAgain} variant="label" tone="warning" />
          )}
        </>
      ),
    };
  };
}

function openEditor(commute?: Commute): void {
  router.push(getCommuteEditorHref({ id: commute?.id }));
}

export function CommutesScreen(): ReactElement {
  const messages = useMessages(commuteMessages);
  const errorTexts = useMessages(errorMessages);
  const store = useCommuteStore();
  const { records, readError } = useStore(store);
  const deleteCommute = useDeleteRecord(store, messages.deleted);
  const renderRow = useRowRenderer();
  const isEmpty = records.length === 0;

  return (
    <Page
      title={messages.title}
      subtitle={isEmpty ? undefined : messages.subtitle}
      footer={<Button title={messages.add} icon={Plus} onPress={() => openEditor()} />}
    >
      {readError !== undefined && <Banner text={errorTexts[readError.messageKey]} />}
      {isEmpty ? (
        <Column isFlexible justify="center">
          <EmptyState
            icon={Route}
            title={messages.addFirst}
            description={messages.emptyDescription}
          />
        </Column>
      ) : (
        <SwipeDeleteList
          records={[...records].sort((a, b) => a.windowStart.localeCompare(b.windowStart))}
          renderRow={renderRow}
          onOpen={openEditor}
          onDelete={deleteCommute}
        />
      )}
    </Page>
  );
}
