import { z } from '@/core/validation/zod';
import { type DestinationRef, getStationOrPlace } from '@/features/search/domain/destination';
import { searchDestinations } from '@/features/search/domain/search-destinations';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

const requestSchema = z.object({ text: z.string(), region: z.optional(z.string()) });

interface ResultRow extends DestinationRef {
  readonly name: string;
  readonly city: string;
}

/** Lists the stations and places that match `text`, best first for a rider in `region`. */
export function answerQuery(data: TransitData, request: unknown): { results: ResultRow[] } {
  const { text, region } = requestSchema.parse(request);
  return {
    results: searchDestinations(data, text, { region }).map((destination) => {
      const { id, name, city } = getStationOrPlace(destination);
      return { name, type: destination.type, id, city };
    }),
  };
}
