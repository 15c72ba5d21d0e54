import type { ReactNode } from 'react';

export function PublicNameMenuRow(): ReactNode {
  return null;
}
