import { listNames } from '@crew/core/list-names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { radius, space, target } from '@/constants/layout';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadClock } from '../context';
import { QuotedMessage } from './QuotedMessage';

/** Any further senders are counted. */
const NAMES_SHOWN = 12;

interface Props {
  first: ListedMessage;
  run: ListedMessage[];
  onUnfold: (run: ListedMessage[]) => void;
}

/** The same quick reply from several people, on one line. A tap shows each with its time and actions. */
export function ReplyRun({ first, run, onUnfold }: Props): ReactElement {
  const clock = useThreadClock();
  const senders = [...new Map(run.map(({ senderId, senderName }) => [senderId, senderName ?? ''])).values()];
  const more = senders.length - NAMES_SHOWN;
  const names = listNames(more > 1 ? [...senders.slice(0, NAMES_SHOWN), `${more} others`] : senders);
  const time = nonBreaking(clock((run.at(-1) ?? first).createdAt));
  return (
    <View style={[styles.run, filled(useColors().card)]}>
      {first.replyToId && (
        <View style={styles.quote}>
          <QuotedMessage quote={first.quote} />
        </View>
      )}
      <PlainTouchable aria-expanded={false} onPress={() => onUnfold(run)} style={styles.line}>
        <Label variant="meta" color="strong" style={styles.text}>
          <Label variant="strong">{first.body}</Label> · {names}{' '}
          <Label variant="small" color="muted">
            {time}
          </Label>
        </Label>
        <Icon name="chevron-down" size={16} color="muted" />
      </PlainTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  run: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.card },
  quote: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  line: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
