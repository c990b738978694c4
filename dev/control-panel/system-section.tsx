import type { ReactElement } from 'react';

import { Section } from '@/core/components/section';
import { FormField } from '@/core/components/text-field';
import { ToggleRow } from '@/core/components/toggle';
import type { PermissionState } from '@/core/devices/permission';

import type { FakePermission } from '../fakes/fake-permission';
import { ChipList } from './chip-list';
import type { SectionProps } from './section-props';

const PERMISSION_STATES_BY_TITLE: Readonly<Record<string, PermissionState>> = {
  Granted: 'granted',
  'Not asked': 'undetermined',
  Denied: 'denied',
  Blocked: 'blocked',
};

export function SystemSection({ context, applyChange }: SectionProps): ReactElement {
  const { lifecycle, location, notifications } = context.devices;

  function renderPermission(label: string, permission: FakePermission): ReactElement {
    return (
      <FormField label={label}>
        <ChipList
          values={PERMISSION_STATES_BY_TITLE}
          selectedValue={permission.getPermissionState()}
          onSelect={(state) => applyChange(() => permission.setPermission(state))}
        />
      </FormField>
    );
  }

  function renderToggle(
    title: string,
    isOn: boolean,
    setOn: (isOn: boolean) => void,
  ): ReactElement {
    return (
      <ToggleRow
        title={title}
        isOn={isOn}
        onChange={(nextIsOn) => applyChange(() => setOn(nextIsOn))}
      />
    );
  }

  return (
    <Section title="Phone">
      {renderPermission('Location permission', location)}
      {renderPermission('Notification permission', notifications)}
      {renderToggle('Screen on', lifecycle.isActive(), lifecycle.setActive)}
      {renderToggle('Location switch', location.isSwitchedOn(), location.setEnabled)}
      {renderToggle(
        'Background location refused',
        location.isBackgroundRefused(),
        location.setBackgroundRefused,
      )}
      {renderToggle(
        'Exact alarms',
        notifications.areExactAlarmsAllowed(),
        notifications.setExactAlarmsAllowed,
      )}
    </Section>
  );
}
