import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Section } from '@/core/components/section';
import type { Coordinates } from '@/core/geo/geo';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { DEFAULT_POSITION } from '../fakes/create-fake-devices';
import { parseCoordinates } from '../parse-coordinates';
import { ChipList } from './chip-list';
import { ParsedField } from './parsed-field';
import { IS_BROWSER, type SectionProps } from './section-props';

const NO_POSITION_TITLE = IS_BROWSER ? 'No signal' : 'Real GPS';
const PRESET_STATION_IDS = ['maracanau', 'jose-de-alencar', 'aeroporto', 'dom-jose', 'crato'];
/** In the interior of Ceará, over 100 km from any station. */
const REMOTE_POSITION: Coordinates = { lat: -5.2, lon: -39.3 };

function listPresets(): Record<string, Coordinates | null> {
  const stations = PRESET_STATION_IDS.map((id) => getStation(loadBundledData(), id));
  return {
    [NO_POSITION_TITLE]: null,
    Parangaba: DEFAULT_POSITION,
    ...Object.fromEntries(stations.map((station) => [station.name, station])),
    'Far from any line': REMOTE_POSITION,
  };
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

export function PositionSection({ context, applyChange }: SectionProps): ReactElement {
  const { location } = context.devices;
  const position = location.getPosition();
  const setPosition = (nextPosition: Coordinates | null): void =>
    applyChange(() => location.setPosition(nextPosition));
  return (
    <Section
      title="Position"
      accessory={
        <AppText variant="callout" tone="secondaryText">
          {position === null ? NO_POSITION_TITLE : formatCoordinates(position)}
        </AppText>
      }
    >
      <ChipList values={listPresets()} selectedValue={position} onSelect={setPosition} />
      <ParsedField
        label="Latitude, longitude"
        example={formatCoordinates(DEFAULT_POSITION)}
        parse={parseCoordinates}
        onSubmit={setPosition}
      />
    </Section>
  );
}
