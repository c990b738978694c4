import { type ReactElement, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Section } from '@/core/components/section';
import { ToggleRow } from '@/core/components/toggle';

import { DATA_SERVER_MODE_LABELS, DATA_SERVER_MODES } from '../data-server/modes';
import type { NetworkMode } from '../simulated-network';
import { ChipList } from './chip-list';
import type { SectionProps } from './section-props';

const MODES_BY_TITLE: Readonly<Record<string, NetworkMode>> = {
  Offline: 'offline',
  ...Object.fromEntries(DATA_SERVER_MODES.map((mode) => [DATA_SERVER_MODE_LABELS[mode], mode])),
};

type TaskStatus = 'idle' | 'running' | 'succeeded' | 'failed';

export function DataSection({ context, applyChange }: SectionProps): ReactElement {
  const { network, bikeFeed, devices } = context;
  const [mode, setMode] = useState(network.getMode);
  const [taskStatus, setTaskStatus] = useState<TaskStatus>('idle');

  // Not through `applyChange`, whose refresh would leave the background task nothing to find.
  function selectMode(nextMode: NetworkMode): void {
    network.setMode(nextMode);
    setMode(nextMode);
  }

  async function runBackgroundTask(): Promise<void> {
    setTaskStatus('running');
    const hasSucceeded = await devices.background.runRefreshTask();
    setTaskStatus(hasSucceeded ? 'succeeded' : 'failed');
  }

  return (
    <Section title="Data server">
      <ChipList values={MODES_BY_TITLE} selectedValue={mode} onSelect={selectMode} />
      <Button
        title="Run the background task"
        isBusy={taskStatus === 'running'}
        onPress={() => void runBackgroundTask()}
      />
      {(taskStatus === 'succeeded' || taskStatus === 'failed') && (
        <AppText variant="callout" tone="secondaryText" role="status">
          The task {taskStatus}.
        </AppText>
      )}
      <ToggleRow
        title="Bike counts"
        subtitle="Invented; the next screen that opens shows them"
        isOn={bikeFeed.isOn()}
        onChange={(isOn) => applyChange(() => bikeFeed.setOn(isOn))}
      />
    </Section>
  );
}
