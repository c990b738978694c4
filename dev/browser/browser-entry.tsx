import { registerRootComponent } from 'expo';

import { createServices } from '@/bootstrap/create-services';
import { Root } from '@/root';

import { DevTools } from '../control-panel/dev-tools';
import { createBrowserSimulation } from './create-browser-simulation';
import { parsePreviewParameters } from './preview-parameters';
import { simulateFontScale, simulateInsets, simulateNoScreenReader } from './simulate-display';

async function startPreview(): Promise<void> {
  const parameters = parsePreviewParameters(location.search);
  simulateNoScreenReader();
  if (parameters.fontScale !== undefined) simulateFontScale(parameters.fontScale);
  if (parameters.insets !== undefined) simulateInsets(parameters.insets);

  const simulation = await createBrowserSimulation(parameters);
  const context = { ...simulation, services: createServices(simulation.appDevices) };
  globalThis.chegadinhoDev = context;

  registerRootComponent(() => (
    <Root services={context.services}>
      {parameters.marker !== 'hidden' && <DevTools context={context} />}
    </Root>
  ));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
