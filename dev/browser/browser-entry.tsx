import { registerRootComponent } from 'expo';

import { createServices } from '@/bootstrap/create-services';
import { Root } from '@/root';

import { createBrowserDevices } from './create-browser-devices';
import { parsePreviewParameters } from './preview-parameters';
import { simulateFontScale, simulateInsets } from './simulate-display';

async function startPreview(): Promise<void> {
  const parameters = parsePreviewParameters(location.search);
  if (parameters.fontScale !== undefined) simulateFontScale(parameters.fontScale);
  if (parameters.insets !== undefined) simulateInsets(parameters.insets);

  const { devices, fakes, network } = await createBrowserDevices(parameters);
  const services = createServices(devices);
  globalThis.chegadinhoDev = { devices: fakes, services, network };

  registerRootComponent(() => <Root services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
