import type { ReactNode } from 'react';

export function RecoveryCodeSuggestion(): ReactNode {
  return null;
}
