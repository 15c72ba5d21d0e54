import type { ReactNode } from 'react';

export function BloodPressurePageMenuCard(): ReactNode {
  return null;
}
