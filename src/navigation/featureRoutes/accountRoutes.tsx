import type { ReactNode } from 'react';

export type AccountParams = {
  Help: undefined;
};

export function renderAccountRoutes(): ReactNode {
  return null;
}

export function renderRestoreRoutes(): ReactNode {
  return null;
}
