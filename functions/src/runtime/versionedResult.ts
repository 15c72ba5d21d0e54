import { createHash } from 'node:crypto';
import { string } from 'yup';
import type { VersionedInput, VersionedResult } from '../../../src/domain/api/versioned';

const VERSION_LENGTH = 12;

export const knownVersionSchema = string().nullable().max(VERSION_LENGTH);

/** A hash, so that every function instance gives equal content the same version. */
export function calculateVersion(content: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(content));
  return hash.digest('base64url').slice(0, VERSION_LENGTH);
}

/** Omits `content` when the caller already has it. */
export function toVersionedResult<Content extends object>(
  content: Content,
  { knownVersion }: VersionedInput,
): VersionedResult<Content> {
  const version = calculateVersion(content);
  return version === knownVersion ? { isUnchanged: true } : { ...content, version };
}
