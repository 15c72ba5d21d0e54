import type { ReactNode } from 'react';

export type CommunityParams = {
  Group: undefined;
};

export function renderCommunityRoutes(): ReactNode {
  return null;
}
