import type { ReactNode } from 'react';

export function NotificationsMenuRow(): ReactNode {
  return null;
}
