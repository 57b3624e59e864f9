import type { ReplyTarget } from '@crew/core/talkback/outgoing';
import { QUICK_REPLIES, type QuickReply } from '@crew/core/talkback/quick-replies';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { buttonPaint } from '@/components/Button/paint';
import { Label } from '@/components/Label';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { showFailure } from '@/lib/helpers/overlays';
import { sendMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from '../context';

/** The same reply again within this time is a glove bouncing. */
const DOUBLE_TAP_MS = 1_000;

interface Props {
  replyTo: ReplyTarget | undefined;
  onSent: () => void;
}

export const QuickReplies = memo(function QuickReplies({ replyTo, onSent }: Props): ReactElement {
  const { threadId } = useThreadTools().description;
  const { box } = buttonPaint('secondary', useColors());
  const last = useRef<{ body: QuickReply; at: number }>(undefined);

  function send(body: QuickReply): void {
    const at = performance.now();
    if (last.current?.body === body && at - last.current.at < DOUBLE_TAP_MS) return;
    last.current = { body, at };
    sendMessage(threadId, { kind: 'quick', body, replyTo }).catch(showFailure);
    onSent();
  }

  return (
    <Box role="group" aria-label="Quick replies" style={styles.bar}>
      {QUICK_REPLIES.map((body) => (
        <PlainTouchable key={body} onPress={() => send(body)} style={[styles.reply, box]}>
          <Label
            variant="button"
            maxFontSizeMultiplier={1.3}
            style={[styles.text, body === '👍' && styles.thumb]}
          >
            {body}
          </Label>
        </PlainTouchable>
      ))}
    </Box>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reply: {
    flexGrow: 1,
    minWidth: target.normal,
    minHeight: target.glove,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  text: { textAlign: 'center' },
  thumb: { fontSize: 24, lineHeight: 30 },
});
