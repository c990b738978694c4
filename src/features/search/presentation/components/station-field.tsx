import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { PickerField } from '@/core/components/picker-field';
import { useFieldErrorText } from '@/core/forms/use-field-error-text';
import { useMessages } from '@/core/i18n/use-messages';
import type { FieldErrorKey, WeeklyTrip, WeeklyTripErrors } from '@/core/validation/weekly-trip';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { searchMessages } from '../../messages';
import { StationPickerModal } from './station-picker-modal';

interface StationFieldProps {
  readonly label: string;
  /** Absent or empty until a station is chosen. */
  readonly stationId?: string;
  readonly error?: FieldErrorKey;
  readonly onChange: (stationId: string) => void;
}

type StationPair = Pick<WeeklyTrip, 'fromId' | 'toId'>;

interface StationPairFieldsProps {
  readonly trip: StationPair;
  readonly errors?: Pick<WeeklyTripErrors, keyof StationPair>;
  readonly onChange: (change: Partial<StationPair>) => void;
}

/** Asks to choose again when `stationId` has left the data. */
export function StationField({
  label,
  stationId = '',
  error,
  onChange,
}: StationFieldProps): ReactElement {
  const { chooseStation } = useMessages(searchMessages);
  const station = useTransitData().stationsById.get(stationId);
  const isRemoved = stationId !== '' && station === undefined;
  const errorText = useFieldErrorText(isRemoved ? 'stationRemoved' : error);
  const [isPicking, setIsPicking] = useState(false);

  function selectStation(pickedId: string): void {
    setIsPicking(false);
    onChange(pickedId);
  }

  return (
    <>
      <PickerField
        label={label}
        text={station?.name ?? chooseStation}
        isEmpty={station === undefined}
        detail={station?.city}
        icon={ChevronDown}
        error={errorText}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <StationPickerModal
          title={label}
          onSelect={selectStation}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The origin and destination fields of an editor. */
export function StationPairFields({
  trip,
  errors,
  onChange,
}: StationPairFieldsProps): ReactElement {
  const { origin, destination } = useMessages(searchMessages);
  return (
    <>
      <StationField
        label={origin}
        stationId={trip.fromId}
        error={errors?.fromId}
        onChange={(fromId) => onChange({ fromId })}
      />
      <StationField
        label={destination}
        stationId={trip.toId}
        error={errors?.toId}
        onChange={(toId) => onChange({ toId })}
      />
    </>
  );
}
