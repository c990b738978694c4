import { ResultAsync } from 'neverthrow';

import type { ErrorMessageKey } from './error-messages';

/** An expected error. It crosses layers as a `Result` value and is never thrown. */
export interface AppError {
  /** Selects the rider-facing text in `errorMessages`. */
  readonly messageKey: ErrorMessageKey;
  /** Technical description for maintainers and tests. */
  readonly detail: string;
}

export function createError(messageKey: ErrorMessageKey, cause: unknown): AppError {
  return { messageKey, detail: cause instanceof Error ? cause.message : String(cause) };
}

/** Converts a rejection or exception of `operation` to an `AppError` with `messageKey`. */
export function tryAsync<Value>(
  operation: () => Promise<Value>,
  messageKey: ErrorMessageKey,
): ResultAsync<Value, AppError> {
  return ResultAsync.fromThrowable(operation, (cause) => createError(messageKey, cause))();
}
