import type { ReactNode } from 'react';
import { ListGroup } from '../ui/ListGroup';
import { GroupRow } from './GroupRow';

/** The resident's group and the next local event. */
export function CommunityRows(): ReactNode {
  return (
    <ListGroup>
      <GroupRow />
    </ListGroup>
  );
}
