import type { ReactNode } from 'react';

export function GroupMenuRow(): ReactNode {
  return null;
}
