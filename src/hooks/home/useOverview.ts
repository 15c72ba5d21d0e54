import { useStore } from 'zustand';
import type { Overview } from '../../domain/home/overview';
import { useAccount } from '../account/useAccount';

/** A field is undefined until a sync has returned it. */
export function useOverview(): Partial<Overview> {
  return useStore(useAccount().overview.store);
}
