import { createDependencyContext } from '@/core/dependency-context';

import type { Devices } from './devices';

export const { bindValue: bindDevices, useValue: useDevices } =
  createDependencyContext<Devices>('Devices');
