import type { ReactNode } from 'react';
import { GroupMenuRow } from '../groups/GroupMenuRow';
import { ListGroup } from '../ui/ListGroup';

/** The resident's group and the next local event. */
export function CommunityRows(): ReactNode {
  return (
    <ListGroup>
      <GroupMenuRow />
    </ListGroup>
  );
}
