import type { ReactNode } from 'react';

export function RankCard(): ReactNode {
  return null;
}
