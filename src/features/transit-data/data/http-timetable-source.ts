import axios, { type AxiosResponse, isAxiosError } from 'axios';
import { err, ok, type Result, ResultAsync } from 'neverthrow';

import type { TimetableSource } from '@/core/devices/timetable-source';
import { type AppError, createError } from '@/core/errors/app-error';
import { SECOND_MS } from '@/core/time/time';
import { isHttpsUrl } from '@/core/validation/https-url';

import { MAX_FILE_BYTES } from './field-guards';

const TIMEOUT_MS = 15 * SECOND_MS;

/** The same on every phone. Left alone, a phone sends its system version, languages and ETags. */
const REQUEST_HEADERS = {
  Accept: 'application/json',
  'Accept-Language': '*',
  'Cache-Control': 'no-cache, no-store',
  'User-Agent': 'Chegadinho',
};

interface HttpSourceOptions {
  readonly timeoutMs?: number;
  /** Replaces the default headers. A browser refuses to set `User-Agent`, so the preview needs it. */
  readonly headers?: Readonly<Record<string, string>>;
}

function createSizeError(url: string): AppError {
  return createError('fileTooLarge', `${url} exceeds ${MAX_FILE_BYTES} bytes`);
}

function convertRequestError(cause: unknown): AppError {
  if (!isAxiosError(cause)) return createError('networkUnavailable', cause);
  if (cause.code === 'ETIMEDOUT') return createError('downloadTimeout', cause);
  const isHttpError = cause.response !== undefined && cause.response.status >= 300;
  return createError(isHttpError ? 'serverError' : 'networkUnavailable', cause);
}

/** A phone's XMLHttpRequest ignores axios's `maxContentLength` and `maxRedirects`. */
function checkResponse(url: string, response: AxiosResponse<string>): Result<string, AppError> {
  const responseUrl: string = response.request?.responseURL || url;
  if (responseUrl !== url && !isHttpsUrl(responseUrl)) {
    return err(createError('serverError', `${url} redirected to ${responseUrl}, not to https`));
  }
  const byteCount = new TextEncoder().encode(response.data).length;
  return byteCount > MAX_FILE_BYTES ? err(createSizeError(url)) : ok(response.data);
}

async function downloadText(
  url: string,
  { timeoutMs = TIMEOUT_MS, headers = REQUEST_HEADERS }: HttpSourceOptions,
): Promise<Result<string, AppError>> {
  const controller = new AbortController();
  let abortError: AppError | undefined;
  function abortRequest(error: AppError): void {
    abortError ??= error;
    controller.abort();
  }

  // Both limits are needed. On iOS axios's `timeout` is idle time, which a trickle never reaches;
  // on Android it spans the call, and JavaScript timers may not run in the background.
  const timer = setTimeout(
    () => abortRequest(createError('downloadTimeout', `${url} exceeded ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const response = await axios.get<string>(url, {
      headers,
      responseType: 'text',
      withCredentials: false,
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      signal: controller.signal,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > MAX_FILE_BYTES) abortRequest(createSizeError(url));
      },
    });
    return checkResponse(url, response);
  } catch (cause) {
    return err(abortError ?? convertRequestError(cause));
  } finally {
    clearTimeout(timer);
  }
}

/** Downloads the published files from the directory `baseUrl` of a static host. */
export function createHttpTimetableSource(
  baseUrl: string,
  options: HttpSourceOptions = {},
): TimetableSource {
  const directoryUrl = baseUrl.replace(/\/+$/, '');
  return {
    download: (fileName) => new ResultAsync(downloadText(`${directoryUrl}/${fileName}`, options)),
  };
}
