import { useEffect, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

interface SearchScroll {
  /** Keeps the field at the top when few rows match. */
  minContentHeight: number;
  onListLayout: (event: LayoutChangeEvent) => void;
  /** For the content above the search field. */
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** Scrolls a list's focused search field to the top, so that the keyboard does not cover the results. */
export function useSearchScroll(
  listRef: RefObject<FlatList | null>,
  searchText: string,
): SearchScroll {
  const [headerHeight, setHeaderHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const [isFocused, setIsFocused] = useState(false);

  // `listHeight` changes when the keyboard opens, which is after `minContentHeight` has applied.
  useEffect(() => {
    if (isFocused) listRef.current?.scrollToOffset({ offset: headerHeight });
  }, [listRef, isFocused, headerHeight, listHeight]);

  return {
    minContentHeight: isFocused || searchText !== '' ? headerHeight + listHeight : 0,
    onListLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
    onFocusChange: setIsFocused,
  };
}
