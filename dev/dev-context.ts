import type { Services } from '@/bootstrap/create-services';
import type { Devices } from '@/core/devices/devices';

import type { FakeDevices } from './fakes/create-fake-devices';
import type { SimulatedBikeFeed } from './simulated-bike-feed';
import type { SimulatedNetwork } from './simulated-network';

/** The devices that a dev entry hands to the app, with the controls behind them. */
export interface Simulation {
  readonly appDevices: Devices;
  /** On a phone only `clock`, `location`, `background` and `speech` are connected to the app. */
  readonly devices: FakeDevices;
  readonly network: SimulatedNetwork;
  readonly bikeFeed: SimulatedBikeFeed;
}

/** What the control panel and browser tests operate on. */
export interface DevContext extends Simulation {
  readonly services: Services;
}

declare global {
  /** Set by the browser preview. */
  var chegadinhoDev: DevContext;
}
