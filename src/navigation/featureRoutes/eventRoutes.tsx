import type { ReactNode } from 'react';

export type EventParams = {
  Notifications: undefined;
  BloodPressurePage: undefined;
};

export function renderEventRoutes(): ReactNode {
  return null;
}
