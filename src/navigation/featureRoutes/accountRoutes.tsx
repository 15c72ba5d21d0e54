import type { ReactNode } from 'react';

export type AccountParams = {
  Profile: undefined;
  Transfer: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
  Help: undefined;
};

export function renderAccountRoutes(): ReactNode {
  return null;
}

export function renderRestoreRoutes(): ReactNode {
  return null;
}
