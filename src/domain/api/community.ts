export type CommunityCallables = object;
