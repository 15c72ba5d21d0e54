export type EventCallables = object;
