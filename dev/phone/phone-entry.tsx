import { registerRootComponent } from 'expo';

import { createServices } from '@/bootstrap/create-services';
import { createExpoDevices } from '@/core/devices/expo/create-expo-devices';
import { createHttpTimetableSource } from '@/features/transit-data/data/http-timetable-source';
import { Root } from '@/root';

import { DevTools } from '../control-panel/dev-tools';
import { createSimulatedNetwork, getDataServerUrl } from '../simulated-network';
import { createPhoneSimulation } from './create-phone-simulation';

const network = createSimulatedNetwork(createHttpTimetableSource(getDataServerUrl()));
const simulation = createPhoneSimulation(createExpoDevices(network), network);
const context = { ...simulation, services: createServices(simulation.appDevices) };

registerRootComponent(() => (
  <Root services={context.services}>
    <DevTools context={context} />
  </Root>
));
