import type { DevContext } from '@dev/dev-context';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ChipGroup } from '@/core/components/chip-group';
import { Column } from '@/core/components/stack';

import { getRidePlayer, type ScenarioName } from './ride-player';

const SPEED_OPTIONS = ['1', '10', '30', '120'].map((value) => ({ value, title: `${value}×` }));
const SCENARIO_OPTIONS = [
  { value: 'on_time', title: 'On time' },
  { value: 'adverse', title: 'Late, with a stall and a tunnel' },
  { value: 'no_signal', title: 'No signal' },
] as const;

/** Plays the running trip. Playback continues after the control panel closes. */
export function RideSimulationPanel(
  context: Pick<DevContext, 'devices' | 'services'>,
): ReactElement {
  const { service } = context.services.travel;
  const player = getRidePlayer(context.devices, service);
  const { isPlaying, speed } = useStore(player.store);
  const isTravelActive = useStore(service.store, (state) => state.status === 'active');
  const [scenarioName, setScenarioName] = useState<ScenarioName>('on_time');

  if (!isTravelActive) {
    return (
      <AppText variant="callout" tone="secondaryText">
        Start a trip from an itinerary, then play it here.
      </AppText>
    );
  }
  return (
    <Column gap="sm">
      <ChipGroup
        label="Scenario"
        options={SCENARIO_OPTIONS}
        value={scenarioName}
        onChange={setScenarioName}
      />
      <ChipGroup
        label="Speed"
        options={SPEED_OPTIONS}
        value={String(speed)}
        onChange={(value) => player.store.setState({ speed: Number(value) })}
      />
      {isPlaying ? (
        <Button title="Pause the ride" variant="secondary" onPress={player.pause} />
      ) : (
        <Button title="Play the ride" onPress={() => void player.play(scenarioName)} />
      )}
    </Column>
  );
}
