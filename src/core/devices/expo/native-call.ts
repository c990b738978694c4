import type { ResultAsync } from 'neverthrow';

import { applyTimeout } from '@/core/async/timeout';
import { type AppError, tryAsync } from '@/core/errors/app-error';
import type { ErrorMessageKey } from '@/core/errors/error-messages';
import { SECOND_MS } from '@/core/time/time';

/**
 * A background task that never settles is never scheduled again on Android, so each native call
 * that does not wait for the rider has this limit.
 */
export const NATIVE_CALL_TIMEOUT_MS = 10 * SECOND_MS;

/** Converts an exception, a rejection or a timeout of `operation` to an error with `messageKey`. */
export function callNative<Value>(
  operation: () => Promise<Value>,
  messageKey: ErrorMessageKey,
): ResultAsync<Value, AppError> {
  return tryAsync(() => applyTimeout(operation(), NATIVE_CALL_TIMEOUT_MS), messageKey);
}

/** Resolves to undefined when `operation` throws, rejects or times out. */
export async function callNativeBestEffort<Value>(
  operation: () => Promise<Value>,
  timeoutMs = NATIVE_CALL_TIMEOUT_MS,
): Promise<Value | undefined> {
  try {
    return await applyTimeout(operation(), timeoutMs);
  } catch {
    return undefined;
  }
}
