import type { ReactElement } from 'react';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Mark } from './Mark';

export function Logo({ large }: { large?: boolean }): ReactElement {
  return (
    <Row>
      <Mark size={large ? 44 : 28} />
      <Label variant={large ? 'page' : 'card'} numberOfLines={1}>
        Crew Manager
      </Label>
    </Row>
  );
}
