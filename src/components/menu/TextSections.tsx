import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface TextSectionsProps {
  sections: { heading: string; body: string }[];
}

export function TextSections({ sections }: TextSectionsProps): ReactNode {
  return sections.map(({ heading, body }) => (
    <Card key={heading}>
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      <AppText selectable>{body}</AppText>
    </Card>
  ));
}
