import { useStore } from 'zustand';
import type { DisplayPreferences } from '../../services/displayPreferences';
import { useServices } from './useServices';

export function usePreferences(): DisplayPreferences {
  return useStore(useServices().preferences.store);
}
