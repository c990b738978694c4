import {
  createFakeDevices,
  type FakeDeviceOptions,
  type FakeDevices,
} from '@dev/fakes/create-fake-devices';
import { seedRecords } from '@dev/fakes/seed-records';

import { createServices, type Services } from '@/bootstrap/create-services';
import { PROFILE_KEY } from '@/features/profile/data/profile-schema';
import { DEFAULT_PROFILE, type Profile } from '@/features/profile/domain/profile';

export interface AppOptions extends FakeDeviceOptions {
  /** Starts on these devices as they are, and ignores the other options; simulates a restart. */
  readonly devices?: FakeDevices;
  /** Merged into a profile that has completed onboarding. `null` simulates a fresh install. */
  readonly profile?: Partial<Profile> | null;
  /** Other stored records, by key. */
  readonly records?: Readonly<Record<string, unknown>>;
}

export interface StartedApp {
  readonly devices: FakeDevices;
  readonly services: Services;
}

async function prepareDevices({ profile, records, ...options }: AppOptions): Promise<FakeDevices> {
  const devices = createFakeDevices(options);
  const storedProfile = { ...DEFAULT_PROFILE, hasCompletedOnboarding: true, ...profile };
  await seedRecords(devices.keyValues, {
    ...(profile !== null && { [PROFILE_KEY]: storedProfile }),
    ...records,
  });
  return devices;
}

/** Starts the real services on fake devices, offline and in English, with no component mounted. */
export async function startServices(options: AppOptions = {}): Promise<StartedApp> {
  const devices = options.devices ?? (await prepareDevices(options));
  const services = createServices(devices);
  await services.waitForHydration();
  return { devices, services };
}
