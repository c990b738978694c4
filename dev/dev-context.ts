import type { Services } from '@/bootstrap/create-services';

import type { FakeDevices } from './fakes/create-fake-devices';
import type { SimulatedNetwork } from './simulated-network';

/** What the control panel and browser tests operate on. */
export interface DevContext {
  /** The fakes behind `services.devices`. */
  readonly devices: FakeDevices;
  readonly services: Services;
  readonly network: SimulatedNetwork;
}

declare global {
  /** Set by the browser preview. */
  var chegadinhoDev: DevContext;
}
