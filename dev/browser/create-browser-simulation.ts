import { PROFILE_KEY } from '@/features/profile/data/profile-schema';
import { DEFAULT_PROFILE } from '@/features/profile/domain/profile';
import { createHttpTimetableSource } from '@/features/transit-data/data/http-timetable-source';

import type { Simulation } from '../dev-context';
import { createFakeDevices, type FakeDevices } from '../fakes/create-fake-devices';
import { seedRecords } from '../fakes/seed-records';
import { createSimulatedBikeFeed } from '../simulated-bike-feed';
import { createSimulatedNetwork, getDataServerUrl } from '../simulated-network';
import { BrowserMapView } from './browser-map-view';
import { BrowserTimePicker } from './browser-time-picker';
import { persistEntries } from './persist-entries';
import type { PreviewParameters } from './preview-parameters';

async function loadStorage(fakes: FakeDevices, { storage }: PreviewParameters): Promise<void> {
  if (storage !== undefined) return seedRecords(fakes.keyValues, storage);
  persistEntries('chegadinho/files', fakes.files.entries);
  persistEntries('chegadinho/key-values', fakes.keyValues.entries);
  if (fakes.keyValues.entries.has(PROFILE_KEY)) return;
  // A first visit opens on departures. The control panel shows the onboarding.
  await seedRecords(fakes.keyValues, {
    [PROFILE_KEY]: { ...DEFAULT_PROFILE, hasCompletedOnboarding: true },
  });
}

export async function createBrowserSimulation(parameters: PreviewParameters): Promise<Simulation> {
  const fakes = createFakeDevices({
    now: parameters.now,
    position: parameters.position,
    locationPermission: parameters.location,
    notificationPermission: parameters.notifications,
    languageTags: parameters.language === undefined ? navigator.languages : [parameters.language],
  });
  fakes.clock.setRunning(parameters.clock !== 'frozen');
  fakes.notifications.setExactAlarmsAllowed(parameters.exactAlarms !== 'denied');
  await loadStorage(fakes, parameters);

  // A page may not set the app's `User-Agent` header.
  const httpSource = createHttpTimetableSource(getDataServerUrl(), { headers: {} });
  const network = createSimulatedNetwork(httpSource, parameters.network);
  const bikeFeed = createSimulatedBikeFeed(fakes.clock, parameters.bikeFeed === 'on');
  const appDevices = {
    ...fakes,
    timetableSource: network,
    bikeFeed,
    MapView: BrowserMapView,
    TimePicker: BrowserTimePicker,
  };
  return { appDevices, devices: fakes, network, bikeFeed };
}
