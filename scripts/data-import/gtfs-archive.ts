import path from 'node:path';
import { crc32 } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

import { attributeErrors, DataError } from '../data-build/data-error';

export const MAX_TABLE_BYTES = 20_000_000;

export interface GtfsRow {
  /** Returns '' for an optional column that the table lacks. */
  readonly getValue: (column: string) => string;
  /** Creates an error that names the table, the row, the column and its value. */
  readonly createError: (column: string, reason: string) => DataError;
}

export interface GtfsArchive {
  readonly readTable: (tableName: string, requiredColumns: readonly string[]) => GtfsRow[];
}

/** fflate does not verify or expose an entry's CRC-32, so this looks for it in the archive. */
function hasValidChecksum(archive: Buffer, content: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(content));
  return archive.includes(checksum);
}

/** Finds the table in any directory, since archiving a directory adds one level. */
function extractTable(archive: Buffer, archiveName: string, tableName: string): Buffer {
  const sizes: number[] = [];
  const entries = attributeErrors(`${archiveName} is not a valid ZIP archive`, () =>
    unzipSync(archive, {
      filter({ name, originalSize }) {
        if (path.posix.basename(name) !== tableName) return false;
        sizes.push(originalSize);
        return sizes.length === 1 && originalSize <= MAX_TABLE_BYTES;
      },
    }),
  );
  if (sizes.length !== 1) {
    throw new DataError(`${archiveName}: expected one table ${tableName}, found ${sizes.length}`);
  }
  const [content] = Object.values(entries);
  if (content === undefined) {
    throw new DataError(`${tableName}: ${sizes[0]} bytes exceed the limit of ${MAX_TABLE_BYTES}`);
  }
  if (!hasValidChecksum(archive, content)) {
    throw new DataError(`${archiveName} is corrupt: ${tableName} does not match its checksum`);
  }
  return Buffer.from(content);
}

function parseTable(
  tableName: string,
  content: Buffer,
  requiredColumns: readonly string[],
): GtfsRow[] {
  const rows: GtfsRow[] = [];
  attributeErrors(tableName, () =>
    parse<Record<string, string>>(content, {
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns(header: string[]) {
        for (const column of requiredColumns) {
          const count = header.filter((name) => name === column).length;
          if (count === 1) continue;
          const problem = count === 0 ? 'missing' : 'duplicate';
          throw new Error(
            `${problem} column ${column} in row 1, which must list the GTFS names with commas: ${JSON.stringify(header)}`,
          );
        }
        return header;
      },
      on_record(record, { lines }) {
        const getValue = (column: string): string => record[column] ?? '';
        rows.push({
          getValue,
          createError: (column, reason) =>
            new DataError(
              `${tableName}, row ${lines}: ${column} ${JSON.stringify(getValue(column))} ${reason}`,
            ),
        });
        return null;
      },
    }),
  );
  if (rows.length === 0) throw new DataError(`${tableName}: the table has no rows`);
  return rows;
}

export function openGtfsArchive(archive: Buffer, archiveName: string): GtfsArchive {
  return {
    readTable: (tableName, requiredColumns) =>
      parseTable(tableName, extractTable(archive, archiveName, tableName), requiredColumns),
  };
}
