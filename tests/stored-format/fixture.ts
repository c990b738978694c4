import { createFakeDevices, type FakeDevices } from '@dev/fakes/create-fake-devices';
import { parseInstant } from '@tests/support/instants';

import version1 from './version-1.json';

/**
 * Returns a phone that holds one record of each kind in stored format version 1, at the time when
 * they were written. Phones keep such records across updates, so migrate the code, never the file.
 */
export function loadVersion1Devices(): FakeDevices {
  const devices = createFakeDevices({ now: parseInstant('2027-01-12 07:19') });
  for (const [key, envelope] of Object.entries(version1)) {
    devices.keyValues.entries.set(key, JSON.stringify(envelope));
  }
  return devices;
}
