import type { TransitData } from '../domain/transit-data';

/** A timetable and the rules published with it. The two are always stored and swapped together. */
export interface Snapshot {
  readonly data: TransitData;
  /** The two files as parsed JSON, from which `data` was validated. */
  readonly json: { readonly timetable: unknown; readonly rules: unknown };
}
