import { formatDayAndTime } from '@crew/core/time/format';
import { deviceZone } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { copyText } from '@/lib/device/clipboard';
import { useHourCycle } from '@/lib/device/preferences';
import { storageOf } from '@/lib/device/storage';
import { askToDiscardUnsent, showFailure } from '@/lib/helpers/overlays';
import { getOutbox } from '@/lib/sync/outbox';
import { discardStored } from '@/lib/sync/outbox/kinds';
import { refreshUnsent, type UnsentItem } from '@/lib/sync/unsent';
import { describe, type Description } from '../kinds';

const NOT_SENT: BadgeProps = { label: 'Not sent', status: 'red' };
const SENT: BadgeProps = { label: 'Sent', status: 'green' };

function badgeOf({ standing, entry }: UnsentItem): BadgeProps {
  if (standing === 'waiting') return { label: 'Waiting', status: 'amber' };
  return entry ? NOT_SENT : { label: 'Draft', status: standing === 'draft' ? 'grey' : 'red' };
}

function reasonOf(item: UnsentItem, { stranded }: Description): string | undefined {
  const { standing, entry, showId, showName, threadId, threadName, organisationName } = item;
  if (standing === 'waiting') return 'It goes as soon as the server can take it.';
  if (standing === 'removed')
    return `You are no longer a member of ${organisationName ?? 'its organisation'}.`;
  if (threadName && !threadId) return 'You are no longer in its thread.';
  if (threadName && standing === 'stranded') return 'Its thread is read-only.';
  if (standing === 'stranded')
    return stranded ?? (showId ? 'Its show was cancelled.' : 'Its show is no longer on this device.');
  const showIsLost = entry?.refusal?.status === 404 && showName !== undefined && !showId;
  return showIsLost ? 'Its show was deleted, or you were taken off its crew.' : entry?.refusal?.message;
}

async function discard({ scope, key, entry, standing }: UnsentItem, description: Description): Promise<void> {
  if (!(await askToDiscardUnsent('this'))) return;
  if (!entry) await storageOf(scope).remove(key);
  else if (standing === 'removed') await discardStored(scope, entry);
  else await (description.discard?.() ?? getOutbox().discard(entry.id));
}

interface Props {
  item: UnsentItem;
  /** It was retried from here and has left, but keeps its place so that no other card slides under the finger. */
  sent?: boolean;
  /** These are left out where there is no organisation to send to. */
  onRetry?: () => void;
  onDiscard?: () => void;
  onEdit?: (editor: NonNullable<Description['editor']>) => void;
  onOpenShow?: (showId: string) => void;
  onOpenThread?: (threadId: string) => void;
}

export function UnsentCard({
  item,
  sent,
  onRetry,
  onDiscard,
  onEdit,
  onOpenShow,
  onOpenThread,
}: Props): ReactElement {
  const cycle = useHourCycle();
  const { standing, entry, showId, threadId } = item;
  const description = describe(item, cycle);
  const { title, text, place = item.showName ?? item.threadName, editor, save } = description;
  const badge = sent ? SENT : badgeOf(item);
  const reason = sent ? 'It has reached the server.' : reasonOf(item, description);
  const written = entry && `Written ${formatDayAndTime(entry.order, deviceZone(), cycle)}`;
  const run = (action: Promise<void>): void => void action.then(refreshUnsent, showFailure);

  return (
    <Card
      stripe={badge.status}
      accessibilityLabel={[title, place].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <Row justify="space-between" style={styles.heading}>
        <View style={styles.names}>
          <Label variant="strong">{title}</Label>
          {place && <Label variant="meta">{place}</Label>}
          {written && <Label variant="small">{written}</Label>}
        </View>
        <Badge {...badge} />
      </Row>
      {text ? <Label selectable>{text}</Label> : null}
      {reason && (
        <Label variant="meta" color={badge.status === 'red' ? 'danger' : 'muted'} bold>
          {reason}
        </Label>
      )}
      <Row wrap justify="flex-end">
        {/* A draft that can be finished belongs to its own screen, which may be holding it. */}
        {standing !== 'draft' && (
          <Button
            label="Discard"
            variant="danger"
            disabled={sent}
            onPress={() => {
              onDiscard?.();
              run(discard(item, description));
            }}
          />
        )}
        {save && <Button label="Save file" variant="secondary" disabled={sent} onPress={() => run(save())} />}
        {text && !save ? (
          <IconButton icon="copy" label="Copy text" variant="secondary" onPress={() => copyText(text)} />
        ) : null}
        {editor && onEdit && standing !== 'removed' && (
          <Button label="Edit" variant="secondary" disabled={sent} onPress={() => onEdit(editor)} />
        )}
        {entry && standing !== 'removed' && (
          <Button
            label="Retry"
            disabled={sent}
            onPress={() => {
              onRetry?.();
              run(getOutbox().retry(entry.id));
            }}
          />
        )}
        {showId && onOpenShow && (standing === 'draft' || description.settledInShow) && (
          <Button
            label="Open show"
            variant={entry ? 'secondary' : 'primary'}
            onPress={() => onOpenShow(showId)}
          />
        )}
        {threadId && onOpenThread && standing === 'draft' && (
          <Button label="Open thread" onPress={() => onOpenThread(threadId)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { alignItems: 'flex-start' },
  names: { flex: 1, gap: 2 },
});
