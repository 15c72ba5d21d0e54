export const COLLECTION_NAMES = ['events', 'shops', 'tiers', 'notices', 'contests'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];
