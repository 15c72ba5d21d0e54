export interface VersionedInput {
  /** The `version` of the caller's copy. Without it, the result always holds the content. */
  knownVersion?: string | null;
}

export type Versioned<Content> = Content & { version: string };

export type VersionedResult<Content> = Versioned<Content> | { isUnchanged: true };
