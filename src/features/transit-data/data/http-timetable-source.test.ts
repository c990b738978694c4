import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { startDataServer } from '@dev/data-server/data-server';
import { createValidFiles } from '@dev/data-server/published-files';
import axios from 'axios';

import { loadBundledSnapshot } from './bundled-data';
import { downloadSnapshot } from './download-snapshot';
import { MAX_FILE_BYTES } from './field-guards';
import { createHttpTimetableSource } from './http-timetable-source';

const SHORT_TIMEOUT_MS = 300;
const SLOW_RESPONSE_MS = 1000;
const bundled = loadBundledSnapshot();

describe('against the local data server', () => {
  let server;
  beforeAll(async () => {
    server = await startDataServer({ port: 0, slowResponseMs: SLOW_RESPONSE_MS });
  });
  afterAll(() => server.close());

  async function downloadInMode(mode, options = {}) {
    await axios.post(`${server.url}/mode/${mode}`);
    const source = createHttpTimetableSource(server.url, options);
    return downloadSnapshot(source, bundled, { isManual: true });
  }

  test.each(['valid', 'slow'])('%s confirms the data in use', async (mode) => {
    expect((await downloadInMode(mode))._unsafeUnwrap()).toBe(bundled);
  });

  test('new-operation adds one special operation', async () => {
    const { rules } = (await downloadInMode('new-operation'))._unsafeUnwrap().data;
    expect(rules.specialOperations).toHaveLength(bundled.data.rules.specialOperations.length + 1);
  });

  test('retimed moves the trains', async () => {
    const getFirstTime = ({ data }) => data.timetable.patterns[0].trips[0].departures[0];
    const snapshot = (await downloadInMode('retimed'))._unsafeUnwrap();
    expect(getFirstTime(snapshot)).toBe(getFirstTime(bundled) + 240);
  });

  test.each([
    ['server-error', 'serverError'],
    ['truncated', 'fileMalformed'],
    ['html', 'fileMalformed'],
  ])('%s fails with %s', async (mode, messageKey) => {
    expect((await downloadInMode(mode))._unsafeUnwrapErr().messageKey).toBe(messageKey);
  });

  test.each(['hang', 'slow'])('%s fails once the whole request exceeds the limit', async (mode) => {
    const result = await downloadInMode(mode, { timeoutMs: SHORT_TIMEOUT_MS });
    expect(result._unsafeUnwrapErr().messageKey).toBe('downloadTimeout');
  });
});

describe('against a custom handler', () => {
  let server;
  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  async function startSource(handleRequest) {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createHttpTimetableSource(`http://127.0.0.1:${server.address().port}/v1/`);
  }

  test('sends constant headers and no query, even after a cookie and validators', async () => {
    const requests = [];
    const source = await startSource(({ method, url, headers }, response) => {
      requests.push({ method, url, headers });
      const lastModified = 'Sun, 10 Jan 2027 10:00:00 GMT';
      response.writeHead(200, { 'Set-Cookie': 'id=1', ETag: '"1"', 'Last-Modified': lastModified });
      response.end('{}');
    });

    await source.download('rules.json');
    await source.download('rules.json');

    expect(requests[1]).toEqual({
      method: 'GET',
      url: '/v1/rules.json',
      headers: {
        accept: 'application/json',
        'accept-language': '*',
        'cache-control': 'no-cache, no-store',
        'user-agent': 'Chegadinho',
        'accept-encoding': expect.stringContaining('gzip'),
        connection: expect.any(String),
        host: `127.0.0.1:${server.address().port}`,
      },
    });
  });

  test('refuses a declared size over the limit without waiting for the body', async () => {
    const source = await startSource((_, response) => {
      response.writeHead(200, { 'Content-Length': MAX_FILE_BYTES + 1 }).write('{');
    });
    expect((await source.download('rules.json'))._unsafeUnwrapErr().messageKey).toBe(
      'fileTooLarge',
    );
  });

  test('refuses a file that exceeds the limit once decompressed', async () => {
    const body = gzipSync('é'.repeat(MAX_FILE_BYTES / 2 + 1));
    const source = await startSource((_, response) => {
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body);
    });
    expect((await source.download('rules.json'))._unsafeUnwrapErr().messageKey).toBe(
      'fileTooLarge',
    );
  });

  test('reports a dropped connection as a network error', async () => {
    const source = await startSource((request) => request.socket.destroy());
    const error = (await source.download('rules.json'))._unsafeUnwrapErr();
    expect(error.messageKey).toBe('networkUnavailable');
  });
});

describe("with a phone's XMLHttpRequest", () => {
  const source = createHttpTimetableSource('https://example.invalid');
  const mockResponse = (responseURL) =>
    jest.spyOn(axios, 'get').mockResolvedValue({ data: '{}', request: { responseURL } });
  afterEach(() => jest.restoreAllMocks());

  test('turns cookies off and limits the request to 15 seconds', async () => {
    const get = mockResponse('https://example.invalid/rules.json');
    await source.download('rules.json');
    expect(get.mock.calls[0][1]).toMatchObject({ withCredentials: false, timeout: 15_000 });
  });

  test('refuses a response that was redirected to http', async () => {
    mockResponse('http://example.invalid/rules.json');
    expect((await source.download('rules.json'))._unsafeUnwrapErr().messageKey).toBe('serverError');
  });
});

test('the hourly check transfers at most 5 KB gzipped', () => {
  expect(gzipSync(createValidFiles()['rules.json']).length).toBeLessThanOrEqual(5000);
});
