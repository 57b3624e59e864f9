import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { MessageCard } from '@/components/talkback/MessageCard';
import { confirmationQueue } from '@/lib/subjects/talkback/outgoing';
import { owedQuery } from '@/lib/subjects/talkback/queries';

const SHOWN_AT_FIRST = 3;

/** The announcements that I have still to confirm. */
export function Owed(): ReactElement | null {
  const { data = [] } = useQuery(owedQuery);
  const onTheirWay = confirmationQueue.useEntries().filter(({ refusal }) => !refusal);
  const [all, setAll] = useState(false);
  const owed = data.filter(
    ({ message }) => !onTheirWay.some(({ payload }) => payload.messageId === message.id),
  );
  if (owed.length === 0) return null;
  return (
    <>
      <Label variant="caps" color="strong" role="heading" aria-level={2}>
        Waiting for you to confirm
      </Label>
      {owed.slice(0, all ? undefined : SHOWN_AT_FIRST).map(({ message, ...where }) => (
        <MessageCard key={message.id} where={where} message={message} stripe="amber" jumps>
          <Badge label={message.answers ? 'To answer' : 'To confirm'} status="amber" />
        </MessageCard>
      ))}
      {!all && owed.length > SHOWN_AT_FIRST && (
        <Button variant="secondary" label={`Show all ${owed.length}`} onPress={() => setAll(true)} />
      )}
      <Label variant="caps" color="strong" role="heading" aria-level={2}>
        Threads
      </Label>
    </>
  );
}
