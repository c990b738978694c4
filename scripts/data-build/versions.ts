import { createHash } from 'node:crypto';

const REVISION_LENGTH = 6;
const HASH_LENGTH = 8;

/**
 * Returns `previousVersion` while `content` is what it was issued for, and the next revision
 * otherwise. Nobody bumps a version by hand, so nobody can forget to.
 */
export function deriveVersion(previousVersion: string, content: object): string {
  const hash = createHash('sha256').update(JSON.stringify(content)).digest('hex');
  const suffix = `-${hash.slice(0, HASH_LENGTH)}`;
  if (previousVersion.endsWith(suffix)) return previousVersion;
  const revision = Number(previousVersion.slice(0, REVISION_LENGTH)) + 1;
  return String(revision).padStart(REVISION_LENGTH, '0') + suffix;
}
