import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import devApp from './app.json';
import { copyMapWorker } from './browser/copy-map-worker';
import { startDataServer } from './data-server/data-server';
import { getDataServerPort } from './data-server-port';

const DEFAULT_METRO_PORT = '8081';
/** The QR code is for launchers that this app does not use: its development build finds Metro itself. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_QR_CODE: '1' };

/** Starts the data server and `expo start`, which receives `expoArguments`. */
async function startDevServers(expoArguments: readonly string[]): Promise<void> {
  const { values } = parseArgs({
    args: [...expoArguments],
    options: {
      port: { type: 'string', short: 'p', default: DEFAULT_METRO_PORT },
      localhost: { type: 'boolean' },
    },
    strict: false,
  });
  const metroPort = Number(values.port);

  copyMapWorker();
  // Like Metro, it listens on the local network by default, where a phone can reach it.
  const dataServer = await startDataServer({
    port: getDataServerPort(metroPort),
    host: values.localhost === true ? '127.0.0.1' : '0.0.0.0',
  });
  console.log(`Browser preview: http://localhost:${metroPort}`);
  console.log(`Data server:     http://localhost:${dataServer.port}\n`);

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      __dirname,
      '--dev-client',
      '--scheme',
      devApp.expo.scheme,
      '--port',
      String(metroPort),
      ...expoArguments,
    ],
    { stdio: 'inherit', env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

startDevServers(process.argv.slice(2)).catch((error: unknown) => {
  console.error(`${String(error)}\nTo use another port: npm run dev -- --port 8082`);
  process.exit(1);
});
