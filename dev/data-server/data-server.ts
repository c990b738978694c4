import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { PublishedFileName } from '@/core/devices/timetable-source';
import { getLocalDate } from '@/core/time/time';

import { DATA_SERVER_MODES, type DataServerMode } from './modes';
import { createNewOperationFiles, createRetimedFiles, createValidFiles } from './published-files';

const FILE_NAMES: readonly PublishedFileName[] = ['timetable.json', 'rules.json'];
const SLOW_CHUNK_COUNT = 20;
const SLOW_RESPONSE_MS = 5000;
const COMMON_HEADERS = {
  'Content-Type': 'application/json; charset=utf-8',
  'Cache-Control': 'no-cache, no-store',
  // The browser preview is served from another port.
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
};

interface DataServerOptions {
  /** 0 selects a free port. */
  readonly port: number;
  readonly host?: string;
  /** How long a response takes in the `slow` mode. */
  readonly slowResponseMs?: number;
}

export interface DataServer {
  readonly port: number;
  readonly url: string;
  readonly setMode: (mode: DataServerMode) => void;
  readonly close: () => Promise<void>;
}

/** Trickles, as a weak signal does: the connection is never idle for long. */
async function sendSlowly(response: ServerResponse, text: string, totalMs: number): Promise<void> {
  const bytes = Buffer.from(text);
  const chunkLength = Math.ceil(bytes.length / SLOW_CHUNK_COUNT);
  for (let offset = 0; offset < bytes.length && !response.destroyed; offset += chunkLength) {
    response.write(bytes.subarray(offset, offset + chunkLength));
    await sleep(totalMs / SLOW_CHUNK_COUNT, undefined, { ref: false });
  }
  response.end();
}

function sendFile(
  response: ServerResponse,
  fileName: PublishedFileName,
  mode: DataServerMode,
  slowResponseMs: number,
): unknown {
  const validText = createValidFiles()[fileName];
  switch (mode) {
    case 'valid':
      return response.end(validText);
    case 'new-operation':
      return response.end(createNewOperationFiles(getLocalDate(Date.now()))[fileName]);
    case 'retimed':
      return response.end(createRetimedFiles()[fileName]);
    case 'server-error':
      return response.writeHead(500).end();
    case 'hang':
      return undefined;
    case 'slow':
      return sendSlowly(response, validText, slowResponseMs);
    case 'truncated':
      return response.end(validText.slice(0, validText.length / 2));
    case 'html':
      response.setHeader('Content-Type', 'text/html');
      return response.end('<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>');
  }
}

/** Serves the two published files. `GET /mode` reads how, and `POST /mode/<mode>` changes it. */
export async function startDataServer({
  port,
  host = '127.0.0.1',
  slowResponseMs = SLOW_RESPONSE_MS,
}: DataServerOptions): Promise<DataServer> {
  let mode: DataServerMode = 'valid';

  function handleRequest({ method, url }: IncomingMessage, response: ServerResponse): unknown {
    response.setHeaders(new Map(Object.entries(COMMON_HEADERS)));
    if (method === 'OPTIONS') return response.writeHead(204).end();

    const route = `${method} ${url}`;
    const fileName = FILE_NAMES.find((name) => route === `GET /${name}`);
    if (fileName !== undefined) return sendFile(response, fileName, mode, slowResponseMs);

    const newMode = DATA_SERVER_MODES.find((name) => route === `POST /mode/${name}`);
    if (newMode === undefined && route !== 'GET /mode') {
      return response.writeHead(404).end(JSON.stringify({ error: `Unknown route ${route}` }));
    }
    mode = newMode ?? mode;
    return response.end(JSON.stringify({ mode }));
  }

  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  const address = server.address();
  const boundPort = typeof address === 'object' && address !== null ? address.port : port;

  return {
    port: boundPort,
    url: `http://${host}:${boundPort}`,
    setMode(newMode) {
      mode = newMode;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
