import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Section } from '@/core/components/section';
import { ToggleRow } from '@/core/components/toggle';
import {
  DAY_MS,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  parseClockTime,
  toInstant,
} from '@/core/time/time';

import { DEFAULT_NOW } from '../fakes/create-fake-devices';
import { formatLocalDateTime, parseLocalDateTime } from '../local-date-time';
import { ChipList } from './chip-list';
import { ParsedField } from './parsed-field';
import type { SectionProps } from './section-props';

const STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

const PRESETS: Readonly<Record<string, () => Instant>> = {
  'Real time': Date.now,
  Weekday: () => DEFAULT_NOW,
  'Late night': () => toInstant('2027-01-12', parseClockTime('23:50')),
  Saturday: () => toInstant('2027-01-16', parseClockTime('10:00')),
  Sunday: () => toInstant('2027-01-17', parseClockTime('10:00')),
  'Exam Sunday': () => toInstant('2026-11-15', parseClockTime('10:00')),
};

export function ClockSection({ context, applyChange }: SectionProps): ReactElement {
  const { clock } = context.devices;
  const setNow = (now: Instant): void => applyChange(() => clock.setNow(now));
  return (
    <Section
      title="Clock"
      accessory={
        <AppText variant="callout" tone="secondaryText">
          {formatLocalDateTime(clock.now())}
        </AppText>
      }
    >
      <ChipList values={STEPS_MS} onSelect={(stepMs) => setNow(clock.now() + stepMs)} />
      <ChipList values={PRESETS} onSelect={(getInstant) => setNow(getInstant())} />
      <ParsedField
        label="Date and time (UTC−3)"
        example={formatLocalDateTime(DEFAULT_NOW)}
        parse={parseLocalDateTime}
        onSubmit={setNow}
      />
      <ToggleRow
        title="Clock runs"
        isOn={clock.isRunning()}
        onChange={(isOn) => applyChange(() => clock.setRunning(isOn))}
      />
    </Section>
  );
}
