/** The number of rows that a phone receives at a time, about 2.4 KB. */
const REPLY_PAGE_SIZE = 25;
/** The number of rows on each side of the caller's. */
const NEARBY_ROW_COUNT = 4;

/** Indexes in the whole ranking. `endIndex` is exclusive. */
export interface RowRange {
  startIndex: number;
  endIndex: number;
}

export function getPageRange(pageIndex: number): RowRange {
  return { startIndex: pageIndex * REPLY_PAGE_SIZE, endIndex: (pageIndex + 1) * REPLY_PAGE_SIZE };
}

/** Returns an empty range when `ownRowIndex` is -1. */
export function getNearbyRange(ownRowIndex: number): RowRange {
  if (ownRowIndex < 0) return { startIndex: 0, endIndex: 0 };
  return {
    startIndex: Math.max(0, ownRowIndex - NEARBY_ROW_COUNT),
    endIndex: ownRowIndex + NEARBY_ROW_COUNT + 1,
  };
}
