import { createContext, useContext } from 'react';

export const BlockTouchesContext = createContext<(() => void) | null>(null);

/** Returns a function that makes the whole app ignore touches for the length of a double tap. */
export function useBlockTouches(): () => void {
  const blockTouches = useContext(BlockTouchesContext);
  if (blockTouches === null) throw new Error('useBlockTouches requires a TouchBlocker ancestor');
  return blockTouches;
}
