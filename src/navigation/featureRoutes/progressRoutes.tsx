import type { ReactNode } from 'react';

export type ProgressParams = {
  DataExport: undefined;
};

export function renderProgressRoutes(): ReactNode {
  return null;
}
