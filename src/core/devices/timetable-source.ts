import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export type PublishedFileName = 'timetable.json' | 'rules.json';

export interface TimetableSource {
  /** Resolves to the file's unvalidated text. */
  readonly download: (fileName: PublishedFileName) => ResultAsync<string, AppError>;
}
