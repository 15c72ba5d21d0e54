import type { PreviewPhone } from './PreviewPhone';

/** Launches the app, and calls `capture` with a unique name at each state to capture. */
export type Scene = (
  phone: PreviewPhone,
  capture: (name: string) => Promise<void>,
) => Promise<void>;
