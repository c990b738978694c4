import { createInterface } from 'node:readline';

import { z } from '@/core/validation/zod';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

interface QueryModule {
  readonly answerQuery: (data: TransitData, request: unknown) => unknown;
}

const requestSchema = z.object({ type: z.enum(['departures', 'plan', 'search', 'replay']) });
const modulesByType = new Map<string, QueryModule>();

async function answerLine(line: string): Promise<unknown> {
  const request: unknown = JSON.parse(line);
  const { type } = requestSchema.parse(request);
  const queryModule: QueryModule = modulesByType.get(type) ?? (await import(`./${type}-query.ts`));
  modulesByType.set(type, queryModule);
  return queryModule.answerQuery(loadBundledData(), request);
}

function describeError(error: unknown): string {
  if (error instanceof z.core.$ZodError) {
    return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Prints one response per request. A bad request gets `{"error"}` and sets the exit code. */
async function answerRequests(): Promise<void> {
  z.config(z.locales.en());
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // `trim` also removes a byte-order mark.
    if (line.trim() === '') continue;
    const response = await answerLine(line.trim()).catch((error: unknown) => {
      process.exitCode = 1;
      return { error: describeError(error) };
    });
    process.stdout.write(`${JSON.stringify(response)}\n`);
  }
}

void answerRequests();
