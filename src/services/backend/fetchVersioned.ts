import type { Versioned, VersionedInput, VersionedResult } from '../../domain/api/versioned';

/** Sends the version of `cachedCopy`, and returns that copy if the server's content is unchanged. */
export async function fetchVersioned<Content extends object>(
  cachedCopy: Versioned<Content> | undefined,
  sendRequest: (input: VersionedInput) => Promise<VersionedResult<Content>>,
): Promise<Versioned<Content>> {
  const result = await sendRequest({ knownVersion: cachedCopy?.version ?? null });
  if (!('isUnchanged' in result)) return result;
  if (cachedCopy === undefined) throw new Error('isUnchanged was returned without knownVersion');
  return cachedCopy;
}
