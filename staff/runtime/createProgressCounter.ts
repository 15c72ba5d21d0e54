import { SECOND_MS } from '../../src/domain/dates';
import type { Terminal } from './StaffContext';

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

/** Returns a function that adds finished items, and prints the count at most once an interval. */
export function createProgressCounter(
  terminal: Terminal,
  label: string,
  totalCount: number,
): (itemCount: number) => void {
  let finishedCount = 0;
  let printedAt = performance.now();
  return (itemCount) => {
    finishedCount += itemCount;
    if (performance.now() - printedAt < PROGRESS_INTERVAL_MS) return;
    printedAt = performance.now();
    terminal.printStatus(`${label}: ${finishedCount} of ${totalCount}`);
  };
}
