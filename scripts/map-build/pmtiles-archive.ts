import { gzipSync } from 'fflate';
import { Compression, TileType } from 'pmtiles';

import type { MapBounds } from '@/core/devices/map-view';

export interface ArchiveInfo {
  readonly minZoom: number;
  readonly maxZoom: number;
  readonly bounds: MapBounds;
  readonly layerNames: readonly string[];
}

const HEADER_SIZE = 127;
/** The format requires the header and the root directory to fit in the first 16 KiB. */
const MAX_ROOT_SIZE = 16_384;

/** fflate, unlike zlib, gives the same bytes on every platform. */
function compressBytes(bytes: Uint8Array): Uint8Array {
  return gzipSync(bytes, { level: 9, mtime: 0 });
}

function encodeVarint(value: number): number[] {
  return value < 0x80
    ? [value]
    : [(value % 0x80) + 0x80, ...encodeVarint(Math.floor(value / 0x80))];
}

function encodeDirectory(entries: readonly { tileId: number; bytes: Uint8Array }[]): Uint8Array {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    // Run lengths.
    ...entries.map(() => 1),
    ...entries.map(({ bytes }) => bytes.length),
    // Offsets plus 1, where 0 means "right after the previous tile".
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  return Uint8Array.from(values.flatMap(encodeVarint));
}

/** Writes a PMTiles version 3 archive with one directory. The `pmtiles` package only reads. */
export function encodePmtilesArchive(
  tilesById: ReadonlyMap<number, Uint8Array>,
  { minZoom, maxZoom, bounds, layerNames }: ArchiveInfo,
): Buffer {
  const entries = [...tilesById]
    .map(([tileId, tile]) => ({ tileId, bytes: compressBytes(tile) }))
    .sort((a, b) => a.tileId - b.tileId);
  const directory = compressBytes(encodeDirectory(entries));
  if (HEADER_SIZE + directory.length > MAX_ROOT_SIZE) {
    throw new Error(`${entries.length} tiles do not fit in one PMTiles directory`);
  }
  const metadata = compressBytes(
    Buffer.from(JSON.stringify({ vector_layers: layerNames.map((id) => ({ id, fields: {} })) })),
  );
  const leafDirectories = new Uint8Array();
  const tileData = Buffer.concat(entries.map(({ bytes }) => bytes));
  const sections = [directory, metadata, leafDirectories, tileData];

  const header = Buffer.alloc(HEADER_SIZE);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_SIZE;
  for (const section of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(section.length), position);
    sectionOffset += section.length;
  }
  // The counts of addressed tiles, of entries and of distinct contents.
  for (const count of [entries.length, entries.length, entries.length]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const isClustered = 1;
  for (const byte of [
    isClustered,
    Compression.Gzip,
    Compression.Gzip,
    TileType.Mvt,
    minZoom,
    maxZoom,
  ]) {
    position = header.writeUInt8(byte, position);
  }
  const writeDegrees = (degrees: number): void => {
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  };
  const [west, south, east, north] = bounds;
  bounds.forEach(writeDegrees);
  position = header.writeUInt8(minZoom, position);
  [(west + east) / 2, (south + north) / 2].forEach(writeDegrees);

  return Buffer.concat([header, ...sections]);
}
