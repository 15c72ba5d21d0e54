import type { ReactNode } from 'react';

export function GoalMenuRow(): ReactNode {
  return null;
}
