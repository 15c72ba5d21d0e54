import type { ReactNode } from 'react';

export function ShareReportButton(): ReactNode {
  return null;
}
