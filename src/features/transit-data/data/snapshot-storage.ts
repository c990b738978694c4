import { Result, type ResultAsync } from 'neverthrow';

import type { FileStore } from '@/core/devices/storage';
import { type AppError, createError } from '@/core/errors/app-error';
import { z } from '@/core/validation/zod';

import { isOlderThanBundled, loadBundledSnapshot } from './bundled-data';
import { parseJson, parseTransitData } from './parse-published-files';
import type { Snapshot } from './snapshot';

const TEMPORARY_FILE_NAME = 'transit-data.tmp';
const FILE_NAME_PATTERN = /^transit-data\.(\d+)\.json$/;

const storedJsonSchema = z.object({ timetable: z.unknown(), rules: z.unknown() });

export interface SnapshotStorage {
  /** Resolves to the last valid stored snapshot, unless the bundled one is newer. Never fails. */
  readonly load: () => Promise<Snapshot>;
  readonly save: (snapshot: Snapshot) => ResultAsync<void, AppError>;
}

function getFileName(sequenceNumber: number): string {
  return `transit-data.${sequenceNumber}.json`;
}

/** Fails on an unknown field that is nested too deeply, which validation does not look into. */
const serializeSnapshot = Result.fromThrowable(
  (snapshot: Snapshot) => JSON.stringify(snapshot.json),
  (cause) => createError('fileMalformed', cause),
);

function parseSnapshot(text: string): Snapshot | undefined {
  const json = storedJsonSchema.safeParse(parseJson(text).unwrapOr(undefined)).data;
  if (json === undefined) return undefined;
  return parseTransitData(json.timetable, json.rules)
    .map((data) => ({ data, json }))
    .unwrapOr(undefined);
}

/**
 * Keeps each snapshot in one numbered file, so one rename commits both published files. A file is
 * never overwritten: on a phone that is a delete and then a move, and a crash between loses both.
 */
export function createSnapshotStorage(files: FileStore): SnapshotStorage {
  /** The last file known to be valid. It outlives the next save, as the fallback. */
  let validNumber: number | undefined;

  function listNumbersDescending(): ResultAsync<number[], AppError> {
    return files.listNames().map((names) =>
      names
        .flatMap((name) => FILE_NAME_PATTERN.exec(name)?.[1] ?? [])
        .map(Number)
        .sort((a, b) => b - a),
    );
  }

  /** A failed removal is ignored: the next save removes that file again. */
  async function removeFiles(sequenceNumbers: readonly number[]): Promise<void> {
    for (const sequenceNumber of sequenceNumbers) await files.remove(getFileName(sequenceNumber));
  }

  return {
    async load() {
      for (const sequenceNumber of await listNumbersDescending().unwrapOr([])) {
        const text = files.readText(getFileName(sequenceNumber));
        const snapshot = await text.map(parseSnapshot).unwrapOr(undefined);
        if (snapshot === undefined) continue;
        validNumber = sequenceNumber;
        return isOlderThanBundled(snapshot.data.rules.version) ? loadBundledSnapshot() : snapshot;
      }
      return loadBundledSnapshot();
    },

    save: (snapshot) =>
      listNumbersDescending().andThen((oldNumbers) => {
        const newNumber = (oldNumbers[0] ?? 0) + 1;
        return serializeSnapshot(snapshot)
          .asyncAndThen((text) => files.writeText(TEMPORARY_FILE_NAME, text))
          .andThen(() => files.move(TEMPORARY_FILE_NAME, getFileName(newNumber)))
          .map(async () => {
            await removeFiles(oldNumbers.filter((oldNumber) => oldNumber !== validNumber));
            validNumber = newNumber;
          });
      }),
  };
}
