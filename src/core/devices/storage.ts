import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

/** Text files in one private directory. A write is not atomic; a move is. */
export interface FileStore {
  readonly listNames: () => ResultAsync<readonly string[], AppError>;
  readonly readText: (name: string) => ResultAsync<string, AppError>;
  /** Creates or truncates the file. */
  readonly writeText: (name: string, text: string) => ResultAsync<void, AppError>;
  /** Fails when `targetName` exists. */
  readonly move: (sourceName: string, targetName: string) => ResultAsync<void, AppError>;
  /** Does nothing when the file does not exist. */
  readonly remove: (name: string) => ResultAsync<void, AppError>;
}

/** Small strings that are excluded from backups. Personal data is stored only here. */
export interface KeyValueStore {
  readonly listKeys: () => ResultAsync<readonly string[], AppError>;
  readonly getItem: (key: string) => ResultAsync<string | null, AppError>;
  readonly setItem: (key: string, value: string) => ResultAsync<void, AppError>;
  readonly removeItem: (key: string) => ResultAsync<void, AppError>;
}
