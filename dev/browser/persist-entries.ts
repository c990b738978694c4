import { z } from '@/core/validation/zod';

const entriesSchema = z.array(z.tuple([z.string(), z.string()]));

/** Fills `entries` from localStorage, and saves them there whenever the page is hidden or left. */
export function persistEntries(storageKey: string, entries: Map<string, string>): void {
  const savedEntries = entriesSchema.parse(JSON.parse(localStorage.getItem(storageKey) ?? '[]'));
  for (const [key, value] of savedEntries) entries.set(key, value);

  const saveEntries = (): void => localStorage.setItem(storageKey, JSON.stringify([...entries]));
  window.addEventListener('pagehide', saveEntries);
  document.addEventListener('visibilitychange', saveEntries);
}
