import { errAsync, okAsync } from 'neverthrow';

import type { PublishedFileName, TimetableSource } from '@/core/devices/timetable-source';
import { type AppError, createError } from '@/core/errors/app-error';

export interface FakeTimetableSource extends TimetableSource {
  /** Sets the file's text, or the error that its download fails with. */
  readonly setResponse: (fileName: PublishedFileName, response: string | AppError) => void;
  /** Removes every response, which restores the initial state. */
  readonly setOffline: () => void;
  readonly getRequests: () => readonly PublishedFileName[];
}

export function createFakeTimetableSource(): FakeTimetableSource {
  const responses = new Map<PublishedFileName, string | AppError>();
  let requests: readonly PublishedFileName[] = [];
  return {
    download: (fileName) => {
      requests = [...requests, fileName];
      const response = responses.get(fileName) ?? createError('networkUnavailable', 'offline');
      return typeof response === 'string' ? okAsync(response) : errAsync(response);
    },
    setResponse: (fileName, response) => void responses.set(fileName, response),
    setOffline: () => responses.clear(),
    getRequests: () => requests,
  };
}
