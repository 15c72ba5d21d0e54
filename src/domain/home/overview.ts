/** What Home shows from the server. Every sync returns it, so each field must stay small. */
export interface Overview {
  /** Compare `id` with the user's `groupId`, which can change between two syncs. */
  group: { id: string; name: string } | null;
}
