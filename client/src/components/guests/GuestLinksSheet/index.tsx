import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { guestLinksQuery, type LinkScope } from '@/lib/subjects/guest-links';
import { LinkForm } from './LinkForm';
import { LinkSheet } from './LinkSheet';
import { describeContents, describeOpening, hasEnded, nameOfLink } from './wording';

export function GuestLinksSheet({ scope, onClose }: { scope: LinkScope; onClose: () => void }): ReactElement {
  const query = useQuery(guestLinksQuery(scope));
  const cycle = useHourCycle();
  const now = useNow();
  const [openId, setOpenId] = useState<string>();
  const [editing, setEditing] = useState(false);
  const open = query.data?.find(({ id }) => id === openId);

  if (editing) {
    return <LinkForm scope={scope} link={open} onSaved={setOpenId} onClose={() => setEditing(false)} />;
  }
  if (open) {
    return <LinkSheet link={open} onEdit={() => setEditing(true)} onClose={() => setOpenId(undefined)} />;
  }
  return (
    <Sheet
      title="Guest links"
      onClose={onClose}
      footer={<Button label="New link" icon="plus" onPress={() => setEditing(true)} />}
    >
      <QueryState query={query}>
        {(links) =>
          links.length === 0 ? (
            <EmptyState
              icon="link"
              title={`No links for this ${scope.of === 'tours' ? 'tour' : 'day'} yet`}
              hint="Give a promoter, a support act or a driver a page that follows every change. They need no account."
            />
          ) : (
            links.map((link) => (
              <Card
                key={link.id}
                stripe={hasEnded(link, now) ? 'grey' : 'blue'}
                onPress={() => setOpenId(link.id)}
              >
                <Row wrap>
                  <Label variant="card">{nameOfLink(link)}</Label>
                  {hasEnded(link, now) && <Badge label="Ended" status="grey" />}
                </Row>
                <Label>{describeContents(link)}</Label>
                <Label variant="meta">{describeOpening(link, cycle)}</Label>
              </Card>
            ))
          )
        }
      </QueryState>
    </Sheet>
  );
}
