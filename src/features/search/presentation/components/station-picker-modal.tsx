import type { ReactElement } from 'react';

import { getStationOrPlace } from '../../domain/destination';
import { useStationSuggestions } from '../use-suggestions';
import { PickerModal, type PickerProps } from './picker-modal';

/** Calls `onSelect` with the chosen station's id. */
export function StationPickerModal({ onSelect, ...modalProps }: PickerProps<string>): ReactElement {
  return (
    <PickerModal
      {...modalProps}
      shouldExcludePlaces
      suggestions={useStationSuggestions()}
      onSelect={(destination) => onSelect(getStationOrPlace(destination).id)}
    />
  );
}
