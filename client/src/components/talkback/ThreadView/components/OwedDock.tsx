import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { ButtonTouchable } from '@/components/Touchable/ButtonTouchable';
import { radius, space, target } from '@/constants/layout';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { keepToastsOffFoot, showFailure } from '@/lib/helpers/overlays';
import { startTimer } from '@/lib/helpers/timers';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { confirmAnnouncement } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from '../context';
import { useOwed } from '../use-owed';
import { AnswerButtons } from './AnswerButtons';

/** A confirmation cannot be undone, so a tap that was meant for the one before must not land on the next. */
const SWAP_MS = 700;

interface Props {
  live: LiveThread;
  inFront: boolean;
  short: boolean;
}

/** What I owe, held above the composer whatever arrives after it. */
export const OwedDock = memo(function OwedDock({ live, ...props }: Props): ReactElement | null {
  // The inbox learns of a confirmation a moment after the outbox lets it go.
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);
  const owed = useOwed(live).filter(({ id }) => !answeredIds.includes(id));
  const [turned, setTurned] = useState<{ latestId?: string; toId?: string }>({});
  const [latest] = owed;
  if (!latest) return null;
  const message = (turned.latestId === latest.id && owed.find(({ id }) => id === turned.toId)) || latest;
  const at = owed.indexOf(message);

  function confirm(answer?: string): void {
    confirmAnnouncement(message, answer).then(
      () => setAnsweredIds((ids) => [...ids, message.id]),
      showFailure,
    );
  }
  const turn = (): void => setTurned({ latestId: latest.id, toId: owed[at + 1]?.id });
  const several = owed.length > 1 ? { place: `${at + 1} of ${owed.length}`, turn } : undefined;
  return <Docked {...props} message={message} several={several} onConfirm={confirm} />;
});

interface DockedProps extends Omit<Props, 'live'> {
  message: Message;
  several?: { place: string; turn: () => void };
  onConfirm: (answer?: string) => void;
}

function Docked({ message, several, inFront, short, onConfirm }: DockedProps): ReactElement {
  const { jumpTo } = useThreadTools();
  const { warningTint } = useColors();
  const { id, answers, position } = message;
  const [settledId, setSettledId] = useState(id);
  const swapping = settledId !== id;
  const words = excerpt(message);

  useEffect(() => startTimer(() => setSettledId(id), SWAP_MS), [id]);
  useEffect(() => (inFront ? keepToastsOffFoot() : undefined), [inFront]);

  return (
    <Card stripe="amber" accessibilityLabel="Waiting for you" style={[styles.card, filled(warningTint)]}>
      <Row style={styles.row}>
        <ButtonTouchable onPress={() => jumpTo(position)} style={styles.text}>
          <Label variant="caps" color="warning" numberOfLines={1}>
            {[answers ? 'To answer' : 'To confirm', several?.place].filter(Boolean).join(' · ')}
          </Label>
          <Label color="strong" numberOfLines={short ? 1 : 2}>
            {words}
          </Label>
        </ButtonTouchable>
        {several && <IconButton icon="chevron-right" label="Next to confirm" onPress={several.turn} />}
        {!answers && (
          <Button
            large
            label="Confirm"
            accessibilityLabel={`Confirm: ${words}`}
            disabled={swapping}
            onPress={onConfirm}
          />
        )}
      </Row>
      {answers && (
        <AnswerButtons answers={answers} question={words} disabled={swapping} onAnswer={onConfirm} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm, paddingVertical: 6 },
  row: { gap: 0 },
  text: {
    flex: 1,
    minHeight: target.normal,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
  },
});
