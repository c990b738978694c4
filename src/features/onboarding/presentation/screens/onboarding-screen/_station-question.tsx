import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { ChoiceCards } from '@/core/components/choice-cards';
import { useMessages } from '@/core/i18n/use-messages';
import { onboardingMessages } from '@/features/onboarding/messages';
import { searchMessages } from '@/features/search/messages';
import type { SavedStationKind } from '@/features/search/presentation/components/saved-station-button';
import { StationPickerModal } from '@/features/search/presentation/components/station-picker-modal';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

interface StationQuestionProps {
  readonly kind: SavedStationKind;
  readonly stationId: string | undefined;
  readonly onAnswer: (stationId: string | undefined) => void;
}

export function StationQuestion({ kind, stationId, onAnswer }: StationQuestionProps): ReactElement {
  const { chooseStation, noStation } = useMessages(onboardingMessages);
  const title = useMessages(searchMessages)[`${kind}Station`];
  const station = useTransitData().stationsById.get(stationId ?? '');
  const [isPicking, setIsPicking] = useState(false);
  const stationOption =
    station === undefined
      ? { ...chooseStation, icon: Search }
      : { title: station.name, description: station.city, icon: MapPin };
  return (
    <>
      <ChoiceCards
        label={title}
        options={[
          { value: 'station', ...stationOption },
          { value: 'none', ...noStation, icon: Clock },
        ]}
        value={station && 'station'}
        onChange={(value) => (value === 'station' ? setIsPicking(true) : onAnswer(undefined))}
      />
      {isPicking && (
        <StationPickerModal
          title={title}
          onSelect={(selectedId) => {
            setIsPicking(false);
            onAnswer(selectedId);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
