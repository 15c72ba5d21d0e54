import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The function changes with the viewport's height, so a view scrolls again when the keyboard opens. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** Returns the ref of a field, and scrolls to it when it gains the focus or its `error` changes. */
export function useScrollIntoView(
  isFocused: boolean,
  error: string | undefined,
): RefObject<View | null> {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && fieldRef.current !== null) scrollIntoView?.(fieldRef.current);
  }, [isFocused, error, scrollIntoView]);
  return fieldRef;
}
