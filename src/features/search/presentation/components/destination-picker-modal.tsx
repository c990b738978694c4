import type { ReactElement } from 'react';

import type { Destination } from '../../domain/destination';
import { useRecentDestinations } from '../use-recent-destinations';
import { useDestinationSuggestions } from '../use-suggestions';
import { PickerModal, type PickerProps } from './picker-modal';

/** Offers stations and places, and adds the choice to the recent destinations. */
export function DestinationPickerModal({
  onSelect,
  ...modalProps
}: PickerProps<Destination>): ReactElement {
  const { addDestination } = useRecentDestinations();

  function selectDestination(destination: Destination): void {
    addDestination(destination);
    onSelect(destination);
  }

  return (
    <PickerModal
      {...modalProps}
      suggestions={useDestinationSuggestions()}
      onSelect={selectDestination}
    />
  );
}
