import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppIcon } from '@/core/components/app-icon';
import { Banner } from '@/core/components/banner';
import { Card } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useMessages } from '@/core/i18n/use-messages';
import { getCommuteEditorHref } from '@/core/navigation/routes';
import { spacing } from '@/core/theme/tokens';
import type { Instant } from '@/core/time/time';
import { useTimedValue } from '@/core/time/use-timed-value';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { getCommuteStatus } from '../../domain/commute-status';
import { type CommuteWindow, findCommuteWindow } from '../../domain/commute-window';
import { commuteCardMessages, commuteMessages } from '../../messages';
import { useCommuteStore } from '../stores/commute-store';
import { ActiveCommuteCard } from './active-commute-card';
import { NoTrainCommuteCard, UpcomingCommuteCard, WalkingCommuteCard } from './idle-commute-cards';

interface CommuteCardProps {
  readonly onStartTravel: (itinerary: Itinerary) => void;
}

const styles = StyleSheet.create({ emptyCard: { paddingVertical: spacing.xs } });

function EmptyCommuteCard(): ReactElement {
  const { addFirst } = useMessages(commuteMessages);
  const { emptyHint } = useMessages(commuteCardMessages);
  return (
    <Card style={styles.emptyCard}>
      <ListRow
        title={addFirst}
        subtitle={emptyHint}
        trailing={<AppIcon icon={Plus} />}
        onPress={() => router.push(getCommuteEditorHref({}))}
      />
    </Card>
  );
}

function WindowCard({
  window,
  onStartTravel,
}: CommuteCardProps & { readonly window: CommuteWindow }): ReactElement {
  const data = useTransitData();
  const { pickAgain } = useMessages(commuteMessages);
  const { stationRemoved } = useMessages(commuteCardMessages);
  const [isReversed, setIsReversed] = useState(false);
  const commute = useTimedValue(
    useCallback(
      (now: Instant) => getCommuteStatus(data, window, now, isReversed),
      [data, window, isReversed],
    ),
  );
  const toggleDirection = (): void => setIsReversed(!isReversed);

  switch (commute.status) {
    case 'active':
      return (
        <ActiveCommuteCard
          commute={commute}
          onReverse={toggleDirection}
          onStartTravel={onStartTravel}
        />
      );
    case 'upcoming':
      return <UpcomingCommuteCard commute={commute} />;
    case 'no_train':
      return (
        <NoTrainCommuteCard
          commute={commute}
          onReverse={isReversed ? toggleDirection : undefined}
        />
      );
    case 'walk':
      return <WalkingCommuteCard commute={commute} />;
    case 'station_removed':
      return (
        <Banner
          text={stationRemoved}
          actionTitle={pickAgain}
          onPress={() => router.push(getCommuteEditorHref({ id: window.commute.id }))}
        />
      );
  }
}

/** The commute of this time of day or, outside every window, the next one. */
export function CommuteCard({ onStartTravel }: CommuteCardProps): ReactElement {
  const commutes = useStore(useCommuteStore(), (state) => state.records);
  const window = useTimedValue(
    useCallback((now: Instant) => findCommuteWindow(commutes, now), [commutes]),
  );
  if (window === undefined) return <EmptyCommuteCard />;
  // The key returns each new window to the commute's own direction.
  return (
    <WindowCard
      key={`${window.commute.id}/${window.start}`}
      window={window}
      onStartTravel={onStartTravel}
    />
  );
}
