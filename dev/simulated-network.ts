import { errAsync } from 'neverthrow';

import type { TimetableSource } from '@/core/devices/timetable-source';
import { createError, tryAsync } from '@/core/errors/app-error';

import { DATA_SERVER_MODES } from './data-server/modes';
import { getDataServerPort } from './data-server-port';

export const NETWORK_MODES = ['offline', ...DATA_SERVER_MODES] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

export interface SimulatedNetwork extends TimetableSource {
  readonly getMode: () => NetworkMode;
  readonly setMode: (mode: NetworkMode) => void;
}

/** On a phone, Expo points `location` at the dev server that served the bundle. */
export function getDataServerUrl(): string {
  return `http://${location.hostname}:${getDataServerPort(Number(location.port))}`;
}

/** Downloads through `httpSource` from the local data server, in the selected mode. */
export function createSimulatedNetwork(
  httpSource: TimetableSource,
  initialMode: NetworkMode = 'valid',
): SimulatedNetwork {
  let mode = initialMode;
  return {
    download: (fileName) => {
      if (mode === 'offline') return errAsync(createError('networkUnavailable', 'offline mode'));
      // The server has one mode for all of its clients, so each download selects it again.
      const modeUrl = `${getDataServerUrl()}/mode/${mode}`;
      return tryAsync(() => fetch(modeUrl, { method: 'POST' }), 'networkUnavailable').andThen(() =>
        httpSource.download(fileName),
      );
    },
    getMode: () => mode,
    setMode: (nextMode) => {
      mode = nextMode;
    },
  };
}
