import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_STANDARD_WINDOW_WIDTH = 360;

/** Returns true on a small phone, and on a larger one whose text scale leaves as little room. */
export function useIsNarrowWindow(): boolean {
  return useScaledWindowWidth() < MIN_STANDARD_WINDOW_WIDTH;
}
