import type { ReactNode } from 'react';

export function RankingScreen(): ReactNode {
  return null;
}
