import type { ReactNode } from 'react';

export function NextTierCard(): ReactNode {
  return null;
}
